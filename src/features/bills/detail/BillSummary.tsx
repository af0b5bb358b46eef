import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Card, Divider, SyncTag, Text } from '@/components';
import { isDraftBill } from '@/domain/billNumbers';
import { getBillBalance } from '@/domain/bills';
import { countOverdueDays } from '@/domain/dues';
import { getFarmerDisplayName } from '@/domain/farmers';
import { sumAmounts } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { AmountHeadline } from '../AmountHeadline';
import { BillLineRow } from '../BillLineRow';
import { BillStatusTag, OverdueTag } from '../BillTags';
import type { BillDetail } from '../detailQueries';
import { TotalRows } from '../TotalRows';

const CAPTION_KEYS = {
  unpaid: 'bills.detail.balanceFrom',
  partial: 'bills.detail.balanceFrom',
  paid: 'bills.detail.paidBy',
  cancelled: 'bills.detail.cancelledFor',
} as const;

/** An open bill leads with its balance, and a paid or cancelled one with its total. */
export function BillHeadline({ bill, farmer }: BillDetail): ReactElement {
  const { t } = useTranslation();
  const overdueDayCount = countOverdueDays(bill, useToday());
  return (
    <AmountHeadline
      caption={t(CAPTION_KEYS[bill.status], { name: getFarmerDisplayName(farmer) })}
      amount={getBillBalance(bill) || bill.total}
      isStruckOut={bill.status === 'cancelled'}
    >
      <BillStatusTag status={bill.status} />
      {overdueDayCount > 0 && <OverdueTag dayCount={overdueDayCount} />}
      <SyncTag status={bill.syncStatus} />
    </AmountHeadline>
  );
}

export function BillNotices({ bill, paymentEntries }: BillDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const rejectedAmount = sumAmounts(
    paymentEntries.map(({ payment }) => (payment.isRejected ? payment.amount : 0)),
  );
  return (
    <>
      {bill.isRejected && (
        <Banner
          tone="danger"
          title={t('bills.detail.rejectedTitle')}
          message={t('bills.detail.rejectedMessage')}
          action={{ label: t('common.view'), onPress: () => navigation.navigate('SyncStatus') }}
        />
      )}
      {!bill.isRejected && isDraftBill(bill) && (
        <Banner tone="info" message={t('bills.detail.draft')} />
      )}
      {rejectedAmount > 0 && (
        <Banner
          tone="danger"
          title={t('bills.payment.rejectedTitle', { amount: format.formatMoney(rejectedAmount) })}
          message={t('bills.payment.rejectedMessage')}
        />
      )}
    </>
  );
}

export function BillLinesCard({ bill }: Pick<BillDetail, 'bill'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">
          {t('bills.issuedOn', { date: format.formatDate(bill.issueDate) })}
        </Text>
        <Text variant="secondary">
          {t('bills.dueOn', { date: format.formatDate(bill.dueDate) })}
        </Text>
      </View>
      {bill.lines.map((line) => (
        <BillLineRow key={line.id} line={line} />
      ))}
      <Divider />
      <TotalRows bill={bill} />
    </Card>
  );
}
