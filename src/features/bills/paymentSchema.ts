import type { UseFormReturn } from 'react-hook-form';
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

/** `initialBalance` is the balance at the form's first opening, which a draft keeps. */
export const paymentFormSchema = paymentSchema.extend({ initialBalance: z.int() });

type PaymentValues = z.input<typeof paymentSchema>;
export type PaymentInput = z.output<typeof paymentSchema>;
export type PaymentForm = UseFormReturn<
  z.input<typeof paymentFormSchema>,
  unknown,
  z.output<typeof paymentFormSchema>
>;

/** The amount starts empty, so that no payment is recorded for a figure that nobody chose. */
export function getNewPaymentValues(id: string, today: CalendarDate): PaymentValues {
  return { id, amount: '', method: 'cash', paidOn: today, reference: '' };
}

export function getStoredPaymentValues(payment: Payment): PaymentValues {
  const { id, method, paidOn, reference } = payment;
  return { id, amount: formatAmountInput(payment.amount), method, paidOn, reference };
}
