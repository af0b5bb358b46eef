import { farmerShares } from '@/database/tables/farmerShares';
import type { MemberRole } from '@/domain/records';

import { buildFarmer, buildFarmerShare, buildMember } from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { setFarmerShared } from './sharing';

const farmer = buildFarmer();
const colleague = buildMember();
const pair = { farmerId: farmer.id, memberId: colleague.id };

async function openContext(role: MemberRole) {
  const context = await openLocalContext(role);
  await storeRecords(context, { farmer: [farmer], member: [colleague] });
  return context;
}

test('sharing twice creates one share', async () => {
  const context = await openContext('admin');

  await setFarmerShared(context, { ...pair, isShared: true });
  await setFarmerShared(context, { ...pair, isShared: true });

  expect(await context.database.select().from(farmerShares)).toMatchObject([pair]);
});

test('unsharing removes every share of the pair', async () => {
  const context = await openContext('admin');
  await storeRecords(context, { farmerShare: [buildFarmerShare(pair), buildFarmerShare(pair)] });

  await setFarmerShared(context, { ...pair, isShared: false });

  expect(await context.database.$count(farmerShares)).toBe(0);
});

test.each([true, false])(
  'a consultant who did not create the farmer cannot set isShared to %s',
  async (isShared) => {
    const context = await openContext('consultant');

    await expect(setFarmerShared(context, { ...pair, isShared })).rejects.toThrow('may not manage');
  },
);
