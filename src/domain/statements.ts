import { compareDates, isDateInRange, type DateRange } from './dates';
import { compareBillsByAge } from './dues';
import { sumAmounts } from './money';
import type { Bill, CalendarDate, MinorUnits, Payment } from './records';

interface Transaction {
  date: CalendarDate;
  bill: Bill;
  /** Null when the transaction is the bill itself. */
  payment: Payment | null;
}

export interface StatementEntry extends Transaction {
  /** The running balance after this entry. */
  balance: MinorUnits;
}

export interface Statement {
  range: DateRange;
  openingBalance: MinorUnits;
  entries: StatementEntry[];
  billedAmount: MinorUnits;
  paidAmount: MinorUnits;
  closingBalance: MinorUnits;
}

function getBalanceChange({ bill, payment }: Transaction): MinorUnits {
  return payment === null ? bill.total : -payment.amount;
}

/** Within one date, bills come before payments. */
function listTransactions(bills: readonly Bill[], payments: readonly Payment[]): Transaction[] {
  const validBills = bills.filter((bill) => bill.status !== 'cancelled');
  const billsById = new Map(validBills.map((bill) => [bill.id, bill]));
  const billTransactions = validBills.map((bill) => ({
    date: bill.issueDate,
    bill,
    payment: null,
  }));
  const paymentTransactions = payments.flatMap((payment) => {
    const bill = billsById.get(payment.billId);
    return bill ? [{ date: payment.paidOn, bill, payment }] : [];
  });
  return [...billTransactions, ...paymentTransactions].sort(
    (first, second) =>
      compareDates(first.date, second.date) ||
      Number(first.payment !== null) - Number(second.payment !== null) ||
      compareBillsByAge(first.bill, second.bill),
  );
}

/** Takes all of a farmer's bills and payments, of any date. Cancelled bills are left out. */
export function createStatement(
  bills: readonly Bill[],
  payments: readonly Payment[],
  range: DateRange,
): Statement {
  const transactions = listTransactions(bills, payments);
  const earlierTransactions = transactions.filter(({ date }) => date < range.startDate);
  const openingBalance = sumAmounts(earlierTransactions.map(getBalanceChange));

  const entries: StatementEntry[] = [];
  let balance = openingBalance;
  for (const transaction of transactions.filter(({ date }) => isDateInRange(date, range))) {
    balance += getBalanceChange(transaction);
    entries.push({ ...transaction, balance });
  }
  return {
    range,
    openingBalance,
    entries,
    billedAmount: sumAmounts(entries.map(({ bill, payment }) => (payment ? 0 : bill.total))),
    paidAmount: sumAmounts(entries.map(({ payment }) => payment?.amount ?? 0)),
    closingBalance: balance,
  };
}
