import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Icon, type IconName } from '../display/Icon';
import { Touchable, type PressHandler } from './Touchable';

const VARIANT_CLASSES = {
  muted: 'bg-field',
  surface: 'bg-surface',
  tint: 'bg-primary-tint',
  plain: '',
};

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'muted',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      className="h-touch w-touch p-0.5"
    >
      <View
        className={`flex-1 items-center justify-center rounded-full ${VARIANT_CLASSES[variant]}`}
      >
        <Icon name={icon} color={color} />
      </View>
    </Touchable>
  );
}
