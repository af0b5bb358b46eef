import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

interface AmountRowProps {
  title: string;
  amount: string;
  detail: string;
  /** A second figure, below the amount. */
  note?: string;
}

/** Amounts are never truncated: the title wraps, and a wide amount takes its own line. */
export function AmountRow({ title, amount, detail, note }: AmountRowProps): ReactElement {
  return (
    <View className="py-1">
      <View className="flex-row flex-wrap gap-x-3">
        <Text variant="strong" className="grow basis-[55%]">
          {title}
        </Text>
        <Text variant="strong" className="ml-auto">
          {amount}
        </Text>
      </View>
      <View className="flex-row gap-3">
        <Text variant="secondary" className="flex-1">
          {detail}
        </Text>
        {note ? (
          <Text variant="secondary" className="max-w-[60%] text-right">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
