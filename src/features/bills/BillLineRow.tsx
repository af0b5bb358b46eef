import type { ReactElement } from 'react';

import { calculateLineAmount } from '@/domain/bills';
import type { BillLine } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { AmountRow } from './AmountRow';

export function BillLineRow({ line }: { line: Omit<BillLine, 'amount'> }): ReactElement {
  const format = useFormat();
  return (
    <AmountRow
      title={line.description}
      amount={format.formatMoney(calculateLineAmount(line))}
      detail={`${format.formatNumber(line.qty)} × ${format.formatMoney(line.rate)}`}
    />
  );
}
