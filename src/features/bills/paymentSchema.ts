import { z } from 'zod';

import { formatAmountInput } from '@/domain/money';
import { PAYMENT_METHODS, type CalendarDate, type Payment } from '@/domain/records';
import { dateSchema, positiveAmountSchema, shortTextSchema } from '@/forms/fields';

export const paymentSchema = z.object({
  id: z.string(),
  amount: positiveAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  paidOn: dateSchema,
  reference: shortTextSchema,
});

export type PaymentFormValues = z.input<typeof paymentSchema>;
export type PaymentInput = z.output<typeof paymentSchema>;

/** The amount starts empty, so that no payment is recorded for a figure that nobody chose. */
export function getNewPaymentValues(id: string, today: CalendarDate): PaymentFormValues {
  return { id, amount: '', method: 'cash', paidOn: today, reference: '' };
}

export function getStoredPaymentValues(payment: Payment): PaymentFormValues {
  const { id, method, paidOn, reference } = payment;
  return { id, amount: formatAmountInput(payment.amount), method, paidOn, reference };
}
