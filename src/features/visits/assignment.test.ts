import { farmerShares } from '@/database/tables/farmerShares';
import type { MemberContext } from '@/database/types';
import { listQueueItems } from '@/sync/queueItems';

import { buildFarmerShare } from '../../../tests/support/builders';
import { storeRecords } from '../../../tests/support/localContext';
import {
  colleague,
  farmerId,
  openVisitContext,
  storeVisit,
} from '../../../tests/support/visitContext';
import { submitVisitForm } from '../../../tests/support/visits';
import { listAssignees } from './assigneeQueries';

function listShares(context: MemberContext) {
  return context.database.select().from(farmerShares);
}

describe('assignee', () => {
  const assignment = { status: 'planned', memberId: colleague.id } as const;

  test('assigning a colleague who lacks the farmer queues a share', async () => {
    const context = await openVisitContext();

    await submitVisitForm(context, { farmerId }, assignment);

    expect(await listShares(context)).toMatchObject([
      { farmerId, memberId: colleague.id, syncStatus: 'pending' },
    ]);
  });

  test('a member who may not share the farmer cannot assign such a colleague', async () => {
    const context = await openVisitContext('consultant', { createdBy: 'another member' });

    const { result } = await submitVisitForm(context, { farmerId }, assignment);

    expect(result).toBe('share_not_permitted');
    expect(await listQueueItems(context.database)).toEqual([]);
  });

  test('any member can assign a colleague who has the farmer', async () => {
    const context = await openVisitContext('consultant', { createdBy: 'another member' });
    const share = buildFarmerShare({ farmerId, memberId: colleague.id });
    await storeRecords(context, { farmerShare: [share] });

    const { result } = await submitVisitForm(context, { farmerId }, assignment);

    expect(result).toBe('saved');
    expect(await listShares(context)).toHaveLength(1);
  });

  test('an edit that keeps the assignee does not restore a removed share', async () => {
    const context = await openVisitContext();
    const { id: visitId } = await storeVisit(context, assignment);

    await submitVisitForm(context, { visitId }, { observations: 'Bring the pH meter' });

    expect(await listShares(context)).toEqual([]);
  });

  test('only colleagues who have the farmer are offered to a member who may not share', async () => {
    const context = await openVisitContext('consultant', { createdBy: 'another member' });

    const assignees = await listAssignees(context, { farmerId, assigneeId: context.memberId });

    expect(assignees.map(({ id }) => id)).toEqual([context.memberId]);
  });

  test('a deactivated member is not offered', async () => {
    const context = await openVisitContext('admin');
    await storeRecords(context, { member: [{ ...colleague, active: false }] });

    const assignees = await listAssignees(context, { farmerId, assigneeId: context.memberId });

    expect(assignees.map(({ id }) => id)).toEqual([context.memberId]);
  });
});
