import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewStyle } from 'react-native';

import { i18n } from '@/i18n';

import { useToast } from '../overlays/toastContext';

/** May return a promise, which blocks further presses until it settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  accessibilityLabel: string;
  onPress: PressHandler;
  style?: ViewStyle;
}

/** The base of every control: press feedback, one run at a time, and a toast when it throws. */
export function Touchable({
  role = 'button',
  onPress,
  className = '',
  ...pressableProps
}: TouchableProps): ReactElement {
  const showToast = useToast();
  const isRunning = useRef(false);

  async function handlePress(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      const result = onPress();
      if (result instanceof Promise) await result;
    } catch (error) {
      console.error('onPress failed', error);
      showToast(i18n.t('common.actionFailed'), 'danger');
    } finally {
      isRunning.current = false;
    }
  }

  return (
    <Pressable
      role={role}
      onPress={() => void handlePress()}
      className={`active:opacity-60 ${pressableProps.disabled ? 'opacity-50' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
