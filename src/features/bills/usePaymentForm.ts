import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components';
import type { MinorUnits, Payment } from '@/domain/records';
import { useDraftForm, type SaveHandler } from '@/forms/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useMemberContext } from '@/session/hooks';

import {
  getNewPaymentValues,
  getStoredPaymentValues,
  paymentFormSchema,
  type PaymentForm,
  type PaymentInput,
} from './paymentSchema';

interface PaymentDraftForm {
  form: PaymentForm;
  closeDraft: () => void;
  handleSave: (save: SaveHandler<PaymentInput>) => () => Promise<void>;
}

/**
 * The form of a payment against `balance`. When the balance has changed since the form first
 * opened, the same money may be recorded already, so saving asks first.
 */
export function usePaymentForm(balance: MinorUnits, editedPayment?: Payment): PaymentDraftForm {
  const { t } = useTranslation();
  const { services } = useMemberContext();
  const confirm = useConfirm();
  const format = useFormat();
  const today = useToday();
  const [defaultValues] = useState(() => ({
    ...(editedPayment
      ? getStoredPaymentValues(editedPayment)
      : getNewPaymentValues(services.createId(), today)),
    initialBalance: balance,
  }));
  const { form, handleSave, closeDraft } = useDraftForm({
    schema: paymentFormSchema,
    defaultValues,
  });

  function confirmChangedBalance(initialBalance: MinorUnits, amount: MinorUnits): Promise<boolean> {
    return confirm({
      title: t('bills.payment.balanceChanged.title'),
      message: t('bills.payment.balanceChanged.message', {
        initialBalance: format.formatMoney(initialBalance),
        balance: format.formatMoney(balance),
        amount: format.formatMoney(amount),
      }),
      confirmLabel: t('bills.payment.balanceChanged.confirm'),
    });
  }

  return {
    form,
    closeDraft,
    handleSave: (save) =>
      handleSave(async ({ initialBalance, ...input }, saveContext) => {
        // The command refuses an amount above the balance, so that case needs no confirmation.
        const needsConfirmation = balance !== initialBalance && input.amount <= balance;
        if (needsConfirmation && !(await confirmChangedBalance(initialBalance, input.amount)))
          return;
        await save(input, saveContext);
      }),
  };
}
