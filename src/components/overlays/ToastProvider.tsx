import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FloatingButtonCountContext } from './floatingButtonContext';
import { ToastContext, type ShowToast, type ToastTone } from './toastContext';

const TONES = {
  success: { icon: 'check-circle', className: 'bg-foreground', durationMs: 3000 },
  info: { icon: 'information', className: 'bg-foreground', durationMs: 5000 },
  danger: { icon: 'alert-circle', className: 'bg-danger', durationMs: 6000 },
} as const;

/** Clears a footer, the tab bar, or a floating button on a screen with neither. */
const BOTTOM_OFFSET = 86;
/** Clears the tab bar and a floating button above it. */
const RAISED_BOTTOM_OFFSET = 152;

interface Toast {
  message: string;
  tone: ToastTone;
}

function ToastView({ message, tone, isRaised }: Toast & { isRaised: boolean }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + (isRaised ? RAISED_BOTTOM_OFFSET : BOTTOM_OFFSET);
  return (
    <KeyboardStickyView testID="toast" style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(180)}>
        <View
          className={`mx-gutter min-h-14 flex-row items-center gap-2.5 rounded-card px-4 py-3 ${TONES[tone].className}`}
        >
          <Icon name={TONES[tone].icon} color="inverse" />
          <Text color="inverse" weight="medium" className="flex-1">
            {message}
          </Text>
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [floatingButtonCount, setFloatingButtonCount] = useState(0);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <View className="flex-1">
        <FloatingButtonCountContext value={setFloatingButtonCount}>
          {children}
        </FloatingButtonCountContext>
        {toast && <ToastView {...toast} isRaised={floatingButtonCount > 0} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
