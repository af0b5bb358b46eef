import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/components';
import type { Bill } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

interface TotalRowsProps {
  bill: Pick<Bill, 'subtotal' | 'total' | 'discountType' | 'discountValue'>;
}

/** The subtotal and the discount appear only when they change the total. */
export function TotalRows({ bill }: TotalRowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const discountLabel =
    bill.discountType === 'percent'
      ? t('bills.percentDiscount', { percent: format.formatNumber(bill.discountValue) })
      : t('bills.discount');
  return (
    <>
      {bill.total !== bill.subtotal && (
        <>
          <ValueRow label={t('bills.subtotal')} value={format.formatMoney(bill.subtotal)} />
          <ValueRow label={discountLabel} value={format.formatMoney(bill.total - bill.subtotal)} />
        </>
      )}
      <ValueRow isTotal label={t('bills.total')} value={format.formatMoney(bill.total)} />
    </>
  );
}
