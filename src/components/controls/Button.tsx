import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors, shadows, sizes } from '@/theme/tokens';

import { GradientFill } from '../display/GradientFill';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useToastClearance } from '../overlays/toastClearance';
import { Touchable, type PressHandler } from './Touchable';

const VARIANTS = {
  gradient: { className: 'bg-primary px-4', color: 'inverse' },
  outlined: { className: 'border border-primary bg-surface px-3', color: 'primary' },
  muted: { className: 'bg-field px-3', color: 'secondary' },
  danger: { className: 'bg-danger px-4', color: 'inverse' },
  'danger-tint': { className: 'bg-danger-tint px-3', color: 'danger' },
  link: { className: 'min-w-touch', color: 'primary' },
} as const;

const FLOATING_BUTTON_MARGIN = 22;
const LARGE_HEIGHT = 52;

export interface Action {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** Defaults to label. */
  accessibilityLabel?: string;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout only, such as "flex-1". */
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'gradient',
  size = variant === 'link' ? 'medium' : 'large',
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const isBusy = isLoading || isPending;
  const isLarge = size === 'large';
  const { color, className: variantClassName } = VARIANTS[variant];

  function handlePress(): unknown {
    if (isLoading) return undefined;
    const result = onPress();
    if (!(result instanceof Promise)) return result;
    setIsPending(true);
    return result.finally(() => setIsPending(false));
  }

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      className={`justify-center rounded-full py-1.5 ${variantClassName} ${className}`}
      style={{
        minHeight: isLarge ? LARGE_HEIGHT : sizes.touch,
        ...(variant === 'gradient' && shadows.raised),
      }}
    >
      {variant === 'gradient' && <GradientFill />}
      <View
        className={`flex-row items-center justify-center gap-1.5 ${isBusy ? 'opacity-0' : 'opacity-100'}`}
      >
        {icon && <Icon name={icon} size={isLarge ? 22 : 19} color={color} />}
        <Text variant={isLarge ? 'strong' : 'label'} color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </Touchable>
  );
}

/** Place it last in a screen, and give the screen's list `hasFloatingButton`. */
export function FloatingButton({ icon = 'plus', ...action }: Action): ReactElement {
  const tabBarHeight = use(BottomTabBarHeightContext) === undefined ? 0 : sizes.tabBar;
  useToastClearance(tabBarHeight + FLOATING_BUTTON_MARGIN + LARGE_HEIGHT);
  return (
    <View className="absolute right-gutter" style={{ bottom: FLOATING_BUTTON_MARGIN }}>
      <Button icon={icon} className="pr-5" {...action} />
    </View>
  );
}
