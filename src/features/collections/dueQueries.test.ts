import { buildBillOfTotal } from '../../../tests/support/billing';
import { buildFarmer, buildPayment } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { listFarmerDues, type DueOrder } from './dueQueries';

async function listDues(order: DueOrder) {
  const context = await openLocalContext();
  const ramesh = buildFarmer({ name: 'Ramesh' });
  const sunita = buildFarmer({ name: 'Sunita', archived: true });
  const balu = buildFarmer({ name: 'Balu' });
  const partialBill = buildBillOfTotal(1000_00, { farmerId: ramesh.id, dueDate: '2027-03-09' });
  await storeRecords(context, {
    farmer: [ramesh, sunita, balu],
    bill: [
      partialBill,
      buildBillOfTotal(2000_00, { farmerId: ramesh.id, dueDate: '2027-03-01' }),
      buildBillOfTotal(400_00, { farmerId: ramesh.id, dueDate: '2027-03-20' }),
      buildBillOfTotal(50_00, { farmerId: ramesh.id, dueDate: '2026-01-01', status: 'cancelled' }),
      buildBillOfTotal(300_00, { farmerId: sunita.id, dueDate: '2027-01-15' }),
      buildBillOfTotal(9000_00, { farmerId: balu.id, dueDate: '2027-03-10' }),
    ],
    payment: [buildPayment({ billId: partialBill.id, amount: 250_50 })],
  });
  return listFarmerDues(context, { today: '2027-03-10', order, limit: 50 });
}

test.each([
  ['amount', ['Ramesh', 'Sunita']],
  ['age', ['Sunita', 'Ramesh']],
] as const)('the overdue farmers by %s are %j', async (order, expectedNames) => {
  expect((await listDues(order)).map(({ farmer }) => farmer.name)).toEqual(expectedNames);
});

test('a farmer’s overdue figures leave out the bills that are not due yet', async () => {
  expect((await listDues('amount'))[0]).toMatchObject({
    overdueBalance: 2749_50,
    overdueCount: 2,
    balance: 3149_50,
    earliestDueDate: '2027-03-01',
  });
});

test('each plot reports the balance of the linked plots that share its reminder', async () => {
  const context = await openLocalContext();
  const first = buildFarmer({ plotName: 'East' });
  const second = buildFarmer({ plotName: 'West', plotGroupId: first.id });
  const leased = buildFarmer({ plotName: 'Leased', plotGroupId: first.id, phone: '9000000001' });
  const namesake = buildFarmer();
  const dueDate = '2027-03-01';
  await storeRecords(context, {
    farmer: [first, second, leased, namesake],
    bill: [
      buildBillOfTotal(4000_00, { farmerId: first.id, dueDate }),
      buildBillOfTotal(3000_00, { farmerId: second.id, dueDate }),
      buildBillOfTotal(500_00, { farmerId: second.id, dueDate: '2027-04-01' }),
      buildBillOfTotal(2000_00, { farmerId: leased.id, dueDate }),
      buildBillOfTotal(1000_00, { farmerId: namesake.id, dueDate }),
    ],
  });

  const dues = await listFarmerDues(context, { today: '2027-03-10', order: 'amount', limit: 50 });

  expect(dues.map((due) => due.otherPlotsBalance)).toEqual([3500_00, 4000_00, 0, 0]);
});
