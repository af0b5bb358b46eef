import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider, ValueRow } from '@/components';
import type { Allocation } from '@/domain/dues';
import type { Bill, MinorUnits } from '@/domain/records';
import { AmountRow } from '@/features/bills/AmountRow';
import { useFormat } from '@/hooks/useFormat';

interface AllocationCardProps {
  allocations: readonly Allocation<Bill>[];
  balanceLabel: string;
  balance: MinorUnits;
}

/** Shows what each bill receives of one amount, and what is then left on it. */
export function AllocationCard(props: AllocationCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      {props.allocations.map(({ bill, amount, remainingBalance }) => (
        <AmountRow
          key={bill.id}
          title={bill.number}
          amount={format.formatMoney(amount)}
          detail={format.formatDate(bill.issueDate)}
          note={
            remainingBalance === 0
              ? t('collections.receive.cleared')
              : t('collections.receive.remaining', { amount: format.formatMoney(remainingBalance) })
          }
        />
      ))}
      <Divider />
      <ValueRow label={props.balanceLabel} value={format.formatMoney(props.balance)} />
    </Card>
  );
}
