import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, formatFieldMessage, useToast } from '@/components';
import { getBillBalance } from '@/domain/bills';
import type { Bill, Payment } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useMemberContext } from '@/session/hooks';

import { recordPayment } from '../commands';
import { PaymentFields } from '../PaymentFields';
import {
  getNewPaymentValues,
  getStoredPaymentValues,
  paymentSchema,
  type PaymentInput,
} from '../paymentSchema';

interface PaymentSheetProps {
  bill: Bill;
  /** A rejected payment to correct. Without it the sheet records a new one. */
  editedPayment?: Payment;
  onClose: () => void;
}

export function PaymentSheet({ bill, editedPayment, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const format = useFormat();
  const today = useToday();
  const showToast = useToast();
  const [defaultValues] = useState(() =>
    editedPayment
      ? getStoredPaymentValues(editedPayment)
      : getNewPaymentValues(context.services.createId(), today),
  );
  const form = useForm({ resolver: zodResolver(paymentSchema), defaultValues });
  const balance = getBillBalance(bill);
  const balanceText = format.formatMoney(balance);

  async function submitPayment(input: PaymentInput): Promise<void> {
    const result = await recordPayment(context, { ...input, billId: bill.id });
    if (result === 'saved') {
      onClose();
      showToast(t('bills.payment.saved', { amount: format.formatMoney(input.amount) }));
    } else {
      const message = formatFieldMessage(`bills.errors.${result}`, { balance: balanceText });
      form.setError('amount', { message }, { shouldFocus: true });
    }
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t(editedPayment ? 'bills.payment.edit' : 'bills.payment.record')}
      subtitle={t('bills.balanceAmount', { amount: balanceText })}
      footer={
        <Button
          className="flex-1"
          label={t('bills.payment.save')}
          onPress={form.handleSubmit(submitPayment)}
        />
      }
    >
      <PaymentFields form={form} balance={balance} />
    </BottomSheet>
  );
}
