import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge, MenuButton, SyncTag, Tag, Text, useConfirm, useToast } from '@/components';
import { getBillBalance } from '@/domain/bills';
import { canRemovePayment } from '@/domain/permissions';
import type { Bill } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useCurrentMember, useMemberContext } from '@/session/hooks';

import { removePayment } from '../commands';
import type { PaymentEntry } from '../detailQueries';

const METHOD_ICONS = {
  cash: 'cash',
  UPI: 'qrcode',
  bank: 'bank-outline',
  cheque: 'checkbook',
} as const;

interface PaymentListRowProps extends PaymentEntry {
  bill: Bill;
  onEdit: () => void;
}

export function PaymentListRow(props: PaymentListRowProps): ReactElement {
  const { bill, payment, recordedByName } = props;
  const { isRejected } = payment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useMemberContext();
  const member = useCurrentMember();
  const format = useFormat();
  const today = useToday();
  const confirm = useConfirm();
  const showToast = useToast();
  const amount = format.formatMoney(payment.amount);
  const method = t(`common.paymentMethod.${payment.method}`);
  const details = joinParts([
    format.formatRelativeDate(payment.paidOn, today),
    recordedByName !== null && t('bills.payment.takenBy', { name: recordedByName }),
    payment.reference,
  ]);

  async function confirmRemoval(): Promise<void> {
    const balance = getBillBalance({ ...bill, paidAmount: bill.paidAmount - payment.amount });
    const isConfirmed = await confirm({
      title: t('bills.payment.removeTitle', { amount }),
      message: isRejected
        ? t('bills.payment.removeRejectedMessage')
        : t('bills.payment.removeMessage', {
            number: bill.number,
            balance: format.formatMoney(balance),
          }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await removePayment(context, { paymentId: payment.id });
    if (result === 'saved') showToast(t('bills.payment.removed'));
    else showToast(t(`bills.errors.${result}`), 'danger');
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconBadge name={METHOD_ICONS[payment.method]} tone={isRejected ? 'danger' : 'primary'} />
      <View accessible className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{method}</Text>
          <Text
            variant="strong"
            color={isRejected ? 'secondary' : 'foreground'}
            className={isRejected ? 'line-through' : ''}
          >
            {amount}
          </Text>
        </View>
        <Text variant="secondary">{details}</Text>
        {isRejected ? (
          <Tag tone="danger" icon="cloud-alert-outline" label={t('bills.payment.notCounted')} />
        ) : (
          <SyncTag status={payment.syncStatus} />
        )}
      </View>
      <View className="-mx-3">
        <MenuButton
          variant="plain"
          accessibilityLabel={t('bills.payment.actions', { amount })}
          title={joinParts([method, amount])}
          subtitle={details}
          actions={[
            isRejected
              ? { label: t('bills.payment.edit'), icon: 'pencil-outline', onPress: props.onEdit }
              : {
                  label: t('bills.payment.receipt'),
                  icon: 'receipt-text-outline',
                  onPress: () =>
                    navigation.navigate('Receipt', { receiptId: payment.receiptId ?? payment.id }),
                },
            canRemovePayment(member, payment) && {
              label: t('bills.payment.remove'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: confirmRemoval,
            },
          ]}
        />
      </View>
    </View>
  );
}
