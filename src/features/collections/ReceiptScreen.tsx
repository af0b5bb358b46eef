import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, ScreenLoader, ScrollContent, StackScreen, Tag } from '@/components';
import { createReceiptNumber } from '@/domain/billNumbers';
import { getBillBalance } from '@/domain/bills';
import { getFarmerDisplayName } from '@/domain/farmers';
import { AmountHeadline } from '@/features/bills/AmountHeadline';
import { ShareAlternatives } from '@/features/bills/ShareAlternatives';
import { usePdfSharing } from '@/features/bills/useSharing';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { AllocationCard } from './AllocationCard';
import { loadReceiptDocument } from './documents';
import { getReceipt, type Receipt } from './queries';

type ScreenProps = RootScreenProps<'Receipt'>;

function LoadedReceipt({
  receipt,
  navigation,
  route: { params },
}: ScreenProps & { receipt: Receipt }): ReactElement {
  const { farmer, items, rejectedAmount } = receipt;
  const { t } = useTranslation();
  const context = useMemberContext();
  const engine = useSyncEngine();
  const format = useFormat();
  const pdf = usePdfSharing(farmer.phone, () => loadReceiptDocument(context, params));
  const title = t('collections.receipt.title', { number: createReceiptNumber(params.receiptId) });
  const payment = items[0]?.payment;

  return (
    <StackScreen
      title={title}
      footer={
        payment && (
          <View className="flex-1">
            <ShareAlternatives
              className="-mt-3"
              phone={farmer.phone}
              onShareAnotherWay={pdf.shareAnotherWay}
            />
            <Button icon="whatsapp" label={t('collections.receipt.share')} onPress={pdf.sharePdf} />
          </View>
        )
      }
    >
      <ScrollContent onRefresh={engine.syncNow}>
        <AmountHeadline
          caption={t('collections.receipt.receivedFrom', { name: getFarmerDisplayName(farmer) })}
          amount={receipt.receivedAmount}
        >
          {payment && (
            <>
              <Tag
                tone="primary"
                icon="check"
                label={t(`common.paymentMethod.${payment.method}`)}
              />
              <Tag label={format.formatDate(payment.paidOn)} />
              {payment.reference !== '' && <Tag label={payment.reference} />}
            </>
          )}
        </AmountHeadline>
        {rejectedAmount > 0 && (
          <Banner
            tone="danger"
            title={t('bills.payment.rejectedTitle', { amount: format.formatMoney(rejectedAmount) })}
            message={t('collections.receipt.rejectedMessage')}
            action={{ label: t('common.view'), onPress: () => navigation.navigate('SyncStatus') }}
          />
        )}
        {receipt.isProvisional && rejectedAmount === 0 && (
          <Banner
            tone="info"
            icon="cloud-upload-outline"
            message={t('collections.receipt.provisional')}
          />
        )}
        {payment && (
          <AllocationCard
            allocations={items.map((item) => ({
              bill: item.bill,
              amount: item.payment.amount,
              remainingBalance: getBillBalance(item.bill),
            }))}
            balanceLabel={t('collections.receipt.outstanding')}
            balance={receipt.outstandingBalance}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function ReceiptScreen(props: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getReceipt, props.route.params);
  return (
    <ScreenLoader title={t('collections.receipt.name')} query={query}>
      {(receipt) => <LoadedReceipt {...props} receipt={receipt} />}
    </ScreenLoader>
  );
}
