import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Footer } from './Footer';

interface ScreenProps {
  background?: 'surface' | 'canvas';
  children: ReactNode;
}

/** A page without a header, clear of the status bar. */
export function Screen({ background = 'surface', children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'canvas' ? 'bg-canvas' : 'bg-surface'}`}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </View>
  );
}

export interface HeaderProps {
  title: string;
  headerRight?: ReactNode;
}

export function TabScreen({
  title,
  headerRight,
  background,
  children,
}: ScreenProps & HeaderProps): ReactElement {
  return (
    <Screen background={background}>
      <View className="min-h-16 flex-row items-center justify-between gap-3 px-gutter py-2">
        <Text role="heading" variant="title" className="shrink">
          {title}
        </Text>
        {headerRight}
      </View>
      {children}
    </Screen>
  );
}

export function StackHeader({
  title,
  headerRight,
  background,
}: HeaderProps & Pick<ScreenProps, 'background'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-2">
      <IconButton
        icon="chevron-left"
        variant={background === 'canvas' ? 'surface' : 'muted'}
        accessibilityLabel={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="section"
        weight="semibold"
        numberOfLines={2}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-touch flex-row justify-end">{headerRight}</View>
    </View>
  );
}

export function StackScreen({
  title,
  headerRight,
  background,
  footer,
  children,
}: ScreenProps & HeaderProps & { footer?: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen background={background}>
      <StackHeader title={title} headerRight={headerRight} background={background} />
      <View className="flex-1" style={{ marginBottom: footer ? 0 : insets.bottom }}>
        {children}
      </View>
      {footer ? <Footer>{footer}</Footer> : null}
    </Screen>
  );
}
