import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const trackClassName = value
    ? 'items-end border-primary bg-primary'
    : 'items-start border-secondary bg-field';
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 py-1.5"
    >
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View className={`w-12 rounded-full border p-[3px] ${trackClassName}`}>
        <View className={`h-5 w-5 rounded-full ${value ? 'bg-surface' : 'bg-secondary'}`} />
      </View>
    </Touchable>
  );
}
