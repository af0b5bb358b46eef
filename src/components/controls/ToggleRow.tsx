import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable } from './Touchable';

interface ToggleRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

function ToggleLabel({ label, description }: ToggleRowProps): ReactElement {
  return (
    <View className="flex-1">
      <Text weight="medium">{label}</Text>
      {description ? <Text variant="secondary">{description}</Text> : null}
    </View>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  return (
    <View className="min-h-touch flex-row items-center gap-3 py-1.5">
      <ToggleLabel {...props} />
      <Switch
        accessibilityLabel={props.label}
        value={props.value}
        disabled={props.isDisabled}
        onValueChange={(value) => void props.onChange(value)}
        hitSlop={12}
        thumbColor={colors.surface}
        trackColor={{ false: colors.secondary, true: colors['primary-light'] }}
      />
    </View>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={props.value}
      accessibilityLabel={props.label}
      accessibilityHint={props.description}
      disabled={props.isDisabled}
      onPress={() => props.onChange(!props.value)}
      className="min-h-touch flex-row items-center gap-3 py-1.5"
    >
      <Icon
        name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={props.value ? 'primary' : 'secondary'}
      />
      <ToggleLabel {...props} />
    </Touchable>
  );
}
