import { eq } from 'drizzle-orm';

import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import { allocatePayment, type Allocation } from '@/domain/dues';
import { sumAmounts } from '@/domain/money';
import type { Bill } from '@/domain/records';
import type { PaymentInput } from '@/features/bills/paymentSchema';
import { listOpenBills } from '@/features/bills/queries';
import { runWrite } from '@/sync/writer';

/** `id` becomes the receiptId of each payment. */
export interface ReceivedPayment extends PaymentInput {
  farmerId: string;
  /** The split that the user saw. Null when the amount exceeded the balance. */
  preview: readonly Allocation<Pick<Bill, 'id'>>[] | null;
}

export type ReceivePaymentError =
  | 'removed'
  | 'payment_not_editable'
  | 'payment_not_positive'
  | 'payment_exceeds_balance'
  | 'allocation_changed';

function serializeAllocations(allocations: ReceivedPayment['preview']): string | undefined {
  return allocations?.map(({ bill, amount }) => `${bill.id}:${amount}`).join();
}

/** Splits one amount over the farmer's open bills, oldest first. Repeating it changes nothing. */
export function receivePayment(
  context: MemberContext,
  { id: receiptId, farmerId, preview, amount, ...details }: ReceivedPayment,
): Promise<'saved' | ReceivePaymentError> {
  return runWrite(context, async (writer) => {
    const storedPayments = await writer.reader
      .select({ amount: payments.amount })
      .from(payments)
      .where(eq(payments.receiptId, receiptId));
    const storedAmount = sumAmounts(storedPayments.map((payment) => payment.amount));
    if (storedAmount > 0) return storedAmount === amount ? 'saved' : 'payment_not_editable';

    if ((await writer.find('farmer', farmerId)) === null) return 'removed';
    if (amount <= 0) return 'payment_not_positive';

    const allocations = allocatePayment(await listOpenBills(writer.reader, farmerId), amount);
    if (allocations === null) return 'payment_exceeds_balance';
    if (serializeAllocations(allocations) !== serializeAllocations(preview)) {
      return 'allocation_changed';
    }

    for (const allocation of allocations) {
      await writer.save('payment', {
        ...details,
        id: context.services.createId(),
        billId: allocation.bill.id,
        amount: allocation.amount,
        recordedBy: context.memberId,
        receiptId,
      });
    }
    return 'saved';
  });
}
