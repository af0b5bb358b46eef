import { expect } from 'expect';

import type { LogEntry } from '@/api/generated/types.gen';
import { isEntityName } from '@/database/entities';
import { convertRowToRecord } from '@/database/rows';
import { convertFromApi } from '@/sync/apiFormat';
import { getPhotoKeys } from '@/sync/mediaQueue';

import { getDeletionFact, getPhotoFact, listContentFacts, listFacts, listMarkFacts } from './facts';
import { readOutcome, type Outcome } from './outcome';
import { createSnapshot, type Snapshot, type SnapshotEntry } from './snapshot';
import type { World } from './world';

function listDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) < index);
}

function createRecordSnapshot(entries: SnapshotEntry[]): Snapshot {
  return createSnapshot(
    entries.map(({ entity, record }) => ({ entity, record: convertRowToRecord(entity, record) })),
  );
}

function expectPhoneEqualsServer({ queueItems, localEntries, serverEntries }: Outcome): void {
  expect(queueItems).toEqual([]);
  expect(localEntries.filter(({ record }) => record.syncStatus !== 'synced')).toEqual([]);
  expect(createRecordSnapshot(localEntries)).toEqual(createRecordSnapshot(serverEntries));
}

/** Derives visibility from the admin's view, and not from the server's own filter. */
function expectOnlyVisibleFarmers({ memberId, localEntries }: Outcome, clinic: Snapshot): void {
  const isAdmin = clinic.member.some(({ id, role }) => id === memberId && role === 'admin');
  const shares = clinic.farmerShare.filter((share) => share.memberId === memberId);
  const visibleFarmers = clinic.farmer.filter(
    ({ id, createdBy }) =>
      isAdmin || createdBy === memberId || shares.some(({ farmerId }) => farmerId === id),
  );
  const localFarmers = createSnapshot(localEntries).farmer;
  expect(localFarmers.map(({ id }) => id)).toEqual(visibleFarmers.map(({ id }) => id));
}

function listLoggedFacts({ kind, op, entity, entityId, losingVersion }: LogEntry): string[] {
  if (kind !== 'losing_version' || !isEntityName(entity)) return [];
  if (op === 'delete') return [getDeletionFact(entityId)];
  const record = convertFromApi(entity, { ...losingVersion, id: entityId });
  return listContentFacts({ entity, record });
}

/** Returns the facts that go with a deleted record by design. */
function listCascadedFacts({ ledger, traffic }: World, entry: SnapshotEntry): string[] {
  const { record } = entry;
  const isForced = ledger.forciblyDeletedIds.has(String(record.farmerId ?? record.id));
  const uploadedKeys = getPhotoKeys(record).filter((key) => traffic.uploadedKeys.has(key));
  return [
    ...listMarkFacts(record),
    ...uploadedKeys.map(getPhotoFact),
    ...(isForced ? listContentFacts(entry) : []),
  ];
}

function expectNoWriteLost(world: World, outcomes: Outcome[]): void {
  const { savedFacts, withdrawnFacts, deletedIds } = world.ledger;
  const serverEntries = outcomes.flatMap((outcome) => outcome.serverEntries);
  const storedIds = new Set(serverEntries.map(({ record }) => record.id));
  const deletedEntries = [...savedFacts.values()].filter(({ record }) => !storedIds.has(record.id));
  const accountedFacts = new Set([
    ...serverEntries.flatMap(listFacts),
    ...outcomes.flatMap((outcome) => outcome.logEntries).flatMap(listLoggedFacts),
    ...withdrawnFacts,
    ...deletedEntries.flatMap((entry) => listCascadedFacts(world, entry)),
  ]);
  const undoneDeletions = [...deletedIds].filter((id) => storedIds.has(id)).map(getDeletionFact);
  const facts = [...savedFacts.keys(), ...undoneDeletions];
  expect({ lostFacts: facts.filter((fact) => !accountedFacts.has(fact)) }).toEqual({
    lostFacts: [],
  });
}

function expectEachOpAppliedOnce({ traffic }: World, logEntries: LogEntry[]): void {
  const changedReplays = [...traffic.statusesByOpId].filter(
    ([, statuses]) => new Set(statuses).size > 1,
  );
  expect({ changedReplays }).toEqual({ changedReplays: [] });
  const loggedOps = logEntries.filter(({ kind }) => kind !== 'losing_version');
  expect(listDuplicates(loggedOps.map(({ kind, opId }) => `${kind} ${opId}`))).toEqual([]);
}

/** Each step saves a text of its own, so a repeated text is a duplicated record. */
function expectNoDuplicates(clinic: Snapshot): void {
  const texts = [
    ...clinic.farmer.map((farmer) => farmer.notes),
    ...clinic.seasonCycle.map((cycle) => cycle.label),
    ...clinic.consultancy.map((consultancy) => consultancy.notes),
    ...clinic.visit.map((visit) => visit.observations),
    ...clinic.bill.flatMap((bill) => bill.lines.map((line) => line.description)),
    ...clinic.payment.map((payment) => `${payment.reference} ${payment.billId}`),
  ];
  expect(listDuplicates(texts.filter((text) => text !== ''))).toEqual([]);
  const activeCycles = clinic.seasonCycle.filter((cycle) => cycle.status === 'active');
  expect(listDuplicates(activeCycles.map((cycle) => cycle.farmerId))).toEqual([]);
}

function expectConsistentBills({
  clinic: [clinic],
  bill: bills,
  payment: payments,
}: Snapshot): void {
  const expectedNumbers = bills.map((_bill, index) => `${clinic?.billPrefix}${index + 1}`);
  expect(bills.map((bill) => bill.number).sort()).toEqual(expectedNumbers.sort());
  expect(clinic?.nextBillNo).toBe(bills.length + 1);
  for (const bill of bills) {
    const billPayments = payments.filter((payment) => payment.billId === bill.id);
    expect(bill.paidAmount).toBe(billPayments.reduce((sum, { amount }) => sum + amount, 0));
    expect(bill.paidAmount).toBeLessThanOrEqual(bill.status === 'cancelled' ? 0 : bill.total);
  }
}

async function expectReadablePhotos({ phones: [admin] }: World, clinic: Snapshot): Promise<void> {
  for (const key of clinic.visit.flatMap((visit) => visit.photoKeys)) {
    const reply = await admin.app.api.get(`/media/${key}`, { responseType: 'arraybuffer' });
    expect(reply.headers['content-type']).toBe('image/jpeg');
  }
}

/** Call after restoreNetwork. */
export async function expectInvariants(world: World): Promise<void> {
  const [adminPhone, ...otherPhones] = world.phones;
  const adminOutcome = await readOutcome(adminPhone);
  const outcomes = [adminOutcome, ...(await Promise.all(otherPhones.map(readOutcome)))];
  const clinic = createSnapshot(adminOutcome.serverEntries);
  for (const { kind } of adminOutcome.logEntries) world.traffic.events.add(`logged: ${kind}`);

  expect(world.traffic.serverErrors).toEqual([]);
  expectEachOpAppliedOnce(world, adminOutcome.logEntries);
  expectNoDuplicates(clinic);
  expectConsistentBills(clinic);
  for (const outcome of outcomes) {
    expectPhoneEqualsServer(outcome);
    expectOnlyVisibleFarmers(outcome, clinic);
  }
  expectNoWriteLost(world, outcomes);
  await expectReadablePhotos(world, clinic);
}
