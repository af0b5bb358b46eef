import { addDays } from '@/domain/dates';
import { formatAmountInput } from '@/domain/money';
import type { Bill, CalendarDate, MinorUnits } from '@/domain/records';

import type { BillFormValues, LineFormValues } from '../billSchema';

const DEFAULT_DAYS_UNTIL_DUE = 15;

export function createLineValues(
  id: string,
  description = '',
  rate: MinorUnits | null = null,
): LineFormValues {
  return { id, description, qty: '1', rate: rate === null ? '' : formatAmountInput(rate) };
}

interface NewBill extends Pick<BillFormValues, 'id' | 'farmerId' | 'consultancyId'> {
  firstLine: LineFormValues;
  today: CalendarDate;
}

export function getNewBillValues({ firstLine, today, ...fields }: NewBill): BillFormValues {
  return {
    ...fields,
    baseOpId: null,
    issueDate: today,
    dueDate: addDays(today, DEFAULT_DAYS_UNTIL_DUE),
    lines: [firstLine],
    discount: { type: 'none', value: '' },
  };
}

export function getStoredBillValues(bill: Bill): BillFormValues {
  return {
    id: bill.id,
    baseOpId: bill.lastOpId,
    farmerId: bill.farmerId,
    consultancyId: bill.consultancyId,
    issueDate: bill.issueDate,
    dueDate: bill.dueDate,
    lines: bill.lines.map(({ id, description, qty, rate }) => ({
      ...createLineValues(id, description, rate),
      qty,
    })),
    discount: {
      type: bill.discountType,
      value: bill.discountType === 'none' ? '' : bill.discountValue,
    },
  };
}
