import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ClearancesContext, FULL_CLEARANCE, type Clearances } from './toastClearance';
import { ToastContext, type ShowToast, type ToastTone } from './toastContext';

const TONES = {
  success: { icon: 'check-circle', className: 'bg-foreground', durationMs: 3000 },
  info: { icon: 'information', className: 'bg-foreground', durationMs: 5000 },
  danger: { icon: 'alert-circle', className: 'bg-danger', durationMs: 6000 },
} as const;

const GAP = 12;

interface Toast {
  message: string;
  tone: ToastTone;
}

function ToastView({ message, tone, clearance }: Toast & { clearance: number }): ReactElement {
  const insets = useSafeAreaInsets();
  const isAtTop = clearance === FULL_CLEARANCE;
  const position = isAtTop
    ? { top: insets.top + GAP }
    : { bottom: insets.bottom + clearance + GAP };
  return (
    <KeyboardStickyView testID="toast" enabled={!isAtTop} style={[styles.container, position]}>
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
  const [clearances, setClearances] = useState<Clearances>(new Map());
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
        <ClearancesContext value={setClearances}>{children}</ClearancesContext>
        {toast && <ToastView {...toast} clearance={Math.max(0, ...clearances.values())} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
