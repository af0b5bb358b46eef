import { buildBillOfTotal } from '../../../tests/support/billing';
import { buildFarmer, buildPayment } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { countBillsByFilter, getOutstandingSummary, listBills, type BillFilter } from './queries';

const today = '2027-03-10';
const ramesh = buildFarmer({ name: 'Ramesh Patil' });
const sunita = buildFarmer({ name: 'Sunita More', archived: true });

function buildNumberedBill(number: string, dueDate: string, fields = {}) {
  const dates = { issueDate: '2027-03-01', dueDate };
  const draftNumber = 'DRAFT-AAAA';
  return buildBillOfTotal(1000_00, {
    farmerId: ramesh.id,
    number,
    draftNumber,
    ...dates,
    ...fields,
  });
}

async function openContext() {
  const context = await openLocalContext();
  const paid = buildNumberedBill('B-7', '2027-03-01');
  const partial = buildNumberedBill('B-8', '2027-03-09');
  await storeRecords(context, {
    farmer: [ramesh, sunita],
    bill: [
      paid,
      partial,
      buildNumberedBill('B-9', today, { draftNumber: 'DRAFT-7F3C' }),
      buildNumberedBill('B-10', '2027-03-02', { farmerId: sunita.id }),
      buildNumberedBill('B-11', '2027-03-02', { status: 'cancelled' }),
      buildNumberedBill('B-12', '2027-03-02', { farmerId: 'a farmer who is no longer shared' }),
    ],
    payment: [
      buildPayment({ billId: paid.id, amount: 1000_00 }),
      buildPayment({ billId: partial.id, amount: 300_50 }),
    ],
  });
  return context;
}

async function listNumbers(filter: BillFilter, searchText = '') {
  const items = await listBills(await openContext(), { filter, searchText, today, limit: 50 });
  return items.map(({ bill }) => bill.number);
}

test.each([
  ['all', ['B-11', 'B-10', 'B-9', 'B-8', 'B-7']],
  ['paid', ['B-7']],
  ['unpaid', ['B-10', 'B-9']],
  ['overdue', ['B-10', 'B-8']],
  ['partial', ['B-8']],
] as const)('the filter %s lists %j', async (filter, expectedNumbers) => {
  expect(await listNumbers(filter)).toEqual(expectedNumbers);
});

test.each([
  [' b-8 ', ['B-8']],
  ['draft-7f3c', ['B-9']],
  ['sunita', ['B-10']],
  ['B-_', []],
])('the search "%s" finds %j', async (searchText, expectedNumbers) => {
  expect(await listNumbers('all', searchText)).toEqual(expectedNumbers);
});

test('a page of overdue bills holds the latest ones whose farmer is present', async () => {
  const context = await openLocalContext();
  const buildOverdueBill = (number: string, issueDate: string, fields = {}) =>
    buildNumberedBill(number, '2027-03-09', { issueDate, ...fields });
  await storeRecords(context, {
    farmer: [ramesh],
    bill: [
      buildOverdueBill('B-1', '2027-03-01'),
      buildOverdueBill('B-2', '2027-03-02'),
      buildOverdueBill('B-3', '2027-03-02'),
      buildOverdueBill('B-4', '2027-03-03'),
      buildOverdueBill('B-5', '2027-03-04', { farmerId: 'a farmer who is no longer shared' }),
    ],
  });

  const items = await listBills(context, { filter: 'overdue', searchText: '', today, limit: 2 });

  expect(items.map(({ bill }) => bill.number)).toEqual(['B-4', 'B-3']);
});

test('the counts follow the search', async () => {
  const counts = await countBillsByFilter(await openContext(), { searchText: 'ramesh', today });
  expect(counts).toEqual({ all: 4, paid: 1, unpaid: 1, overdue: 1, partial: 1 });
});

test.each([
  ['is blank', '', 5],
  ['matches numbers', 'B-1', 2],
  ['matches both the numbers and the farmer', 'r', 5],
  ["has no term for a farmer's name", '+91', 0],
])('All counts the listed bills when the search %s', async (_case, searchText, expectedCount) => {
  const counts = await countBillsByFilter(await openContext(), { searchText, today });

  expect(counts.all).toBe(expectedCount);
  expect(await listNumbers('all', searchText)).toHaveLength(expectedCount);
});

test('the outstanding balance counts an archived farmer and no cancelled bill', async () => {
  expect(await getOutstandingSummary(await openContext(), { today })).toEqual({
    balance: 2699_50,
    overdueBalance: 1699_50,
    overdueCount: 2,
  });
});

test('the outstanding balance can be limited to one farmer', async () => {
  const summary = await getOutstandingSummary(await openContext(), { today, farmerId: ramesh.id });
  expect(summary).toEqual({ balance: 1699_50, overdueBalance: 699_50, overdueCount: 1 });
});
