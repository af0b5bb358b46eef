import {
  buildBill,
  buildConsultancy,
  buildFarmer,
  buildVisit,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { listFarmerRecords } from './recordQueries';

const farmer = buildFarmer();
const farmerId = farmer.id;

test('a page holds the latest visits', async () => {
  const context = await openLocalContext();
  const visits = ['01', '02', '03'].map((day) =>
    buildVisit({
      farmerId,
      memberId: context.memberId,
      scheduledAt: `2027-03-${day}T05:00:00.000Z`,
    }),
  );
  await storeRecords(context, { farmer: [farmer], visit: visits });

  const items = await listFarmerRecords(context, { kind: 'visits', farmerId, limit: 2 });

  expect(items.map((item) => item.id)).toEqual([visits[2]?.id, visits[1]?.id]);
});

test('a consultancy lists only its linked bills', async () => {
  const context = await openLocalContext();
  const consultancyId = buildConsultancy({ farmerId }).id;
  const linkedBill = buildBill({ farmerId, consultancyId });
  await storeRecords(context, { farmer: [farmer], bill: [linkedBill, buildBill({ farmerId })] });

  const args = { kind: 'bills', farmerId, consultancyId, limit: 50 } as const;

  expect(await listFarmerRecords(context, args)).toMatchObject([{ id: linkedBill.id }]);
});

test('bills of one date are ordered by the value of their number', async () => {
  const context = await openLocalContext();
  const bill = ['GV-9', 'GV-10'].map((number) => buildBill({ farmerId, number }));
  await storeRecords(context, { farmer: [farmer], bill });

  expect(await listFarmerRecords(context, { kind: 'bills', farmerId, limit: 50 })).toMatchObject([
    { bill: { number: 'GV-10' } },
    { bill: { number: 'GV-9' } },
  ]);
});
