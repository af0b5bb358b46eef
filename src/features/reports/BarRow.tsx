import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components';

interface BarRowProps extends Omit<ComponentProps<typeof ProgressBar>, 'accessibilityLabel'> {
  label: string;
  valueText: string;
}

/** A labelled value above a bar. Screen readers get the text alone. */
export function BarRow({ label, valueText, ...barProps }: BarRowProps): ReactElement {
  return (
    <View className="gap-0.5">
      <View accessible className="flex-row gap-3">
        <Text className="flex-1">{label}</Text>
        <Text variant="strong">{valueText}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar accessibilityLabel={label} {...barProps} />
      </View>
    </View>
  );
}
