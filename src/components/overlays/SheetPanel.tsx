import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii } from '@/theme/tokens';

import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Backdrop } from './Overlay';

const DISMISS_DISTANCE = 80;
const TOP_GAP = 16;

interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Takes all the available height, as a virtualised list requires. */
  isFullHeight?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet's frame: it slides in, stays above the keyboard and follows a drag on its header. */
export function SheetPanel({
  title,
  subtitle,
  isFullHeight = false,
  onDismiss,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) onDismiss();
    });

  return (
    <Animated.View entering={SlideInDown.duration(240)} style={styles.container}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + TOP_GAP }]}
      >
        <Backdrop onPress={onDismiss} />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.panel,
            { flexGrow: isFullHeight ? 1 : 0, paddingBottom: insets.bottom },
            dragStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="mt-2.5 h-1 w-12 self-center rounded-full bg-outline" />
              <View className="flex-row items-center gap-2 pb-2 pl-gutter pr-3.5 pt-1">
                <View className="flex-1 py-1.5">
                  <Text role="heading" variant="section" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
                </View>
                <IconButton
                  icon="close"
                  accessibilityLabel={t('common.close')}
                  onPress={onDismiss}
                />
              </View>
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
