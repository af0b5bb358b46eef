import { z } from 'zod';

import {
  calculateBillTotals,
  getBillTotalsError,
  type BillTotals,
  type BillTotalsError,
  type BillTotalsInput,
} from '@/domain/bills';

import { discountSchema, lineSchema, type BillFormValues } from '../billSchema';

const figuresSchema = z.array(lineSchema.pick({ qty: true, rate: true }));

export interface BillPreview {
  /** Null while a typed figure is invalid, because any total would then be a guess. */
  totals: (BillTotals & BillTotalsInput) | null;
  error: BillTotalsError | null;
}

/** Totals a form while it is being filled. A rate or a discount that is still empty counts as 0. */
export function previewBill(values: Pick<BillFormValues, 'lines' | 'discount'>): BillPreview {
  const lines = figuresSchema.safeParse(
    values.lines.map(({ qty, rate }) => ({ qty, rate: rate.trim() || '0' })),
  ).data;
  const discount = discountSchema.safeParse({
    type: values.discount.type,
    value: values.discount.value.trim() || '0',
  }).data;
  if (!lines || !discount) return { totals: null, error: null };

  const bill = { lines, discountType: discount.type, discountValue: discount.value };
  const error = getBillTotalsError(bill);
  return { totals: error === null ? { ...bill, ...calculateBillTotals(bill) } : null, error };
}
