import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';
import { tones } from '@/theme/tones';

import { Touchable, type PressHandler } from '../controls/Touchable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  primary: 'check-circle-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  tone: keyof typeof DEFAULT_ICONS;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner pressable. */
  action?: { label: string; onPress: PressHandler };
}

const BANNER_CLASSES = 'flex-row items-center gap-3 rounded-card px-3.5 py-3';

export function Banner({ tone, title, message, icon, action }: BannerProps): ReactElement {
  const { foreground, background } = tones[tone];
  const style = { backgroundColor: colors[background] };
  const content = (
    <>
      <View
        className={title ? 'h-11 w-11 items-center justify-center rounded-full bg-surface' : ''}
      >
        <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      </View>
      <View className="flex-1">
        {title ? (
          <Text variant="strong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={title ? 'secondary' : foreground}>
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );
  if (!action) {
    return (
      <View accessible aria-live="polite" className={BANNER_CLASSES} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={[title, message, action.label].filter(Boolean).join(', ')}
      onPress={action.onPress}
      className={`min-h-touch ${BANNER_CLASSES}`}
      style={style}
    >
      {content}
      <View className="max-w-[35%] flex-row items-center gap-0.5">
        <Text variant="label" color={foreground} className="shrink text-right">
          {action.label}
        </Text>
        <Icon name="chevron-right" color={foreground} />
      </View>
    </Touchable>
  );
}
