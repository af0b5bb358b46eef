import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components';
import type { StatementEntry } from '@/domain/statements';
import { joinParts } from '@/domain/text';
import { AmountRow } from '@/features/bills/AmountRow';
import { useFormat } from '@/hooks/useFormat';

export function StatementEntryRow({ entry }: { entry: StatementEntry }): ReactElement {
  const { bill, payment } = entry;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const texts = {
    title: payment
      ? t('collections.statement.payment', { method: format.formatPaymentMethod(payment.method) })
      : t('collections.statement.bill', { number: bill.number }),
    amount: format.formatMoney(payment ? -payment.amount : bill.total),
    detail: joinParts([format.formatDate(entry.date), payment !== null && bill.number]),
    note: t('bills.balanceAmount', { amount: format.formatMoney(entry.balance) }),
  };
  return (
    <Touchable
      accessibilityLabel={Object.values(texts).join(', ')}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
      className="border-b border-outline py-1.5"
    >
      <AmountRow {...texts} />
    </Touchable>
  );
}
