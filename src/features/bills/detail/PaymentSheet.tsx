import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, formatFieldMessage, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { getBillBalance } from '@/domain/bills';
import type { Bill, Payment } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { recordPayment } from '../commands';
import { PaymentFields } from '../PaymentFields';
import type { PaymentInput } from '../paymentSchema';
import { usePaymentForm } from '../usePaymentForm';

interface PaymentSheetProps {
  bill: Bill;
  /** A rejected payment to correct. Without it the sheet records a new one. */
  editedPayment?: Payment;
  onClose: () => void;
}

export function PaymentSheet({ bill, editedPayment, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const showToast = useToast();
  const balance = getBillBalance(bill);
  const balanceText = format.formatMoney(balance);
  const { form, handleSave, closeDraft } = usePaymentForm(balance, editedPayment);

  function closeSheet(): void {
    closeDraft();
    onClose();
  }

  async function submitPayment(input: PaymentInput, saveContext: MemberContext): Promise<void> {
    const result = await recordPayment(saveContext, { ...input, billId: bill.id });
    if (result === 'saved') {
      closeSheet();
      showToast(t('bills.payment.saved', { amount: format.formatMoney(input.amount) }));
    } else {
      const message = formatFieldMessage(`bills.errors.${result}`, { balance: balanceText });
      form.setError('amount', { message }, { shouldFocus: true });
    }
  }

  return (
    <BottomSheet
      isOpen
      onClose={closeSheet}
      isDirty={form.formState.isDirty}
      title={t(editedPayment ? 'bills.payment.edit' : 'bills.payment.record')}
      subtitle={t('bills.balanceAmount', { amount: balanceText })}
      footer={
        <Button
          className="flex-1"
          label={t('bills.payment.save')}
          onPress={handleSave(submitPayment)}
        />
      }
    >
      <PaymentFields form={form} balance={balance} />
    </BottomSheet>
  );
}
