import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, useConfirm, useNotice, useToast } from '@/components';
import { getBillCancelError, getBillEditError } from '@/domain/bills';
import type { Bill, Farmer } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useMemberContext } from '@/session/hooks';

import { cancelBill } from '../commands';

interface BillMenuProps {
  bill: Bill;
  farmer: Farmer;
}

/** An action that the bill's payments block stays listed, and explains itself when pressed. */
export function BillMenu({ bill, farmer }: BillMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useMemberContext();
  const format = useFormat();
  const confirm = useConfirm();
  const showNotice = useNotice();
  const showToast = useToast();
  const { id: billId, consultancyId } = bill;
  const isCancelled = bill.status === 'cancelled';

  async function openForm(): Promise<void> {
    const error = getBillEditError(bill);
    if (error === null) navigation.navigate('BillForm', { billId });
    else await showNotice({ title: t('bills.edit'), message: t(`bills.errors.${error}`) });
  }

  function askToCancel(): Promise<boolean> {
    return confirm({
      title: t('bills.cancel.title', { number: bill.number }),
      message: t('bills.cancel.message', {
        name: farmer.name,
        amount: format.formatMoney(bill.total),
      }),
      confirmLabel: t('bills.cancel.action'),
      cancelLabel: t('bills.cancel.keep'),
      isDestructive: true,
    });
  }

  async function confirmCancellation(): Promise<void> {
    const error = getBillCancelError(bill);
    if (error === null && !(await askToCancel())) return;
    const result = error ?? (await cancelBill(context, { billId }));
    if (result === 'saved') showToast(t('bills.cancel.done'));
    else
      await showNotice({ title: t('bills.cancel.action'), message: t(`bills.errors.${result}`) });
  }

  return (
    <MenuButton
      title={bill.number}
      actions={[
        !isCancelled && { label: t('bills.edit'), icon: 'pencil-outline', onPress: openForm },
        {
          label: t('bills.detail.openFarmer'),
          icon: 'account-outline',
          onPress: () => navigation.navigate('FarmerDetail', { farmerId: farmer.id }),
        },
        consultancyId !== null && {
          label: t('bills.detail.openConsultancy'),
          icon: 'handshake-outline',
          onPress: () => navigation.navigate('ConsultancyDetail', { consultancyId }),
        },
        !isCancelled && {
          label: t('bills.cancel.action'),
          icon: 'cancel',
          isDestructive: true,
          onPress: confirmCancellation,
        },
      ]}
    />
  );
}
