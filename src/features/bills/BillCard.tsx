import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SyncTag, Text, useSyncTagLabel } from '@/components';
import { getBillBalance } from '@/domain/bills';
import { countDaysBetween } from '@/domain/dates';
import { countOverdueDays } from '@/domain/dues';
import { getFarmerDisplayName } from '@/domain/farmers';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { BillStatusTag, OverdueTag } from './BillTags';
import type { BillListItem, BillRow } from './queries';

interface BillCardProps {
  bill: BillRow;
  /** Without it, as in one farmer's own list, the card names the bill's lines. */
  farmer?: BillListItem['farmer'];
}

export function BillCard({ bill, farmer }: BillCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const syncLabel = useSyncTagLabel(bill.syncStatus);
  const overdueDayCount = countOverdueDays(bill, today);
  const title = farmer
    ? getFarmerDisplayName(farmer)
    : bill.lines.map((line) => line.description).join(', ');
  const balance = format.formatMoney(getBillBalance(bill));
  const totalText = t('bills.totalAmount', { amount: format.formatMoney(bill.total) });
  const isDueNearToday = Math.abs(countDaysBetween(today, bill.dueDate)) <= 1;
  const dueText = t('bills.dueOn', {
    date: isDueNearToday
      ? format.formatRelativeDays(bill.dueDate, today)
      : format.formatRelativeDate(bill.dueDate, today),
  });
  const accessibilityLabel = [
    bill.number,
    title,
    t(overdueDayCount > 0 ? 'bills.overdue' : `common.billStatus.${bill.status}`),
    t('bills.balanceAmount', { amount: balance }),
    totalText,
    dueText,
    syncLabel,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      className="py-3"
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    >
      <View className="flex-row items-center gap-2 pb-1">
        <Text variant="secondary">{bill.number}</Text>
        <View className="flex-1 flex-row flex-wrap justify-end gap-1">
          <SyncTag status={bill.syncStatus} />
          {overdueDayCount > 0 ? (
            <OverdueTag dayCount={overdueDayCount} />
          ) : (
            <BillStatusTag status={bill.status} />
          )}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="strong" numberOfLines={2} className="grow basis-[45%]">
          {title}
        </Text>
        <Text variant="secondary" className="ml-auto">
          {t('bills.balance')} <Text variant="section">{balance}</Text>
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{dueText}</Text>
        <Text variant="secondary">{totalText}</Text>
      </View>
    </Card>
  );
}
