import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Bill, EntityName, Farmer, Payment, Visit } from '@/domain/records';
import { addDraftPhoto } from '@/sync/drafts';
import { listQueueItems, type QueueItem } from '@/sync/queueItems';
import { runWrite, type RecordInput, type WritableEntity } from '@/sync/writer';

import { buildBill, buildFarmer, buildPayment, buildVisit } from '../support/builders';
import { createTestClinic, type TestClinic } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { seedRecords } from '../support/seed';

export interface SentOp {
  id: string;
  entity: EntityName;
  entityId: string;
}

/** Returns a consultant's synced phone that holds one farmer of theirs. */
export async function openPhoneWithFarmer(): Promise<{
  clinic: TestClinic;
  phone: TestPhone;
  farmer: Farmer;
}> {
  const clinic = await createTestClinic();
  const farmer = buildFarmer();
  await seedRecords(clinic.consultant, { farmer: [farmer] });
  return { clinic, phone: await openTestPhone(clinic.consultant), farmer };
}

export function saveRecord<E extends WritableEntity>(
  context: MemberContext,
  entity: E,
  record: RecordInput<E>,
): Promise<void> {
  return runWrite(context, (writer) => writer.save(entity, record));
}

export function updateRecord<E extends WritableEntity>(
  context: MemberContext,
  entity: E,
  id: string,
  changes: Partial<RecordInput<E>>,
): Promise<void> {
  return runWrite(context, (writer) => writer.update(entity, id, changes));
}

export async function readVillage(context: MemberContext, id: string): Promise<string | undefined> {
  return (await findRecord(context.database, 'farmer', id))?.village;
}

export async function addPhoto(phone: TestPhone, visitId: string): Promise<string> {
  const photoKey = await addDraftPhoto(phone, 'visit', phone.device.imagePicker.createImage());
  await runWrite(phone, (writer) => writer.addPhotos(visitId, [photoKey]));
  return photoKey;
}

export async function saveVisitWithPhoto(
  phone: TestPhone,
  farmerId: string,
): Promise<{ visit: Visit; photoKey: string }> {
  const visit = buildVisit({ farmerId, memberId: phone.memberId });
  await saveRecord(phone, 'visit', visit);
  return { visit, photoKey: await addPhoto(phone, visit.id) };
}

export async function readFirstQueueItem(context: MemberContext): Promise<QueueItem> {
  const [item] = await listQueueItems(context.database);
  if (item === undefined) throw new Error('The queue is empty.');
  return item;
}

/** Returns the ops of each POST /sync/ops that the phone has made. */
export function getSentBatches(phone: TestPhone): SentOp[][] {
  const requests = phone.device.network.getRequests('/sync/ops');
  return requests.map((request) => (request.body as { ops: SentOp[] }).ops);
}

/** Starts the engine on a frozen clock, without live events, and waits for its first sync. */
export async function startEngine(phone: TestPhone): Promise<void> {
  phone.device.clock.freeze();
  phone.device.network.setSocketsEnabled(false);
  phone.engine.start();
  await phone.engine.waitUntilIdle();
}

export async function advanceClock(phone: TestPhone, durationMs: number): Promise<void> {
  await phone.engine.waitUntilIdle();
  await phone.device.clock.advance(durationMs);
  await phone.engine.waitUntilIdle();
}

/** The bill's total is 1,000. The admin's 800 arrives before the consultant's 700. */
export async function rejectSecondPayment(): Promise<{
  clinic: TestClinic;
  phone: TestPhone;
  bill: Bill;
  firstPayment: Payment;
  payment: Payment;
}> {
  const { clinic, phone, farmer } = await openPhoneWithFarmer();
  const bill = buildBill({ farmerId: farmer.id });
  await seedRecords(clinic.consultant, { bill: [bill] });
  await phone.sync();
  const firstPayment = buildPayment({ billId: bill.id, amount: 800_00 });
  const payment = buildPayment({ billId: bill.id, amount: 700_00 });
  await saveRecord(phone, 'payment', payment);
  await seedRecords(clinic.admin, { payment: [firstPayment] });
  await phone.sync();
  return { clinic, phone, bill, firstPayment, payment };
}
