import { eq, or } from 'drizzle-orm';

import { isAnyOf } from '@/database/conditions';
import { findRecord } from '@/database/rows';
import { bills } from '@/database/tables/bills';
import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import { getOutstandingBalance } from '@/domain/bills';
import type { DateRange } from '@/domain/dates';
import { compareBillsByAge } from '@/domain/dues';
import { sumAmounts } from '@/domain/money';
import type { Farmer, MinorUnits } from '@/domain/records';
import { createStatement, type Statement } from '@/domain/statements';
import type { PaymentRow } from '@/features/bills/detailQueries';
import { listOpenBills, type BillRow } from '@/features/bills/queries';

export interface FarmerAccount {
  farmer: Farmer;
  /** Oldest first. */
  openBills: BillRow[];
}

export async function getFarmerAccount(
  { database }: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<FarmerAccount | null> {
  const farmer = await findRecord(database, 'farmer', farmerId);
  return farmer && { farmer, openBills: await listOpenBills(database, farmerId) };
}

export interface Receipt {
  farmer: Farmer;
  /** The payments that count, oldest bill first. */
  items: { payment: PaymentRow; bill: BillRow }[];
  receivedAmount: MinorUnits;
  /** The part of the received money that the server refused, which `items` omits. */
  rejectedAmount: MinorUnits;
  receivedByName: string;
  outstandingBalance: MinorUnits;
  isProvisional: boolean;
}

/** `receiptId` is the payments' shared receiptId, or the id of a payment that has none. */
export async function getReceipt(
  context: MemberContext,
  { receiptId }: { receiptId: string },
): Promise<Receipt | null> {
  const rows = await context.database
    .select({ payment: payments, bill: bills })
    .from(payments)
    .innerJoin(bills, eq(bills.id, payments.billId))
    .where(or(eq(payments.receiptId, receiptId), eq(payments.id, receiptId)));
  const [firstRow] = rows.sort((first, second) => compareBillsByAge(first.bill, second.bill));
  const account = firstRow && (await getFarmerAccount(context, firstRow.bill));
  if (!account) return null;

  const member = await findRecord(context.database, 'member', firstRow.payment.recordedBy);
  const items = rows.filter(({ payment }) => !payment.isRejected);
  const rejectedItems = rows.filter(({ payment }) => payment.isRejected);
  return {
    farmer: account.farmer,
    items,
    receivedAmount: sumAmounts(items.map(({ payment }) => payment.amount)),
    rejectedAmount: sumAmounts(rejectedItems.map(({ payment }) => payment.amount)),
    receivedByName: member?.name ?? '',
    outstandingBalance: getOutstandingBalance(account.openBills),
    isProvisional: rows.some(({ payment }) => payment.syncStatus !== 'synced'),
  };
}

export interface FarmerStatement {
  farmer: Farmer;
  statement: Statement;
  isProvisional: boolean;
}

export interface StatementArgs {
  farmerId: string;
  range: DateRange;
}

export async function getFarmerStatement(
  { database }: MemberContext,
  { farmerId, range }: StatementArgs,
): Promise<FarmerStatement | null> {
  const farmer = await findRecord(database, 'farmer', farmerId);
  if (farmer === null) return null;
  const billRows = await database.select().from(bills).where(eq(bills.farmerId, farmerId));
  const billIds = billRows.map((bill) => bill.id);
  const paymentRows = await database
    .select()
    .from(payments)
    .where(isAnyOf(payments.billId, billIds))
    .orderBy(payments.updatedAt, payments.id);
  const countedPayments = paymentRows.filter((payment) => !payment.isRejected);
  return {
    farmer,
    statement: createStatement(billRows, countedPayments, range),
    isProvisional: [...billRows, ...paymentRows].some((row) => row.syncStatus !== 'synced'),
  };
}
