import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/tokens';

import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function ValueRow({ label, value, valueColor, isTotal }: ValueRowProps): ReactElement {
  const variant = isTotal ? 'section' : 'body';
  return (
    <View accessible className="flex-row justify-between gap-4 py-0.5">
      <Text variant={variant} color={isTotal ? 'foreground' : 'secondary'} className="max-w-[55%]">
        {label}
      </Text>
      <Text variant={variant} color={valueColor} className="min-w-0 flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="my-2 h-px bg-outline" />;
}
