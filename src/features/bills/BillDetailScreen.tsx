import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ScreenLoader,
  ScrollContent,
  SectionHeader,
  StackScreen,
  Text,
} from '@/components';
import { getBillBalance } from '@/domain/bills';
import { useOrphanedDraftCleanup } from '@/forms/FormLoader';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { BillMenu } from './detail/BillMenu';
import { BillHeadline, BillLinesCard, BillNotices } from './detail/BillSummary';
import { PaymentListRow } from './detail/PaymentListRow';
import { PaymentSheet } from './detail/PaymentSheet';
import { getBillDetail, type BillDetail } from './detailQueries';
import { ShareAlternatives } from './ShareAlternatives';
import { loadBillDocument } from './sharing';
import { usePdfSharing, useSendReminder } from './useSharing';

type ScreenProps = RootScreenProps<'BillDetail'>;

function LoadedBill({
  detail,
  navigation,
  route,
}: ScreenProps & { detail: BillDetail }): ReactElement {
  const { bill, farmer, paymentEntries } = detail;
  const { t } = useTranslation();
  const context = useMemberContext();
  const engine = useSyncEngine();
  const sendReminder = useSendReminder();
  const pdf = usePdfSharing(farmer.phone, () => loadBillDocument(context, { billId: bill.id }));
  const { billId, recordsPayment, editedPaymentId } = route.params;
  const hasBalance = getBillBalance(bill) > 0;
  const editedPayment = paymentEntries
    .map(({ payment }) => payment)
    .find((payment) => payment.id === editedPaymentId && payment.isRejected);
  useOrphanedDraftCleanup(editedPaymentId !== undefined && !editedPayment);
  const closeSheet = (): void => navigation.replaceParams({ billId });

  return (
    <StackScreen
      title={bill.number}
      headerRight={<BillMenu bill={bill} farmer={farmer} />}
      footer={
        hasBalance && (
          <Button
            className="flex-1"
            label={t('bills.payment.record')}
            onPress={() => navigation.replaceParams({ billId, recordsPayment: true })}
          />
        )
      }
    >
      <ScrollContent onRefresh={engine.syncNow}>
        <BillHeadline {...detail} />
        <View>
          <View className="flex-row gap-2.5">
            <Button
              variant="outlined"
              size="medium"
              className="flex-1"
              icon="file-pdf-box"
              label={t('bills.detail.sharePdf')}
              onPress={pdf.sharePdf}
            />
            {hasBalance && (
              <Button
                variant="outlined"
                size="medium"
                className="flex-1"
                icon="whatsapp"
                label={t('bills.detail.sendReminder')}
                onPress={() => sendReminder({ farmerId: farmer.id, billId: bill.id })}
              />
            )}
          </View>
          <ShareAlternatives
            className="-mb-2"
            phone={farmer.phone}
            onShareAnotherWay={pdf.shareAnotherWay}
          />
        </View>
        <BillNotices {...detail} />
        <BillLinesCard bill={bill} />
        {(hasBalance || paymentEntries.length > 0) && (
          <SectionHeader title={t('bills.payment.list')} />
        )}
        {hasBalance && paymentEntries.length === 0 && (
          <Text color="secondary">{t('bills.payment.none')}</Text>
        )}
        {paymentEntries.map((entry) => (
          <PaymentListRow
            key={entry.payment.id}
            {...entry}
            bill={bill}
            onEdit={() => navigation.replaceParams({ billId, editedPaymentId: entry.payment.id })}
          />
        ))}
      </ScrollContent>
      {recordsPayment && <PaymentSheet bill={bill} onClose={closeSheet} />}
      {editedPayment && (
        <PaymentSheet bill={bill} editedPayment={editedPayment} onClose={closeSheet} />
      )}
    </StackScreen>
  );
}

export function BillDetailScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getBillDetail, { billId: props.route.params.billId });
  useOrphanedDraftCleanup(query.data === null);
  return (
    <ScreenLoader title={t('bills.bill')} query={query}>
      {(detail) => <LoadedBill {...props} detail={detail} />}
    </ScreenLoader>
  );
}
