import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import type { MinorUnits } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

interface AmountHeadlineProps {
  caption: string;
  amount: MinorUnits;
  isStruckOut?: boolean;
  /** Tags below the amount. */
  children?: ReactNode;
}

export function AmountHeadline({
  caption,
  amount,
  isStruckOut = false,
  children,
}: AmountHeadlineProps): ReactElement {
  const amountText = useFormat().formatMoney(amount);
  return (
    <View>
      <View accessible aria-label={`${caption}, ${amountText}`} className="items-center">
        <Text variant="secondary" className="text-center">
          {caption}
        </Text>
        <Text
          variant="display"
          color={isStruckOut ? 'secondary' : 'foreground'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className={isStruckOut ? 'line-through' : ''}
        >
          {amountText}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-1">{children}</View>
    </View>
  );
}
