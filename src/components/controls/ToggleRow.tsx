import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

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

/** The whole row is the touch target. */
function ToggleRow({
  role,
  label,
  description,
  value,
  onChange,
  isDisabled,
  leading,
  trailing,
}: ToggleRowProps & {
  role: 'switch' | 'checkbox';
  leading?: ReactNode;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      accessibilityLabel={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-touch flex-row items-center gap-3 py-1.5"
    >
      {leading}
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {trailing}
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
  const trackClassName = props.value
    ? 'items-end border-primary bg-primary'
    : 'items-start border-secondary bg-field';
  return (
    <ToggleRow
      {...props}
      role="switch"
      trailing={
        <View className={`w-12 rounded-full border p-[3px] ${trackClassName}`}>
          <View className={`h-5 w-5 rounded-full ${props.value ? 'bg-surface' : 'bg-secondary'}`} />
        </View>
      }
    />
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  return (
    <ToggleRow
      {...props}
      role="checkbox"
      leading={
        <Icon
          name={props.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={props.value ? 'primary' : 'secondary'}
        />
      }
    />
  );
}
