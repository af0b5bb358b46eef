import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from '../display/GradientFill';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  count?: number;
  trailingIcon?: IconName;
  /** When defined, the chip is a radio button. Otherwise it is a plain button. */
  isSelected?: boolean;
  /** The look of the selected state. */
  variant?: 'gradient' | 'tint';
}

export function Chip({
  label,
  count,
  accessibilityLabel = count === undefined ? label : `${label}, ${count}`,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  variant = 'gradient',
}: ChipProps): ReactElement {
  const selectedColor = variant === 'gradient' ? 'inverse' : 'primary';
  const color = isSelected ? selectedColor : 'foreground';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="min-h-touch max-w-full justify-center py-1"
    >
      <View className="min-w-touch rounded-full bg-surface">
        {isSelected && variant === 'gradient' && <GradientFill />}
        <View
          className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${
            isSelected ? 'border-transparent' : 'border-outline'
          } ${isSelected && variant === 'tint' ? 'bg-primary-tint' : ''}`}
        >
          {icon && <Icon name={icon} size={18} color={color} />}
          <Text variant="label" color={color} className="shrink">
            {label}
          </Text>
          {count !== undefined && (
            <View className="min-w-[22px] items-center rounded-full bg-canvas px-1.5 py-0.5">
              <Text variant="caption" color="primary">
                {count}
              </Text>
            </View>
          )}
          {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
        </View>
      </View>
    </Touchable>
  );
}
