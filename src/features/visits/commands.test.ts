import { findRecord } from '@/database/rows';
import { farmerShares } from '@/database/tables/farmerShares';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import type { Farmer, MemberRole, Visit } from '@/domain/records';
import { addDraftPhoto, readDraft, saveDraft } from '@/sync/drafts';
import { listQueueItems } from '@/sync/queueItems';

import {
  buildConsultancy,
  buildFarmer,
  buildFarmerShare,
  buildMember,
  buildPrescriptionLine,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../../../tests/support/builders';
import { openLocalContext, storeRecords } from '../../../tests/support/localContext';
import { loadVisitFormValues, submitVisitForm } from '../../../tests/support/visits';
import { listAssignees } from './assigneeQueries';
import { cancelVisit, deleteVisit, markVisitDone, saveVisit } from './commands';
import { visitSchema, type VisitFormValues } from './visitSchema';

const farmerId = buildFarmer().id;
const colleague = buildMember({ name: 'Imran Shaikh' });

async function openContext(role: MemberRole = 'consultant', farmerFields: Partial<Farmer> = {}) {
  const context = await openLocalContext(role);
  const farmer = buildFarmer({ id: farmerId, createdBy: context.memberId, ...farmerFields });
  await storeRecords(context, { farmer: [farmer], member: [colleague] });
  return context;
}

async function storeVisit(context: MemberContext, fields: Partial<Visit> = {}) {
  const visit = buildVisit({ farmerId, memberId: context.memberId, ...fields });
  await storeRecords(context, { visit: [visit] });
  return visit;
}

function readVisit(context: MemberContext, visitId: string) {
  return findRecord(context.database, 'visit', visitId);
}

function listShares(context: MemberContext) {
  return context.database.select().from(farmerShares);
}

describe('saving', () => {
  test('a new visit is stored as pending', async () => {
    const context = await openContext();

    const { visitId } = await submitVisitForm(context, { farmerId }, { observations: ' Thrips ' });

    expect(await readVisit(context, visitId)).toMatchObject({
      farmerId,
      memberId: context.memberId,
      status: 'done',
      observations: 'Thrips',
      syncStatus: 'pending',
    });
  });

  test('the same values saved twice give one visit', async () => {
    const context = await openContext();
    const input = visitSchema.parse(await loadVisitFormValues(context, { farmerId }));

    await Promise.all([saveVisit(context, input), saveVisit(context, input)]);

    expect(await context.database.$count(visits)).toBe(1);
  });

  test('the draft is deleted with the save', async () => {
    const context = await openContext();
    const values = await loadVisitFormValues(context, { farmerId });
    await saveDraft(context, 'draft', values);

    await saveVisit({ ...context, draftKey: 'draft' }, visitSchema.parse(values));

    expect(await readDraft(context.database, 'draft')).toBeNull();
  });

  test('an edit does not bring back a deleted visit', async () => {
    const context = await openContext();
    const { id: visitId } = await storeVisit(context);
    const input = visitSchema.parse(await loadVisitFormValues(context, { visitId }));
    await deleteVisit(context, { visitId });

    expect(await saveVisit(context, input)).toBe('removed');
    expect(await readVisit(context, visitId)).toBeNull();
  });

  test('a visit for a removed farmer is refused', async () => {
    const { result } = await submitVisitForm(await openContext(), { farmerId: 'removed' });

    expect(result).toBe('farmer_removed');
  });

  test('the consultancy must belong to the same farmer', async () => {
    const context = await openContext();
    const consultancy = buildConsultancy({ farmerId: 'other' });
    await storeRecords(context, { consultancy: [consultancy] });

    const changes = { consultancyId: consultancy.id };
    const { result } = await submitVisitForm(context, { farmerId }, changes);

    expect(result).toBe('consultancy_mismatch');
  });
});

describe('cycle', () => {
  const activeCycle = buildSeasonCycle({ farmerId, defoliationDate: getDateFromToday(-30) });
  const closedCycle = buildSeasonCycle({ farmerId, status: 'closed' });

  async function saveAndReadCycleId(context: MemberContext, params: object, changes = {}) {
    const { visitId } = await submitVisitForm(context, params, changes);
    return (await readVisit(context, visitId))?.cycleId;
  }

  async function openContextWithCycles() {
    const context = await openContext();
    await storeRecords(context, { seasonCycle: [closedCycle, activeCycle] });
    return context;
  }

  test('a new visit stores the active cycle', async () => {
    const context = await openContextWithCycles();

    expect(await saveAndReadCycleId(context, { farmerId })).toBe(activeCycle.id);
  });

  test('between seasons a new visit stores the planned cycle', async () => {
    const context = await openContext();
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
    const context = await openContext();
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

describe('assignee', () => {
  const assignment = { status: 'planned', memberId: colleague.id } as const;

  test('assigning a colleague who lacks the farmer queues a share', async () => {
    const context = await openContext();

    await submitVisitForm(context, { farmerId }, assignment);

    expect(await listShares(context)).toMatchObject([
      { farmerId, memberId: colleague.id, syncStatus: 'pending' },
    ]);
  });

  test('a member who may not share the farmer cannot assign such a colleague', async () => {
    const context = await openContext('consultant', { createdBy: 'another member' });

    const { result } = await submitVisitForm(context, { farmerId }, assignment);

    expect(result).toBe('share_not_permitted');
    expect(await listQueueItems(context.database)).toEqual([]);
  });

  test('any member can assign a colleague who has the farmer', async () => {
    const context = await openContext('consultant', { createdBy: 'another member' });
    const share = buildFarmerShare({ farmerId, memberId: colleague.id });
    await storeRecords(context, { farmerShare: [share] });

    const { result } = await submitVisitForm(context, { farmerId }, assignment);

    expect(result).toBe('saved');
    expect(await listShares(context)).toHaveLength(1);
  });

  test('an edit that keeps the assignee does not restore a removed share', async () => {
    const context = await openContext();
    const { id: visitId } = await storeVisit(context, assignment);

    await submitVisitForm(context, { visitId }, { observations: 'Bring the pH meter' });

    expect(await listShares(context)).toEqual([]);
  });

  test('only colleagues who have the farmer are offered to a member who may not share', async () => {
    const context = await openContext('consultant', { createdBy: 'another member' });

    const assignees = await listAssignees(context, { farmerId, assigneeId: context.memberId });

    expect(assignees.map(({ id }) => id)).toEqual([context.memberId]);
  });

  test('a deactivated member is not offered', async () => {
    const context = await openContext('admin');
    await storeRecords(context, { member: [{ ...colleague, active: false }] });

    const assignees = await listAssignees(context, { farmerId, assigneeId: context.memberId });

    expect(assignees.map(({ id }) => id)).toEqual([context.memberId]);
  });
});

describe('photos', () => {
  test('an edit keeps a photo that another phone added while the form was open', async () => {
    const context = await openContext();
    const visit = await storeVisit(context, { photoKeys: ['removed', 'kept'] });
    const values = await loadVisitFormValues(context, { visitId: visit.id });
    await storeRecords(context, { visit: [{ ...visit, photoKeys: ['removed', 'kept', 'other'] }] });

    const photos = { addedKeys: [], removedKeys: ['removed'] };
    await saveVisit(context, visitSchema.parse({ ...values, photos }));

    expect((await readVisit(context, visit.id))?.photoKeys).toEqual(['kept', 'other']);
  });

  test.each([
    [29, 'saved'],
    [30, 'too_many_photos'],
  ])('adding a photo to a visit that has %i gives "%s"', async (length, expectedResult) => {
    const context = await openContext();
    const photoKeys = Array.from({ length }, (_, index) => `photo-${index}`);
    const { id: visitId } = await storeVisit(context, { photoKeys });
    const key = await addDraftPhoto(context, 'draft', context.device.imagePicker.createImage());

    const photos = { addedKeys: [key], removedKeys: [] };
    const { result } = await submitVisitForm(context, { visitId }, { photos });

    expect(result).toBe(expectedResult);
  });
});

describe('revisedAt', () => {
  const pdfGeneratedAt = '2020-01-01T04:00:00.000Z';
  const line = buildPrescriptionLine({ variantId: 'variant' });

  async function editVisit(fields: Partial<Visit>, changes: Partial<VisitFormValues>) {
    const context = await openContext();
    const { id: visitId } = await storeVisit(context, { lines: [line], ...fields });
    await submitVisitForm(context, { visitId }, changes);
    return (await readVisit(context, visitId))?.revisedAt;
  }

  test.each<[string, Partial<VisitFormValues>]>([
    ['a dose', { schedule: { lines: [{ ...line, dose: '3' }], instructions: [] } }],
    ['the observations', { observations: 'Mites' }],
    ['the date', { scheduledAt: '2020-02-01T04:00:00.000Z' }],
    ['the area', { purchase: { treatedAreaAcres: '2', treatedTreeCount: null, waterVolumes: [] } }],
  ])('is set when %s changes after the PDF was shared', async (_field, changes) => {
    expect(await editVisit({ pdfGeneratedAt }, changes)).toEqual(expect.any(String));
  });

  test('stays empty before the PDF is shared', async () => {
    expect(await editVisit({}, { observations: 'Mites' })).toBeNull();
  });

  test('stays empty when only unprinted content changes', async () => {
    const revisedAt = await editVisit(
      { pdfGeneratedAt, status: 'planned', photoKeys: ['photo'] },
      { status: 'done', photos: { addedKeys: [], removedKeys: ['photo'] } },
    );

    expect(revisedAt).toBeNull();
  });

  test('keeps its value through a save that changes nothing', async () => {
    const revisedAt = '2020-01-02T04:00:00.000Z';

    expect(await editVisit({ pdfGeneratedAt, revisedAt }, {})).toBe(revisedAt);
  });
});

describe('status', () => {
  test('marking a missed visit done keeps its time', async () => {
    const context = await openContext();
    const scheduledAt = '2020-01-01T04:00:00.000Z';
    const { id: visitId } = await storeVisit(context, { status: 'planned', scheduledAt });

    await markVisitDone(context, { visitId });

    expect(await readVisit(context, visitId)).toMatchObject({ status: 'done', scheduledAt });
  });

  test('marking a future visit done moves it to now', async () => {
    const context = await openContext();
    context.device.clock.freeze();
    const scheduledAt = '2999-01-01T04:00:00.000Z';
    const { id: visitId } = await storeVisit(context, { status: 'planned', scheduledAt });

    await markVisitDone(context, { visitId });

    const now = context.device.clock.getNow().toISOString();
    expect((await readVisit(context, visitId))?.scheduledAt).toBe(now);
  });

  test('a cancelled visit keeps its content', async () => {
    const context = await openContext();
    const content = { observations: 'Thrips', photoKeys: ['photo'] };
    const { id: visitId } = await storeVisit(context, content);

    await cancelVisit(context, { visitId });

    expect(await readVisit(context, visitId)).toMatchObject({ status: 'cancelled', ...content });
  });
});
