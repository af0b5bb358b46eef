import type { MemberContext } from '@/database/types';

import { buildFarmer, buildSeasonCycle, getDateFromToday } from '../../../tests/support/builders';
import { storeRecords } from '../../../tests/support/localContext';
import {
  farmerId,
  openVisitContext,
  readVisit,
  storeVisit,
} from '../../../tests/support/visitContext';
import { submitVisitForm } from '../../../tests/support/visits';

describe('cycle', () => {
  const activeCycle = buildSeasonCycle({ farmerId, defoliationDate: getDateFromToday(-30) });
  const closedCycle = buildSeasonCycle({ farmerId, status: 'closed' });

  async function saveAndReadCycleId(context: MemberContext, params: object, changes = {}) {
    const { visitId } = await submitVisitForm(context, params, changes);
    return (await readVisit(context, visitId))?.cycleId;
  }

  async function openContextWithCycles() {
    const context = await openVisitContext();
    await storeRecords(context, { seasonCycle: [closedCycle, activeCycle] });
    return context;
  }

  test('a new visit stores the active cycle', async () => {
    const context = await openContextWithCycles();

    expect(await saveAndReadCycleId(context, { farmerId })).toBe(activeCycle.id);
  });

  test('between seasons a new visit stores the planned cycle', async () => {
    const context = await openVisitContext();
    const plannedCycle = buildSeasonCycle({ farmerId, status: 'planned' });
    await storeRecords(context, { seasonCycle: [closedCycle, plannedCycle] });

    expect(await saveAndReadCycleId(context, { farmerId })).toBe(plannedCycle.id);
  });

  test('a done visit keeps its cycle when edited in a later season', async () => {
    const context = await openContextWithCycles();
    const { id: visitId } = await storeVisit(context, { cycleId: closedCycle.id });

    expect(await saveAndReadCycleId(context, { visitId })).toBe(closedCycle.id);
  });

  test('an old visit without a cycle does not join a later season', async () => {
    const context = await openContextWithCycles();
    const { id: visitId } = await storeVisit(context, { scheduledAt: '2020-01-01T04:00:00.000Z' });

    expect(await saveAndReadCycleId(context, { visitId })).toBeNull();
  });

  test('a visit planned last season joins the season in which it is made', async () => {
    const context = await openContextWithCycles();
    const visit = await storeVisit(context, { cycleId: closedCycle.id, status: 'planned' });

    const params = { visitId: visit.id, startsVisit: true };
    expect(await saveAndReadCycleId(context, params)).toBe(activeCycle.id);
  });

  test('a visit started before day 0 joins the cycle that was added after it was planned', async () => {
    const context = await openVisitContext();
    const visit = await storeVisit(context, { cycleId: null, status: 'planned' });
    const cycle = buildSeasonCycle({ farmerId, defoliationDate: getDateFromToday(5) });
    await storeRecords(context, { seasonCycle: [cycle] });

    const params = { visitId: visit.id, startsVisit: true };
    expect(await saveAndReadCycleId(context, params)).toBe(cycle.id);
  });

  test('a visit moved to another farmer leaves the first farmer’s cycle', async () => {
    const context = await openContextWithCycles();
    const otherFarmer = buildFarmer();
    await storeRecords(context, { farmer: [otherFarmer] });
    const { id: visitId } = await storeVisit(context, { cycleId: activeCycle.id });

    expect(await saveAndReadCycleId(context, { visitId }, { farmerId: otherFarmer.id })).toBeNull();
  });
});
