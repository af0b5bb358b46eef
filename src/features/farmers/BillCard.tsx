import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SyncTag, Tag, Text } from '@/components';
import type { RecordRow } from '@/database/entities';
import { getBillBalance, isBillOverdue } from '@/domain/bills';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

const STATUS_TONES = {
  unpaid: 'info',
  partial: 'warning',
  paid: 'primary',
  overdue: 'danger',
  cancelled: 'neutral',
} as const;

export function BillCard({ bill }: { bill: RecordRow<'bill'> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const status = isBillOverdue(bill, useToday()) ? 'overdue' : bill.status;
  const statusLabel = format.formatBillStatus(status);
  const balance = getBillBalance(bill);
  const dueText = balance > 0 ? t('farmers.due', { amount: format.formatMoney(balance) }) : '';
  const details = joinParts([format.formatDate(bill.issueDate), format.formatMoney(bill.total)]);

  return (
    <Card
      className="gap-1"
      accessibilityLabel={joinParts([bill.number, statusLabel, details, dueText])}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    >
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="strong" className="grow">
          {bill.number}
        </Text>
        <SyncTag status={bill.syncStatus} />
        <Tag label={statusLabel} tone={STATUS_TONES[status]} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{details}</Text>
        {dueText ? <Text variant="label">{dueText}</Text> : null}
      </View>
    </Card>
  );
}
