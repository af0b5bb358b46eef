import type { MemberContext } from '@/database/types';
import { createDraftNumber } from '@/domain/billNumbers';
import {
  calculateBillTotals,
  calculateLineAmount,
  getBillCancelError,
  getBillChangeError,
  getBillTotalsError,
  getPaymentError,
  type BillCancelError,
  type BillChangeError,
  type BillTotalsError,
  type PaymentError,
} from '@/domain/bills';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { canRemovePayment } from '@/domain/permissions';
import { readActor } from '@/features/team/actors';
import { runWrite, type Writer } from '@/sync/writer';

import type { BillInput } from './billSchema';
import type { PaymentInput } from './paymentSchema';

type InputError = BillTotalsError | 'too_many_lines' | 'invalid_date_range';
type BillReferenceError = 'removed' | 'farmer_mismatch';

export type SaveBillError = InputError | BillReferenceError | BillChangeError;

function getInputError(input: BillInput): InputError | null {
  if (input.dueDate < input.issueDate) return 'invalid_date_range';
  if (input.lines.length > MAX_LINE_COUNT) return 'too_many_lines';
  return getBillTotalsError(input);
}

async function findReferenceError(
  writer: Writer,
  { farmerId, consultancyId }: BillInput,
): Promise<BillReferenceError | null> {
  if ((await writer.find('farmer', farmerId)) === null) return 'removed';
  if (consultancyId === null) return null;
  const consultancy = await writer.find('consultancy', consultancyId);
  return consultancy?.farmerId === farmerId ? null : 'farmer_mismatch';
}

export function saveBill(
  context: MemberContext,
  input: BillInput,
): Promise<'saved' | SaveBillError> {
  return runWrite(context, async (writer) => {
    const { baseOpId, ...fields } = input;
    const storedBill = await writer.find('bill', input.id);
    if (storedBill === null && baseOpId !== null) return 'removed';

    const { subtotal, total } = calculateBillTotals(input);
    const error =
      getInputError(input) ??
      (await findReferenceError(writer, input)) ??
      (storedBill && getBillChangeError(storedBill, { total, farmerId: input.farmerId }));
    if (error !== null) return error;

    const draftNumber = storedBill?.draftNumber ?? createDraftNumber(input.id);
    await writer.save(
      'bill',
      {
        ...fields,
        lines: input.lines.map((line) => ({ ...line, amount: calculateLineAmount(line) })),
        subtotal,
        total,
        draftNumber,
        number: draftNumber,
        clinicId: context.clinicId,
        createdBy: context.memberId,
        paidAmount: 0,
        status: 'unpaid',
      },
      { baseOpId },
    );
    return 'saved';
  });
}

export function cancelBill(
  context: MemberContext,
  { billId }: { billId: string },
): Promise<'saved' | 'removed' | BillCancelError> {
  return runWrite(context, async (writer) => {
    const bill = await writer.find('bill', billId);
    if (bill === null) return 'removed';
    const error = getBillCancelError(bill);
    if (error !== null) return error;
    await writer.cancelBill(billId);
    return 'saved';
  });
}

const PAYMENT_INPUT_FIELDS = ['amount', 'method', 'paidOn', 'reference'] as const;

/** Repeating a call changes nothing. Only a rejected payment can be saved with other values. */
export function recordPayment(
  context: MemberContext,
  input: PaymentInput & { billId: string },
): Promise<'saved' | 'removed' | 'payment_not_editable' | PaymentError> {
  return runWrite(context, async (writer) => {
    const storedPayment = await writer.find('payment', input.id);
    if (storedPayment !== null && !storedPayment.isRejected) {
      const isSame = PAYMENT_INPUT_FIELDS.every((field) => storedPayment[field] === input[field]);
      return isSame ? 'saved' : 'payment_not_editable';
    }

    const bill = await writer.find('bill', input.billId);
    if (bill === null) return 'removed';
    const error = getPaymentError(bill, input.amount);
    if (error !== null) return error;

    // An edited payment leaves its shared receipt, which prints one date and one method.
    await writer.save('payment', { ...input, recordedBy: context.memberId, receiptId: null });
    return 'saved';
  });
}

export function removePayment(
  context: MemberContext,
  { paymentId }: { paymentId: string },
): Promise<'saved' | 'permission_denied'> {
  return runWrite(context, async (writer) => {
    const payment = await writer.find('payment', paymentId);
    const member = await readActor(writer.reader, context.memberId);
    if (payment !== null && !canRemovePayment(member, payment)) return 'permission_denied';
    await writer.delete('payment', paymentId);
    return 'saved';
  });
}
