/** An admin and a consultant work before and after a backup, and recover from its restore. */
import { listRecords } from '@/database/rows';
import type { Bill, Farmer, MinorUnits, Payment } from '@/domain/records';
import { cancelBill, recordPayment, saveBill } from '@/features/bills/commands';
import { setClinicLogo } from '@/features/clinic/commands';
import { resendAll } from '@/sync/queueActions';
import { listQueueItems } from '@/sync/queueItems';

import type { TestAccount } from '../../dev/scripts/testServerControls';
import { readSampleImage } from '../../dev/stand-ins/pickers';
import { buildBillInput, buildPaymentInput } from '../support/billing';
import { buildFarmer } from '../support/builders';
import { buildClinicAccounts } from '../support/clinic';
import { openTestPhone, type TestPhone } from '../support/phone';
import { createAccountClient, fetchServerRecords } from '../support/seed';
import { addPhoto, saveRecord, saveVisitWithPhoto, updateRecord } from '../sync/steps';
import type { Deployment } from './deployment';

/** The number after B-4, the highest that a phone holds at the restore. */
const NEXT_BILL_NO = 5;

interface ServerState {
  farmers: Farmer[];
  bills: Bill[];
  payments: Payment[];
  /** The HTTP status of each photo and of the logo, by path. */
  mediaStatuses: Record<string, number>;
}

/** Each list of queues or of phones' bills has the admin's first, then the consultant's. */
export interface RestoreOutcome {
  consultantId: string;
  /** In the order in which the bills were made. */
  billIds: string[];
  stateAtBackup: ServerState;
  stateBeforeLoss: ServerState;
  restoredState: ServerState;
  queuesAfterRestore: string[][];
  finalState: ServerState;
  finalQueues: string[][];
  finalPhoneBills: Bill[][];
}

async function createBill(phone: TestPhone, farmerId: string): Promise<string> {
  const input = buildBillInput({ farmerId });
  expect(await saveBill(phone, input)).toBe('saved');
  return input.id;
}

async function payBill(phone: TestPhone, billId: string, amount: MinorUnits): Promise<void> {
  expect(await recordPayment(phone, { ...buildPaymentInput(amount), billId })).toBe('saved');
}

async function replaceLogo(phone: TestPhone): Promise<void> {
  const uri = phone.device.files.writeTemporaryFile('logo.png', readSampleImage('logo.png'));
  await setClinicLogo(phone, { uri, name: 'logo.png', mimeType: 'image/png' });
}

/** The second round brings each phone what the other sent in the first. */
async function syncPhones(phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

async function workBeforeBackup(admin: TestPhone, consultant: TestPhone) {
  const farmer = buildFarmer({ name: 'Backed up', createdBy: consultant.memberId });
  await saveRecord(consultant, 'farmer', farmer);
  const { visit } = await saveVisitWithPhoto(consultant, farmer.id);
  const billId = await createBill(consultant, farmer.id);
  await payBill(consultant, billId, 100_00);
  await replaceLogo(admin);
  await syncPhones([consultant, admin]);
  return { farmerId: farmer.id, visitId: visit.id, billId };
}

async function workAfterBackup(
  admin: TestPhone,
  consultant: TestPhone,
  backedUp: Awaited<ReturnType<typeof workBeforeBackup>>,
) {
  await updateRecord(consultant, 'farmer', backedUp.farmerId, { village: 'Edited' });
  await payBill(consultant, backedUp.billId, 200_00);
  await addPhoto(consultant, backedUp.visitId);

  const farmer = buildFarmer({ name: 'Lost', village: 'New', createdBy: consultant.memberId });
  await saveRecord(consultant, 'farmer', farmer);
  await saveVisitWithPhoto(consultant, farmer.id);
  const paidBillId = await createBill(consultant, farmer.id);
  await payBill(consultant, paidBillId, 1000_00);
  await syncPhones([consultant, admin]);

  const cancelledBillId = await createBill(admin, farmer.id);
  const unpaidBillId = await createBill(admin, backedUp.farmerId);
  await cancelBill(admin, { billId: cancelledBillId });
  await replaceLogo(admin);
  await syncPhones([admin, consultant]);
  return [paidBillId, cancelledBillId, unpaidBillId];
}

/** Returns "<state> <entity or transfer kind>" for each item of Sync status, sorted. */
async function describeQueue(phone: TestPhone): Promise<string[]> {
  const items = await listQueueItems(phone.database);
  return items
    .map((item) => `${item.state} ${item.type === 'record' ? item.entity : item.kind}`)
    .sort();
}

async function readServerState(account: TestAccount): Promise<ServerState> {
  const [clinic] = await fetchServerRecords(account, 'clinic');
  const visits = await fetchServerRecords(account, 'visit');
  const mediaPaths = visits.flatMap((visit) => visit.photoKeys.map((key) => `/media/${key}`));
  const mediaStatuses: Record<string, number> = {};
  for (const path of [...mediaPaths, clinic?.logoUrl ?? '']) {
    const response = await createAccountClient(account).get(path, { validateStatus: null });
    mediaStatuses[path] = response.status;
  }
  return {
    farmers: await fetchServerRecords(account, 'farmer'),
    bills: await fetchServerRecords(account, 'bill'),
    payments: await fetchServerRecords(account, 'payment'),
    mediaStatuses,
  };
}

export async function runRestoreScenario(deployment: Deployment): Promise<RestoreOutcome> {
  const server = await deployment.install();
  const accounts = await server.createClinic({ name: 'Clinic', members: buildClinicAccounts() });
  const [adminAccount, consultantAccount] = accounts as [TestAccount, TestAccount];
  const admin = await openTestPhone(adminAccount);
  const consultant = await openTestPhone(consultantAccount);
  const phones = [admin, consultant];

  const backedUp = await workBeforeBackup(admin, consultant);
  await deployment.backUp();
  const stateAtBackup = await readServerState(adminAccount);
  const lostBillIds = await workAfterBackup(admin, consultant, backedUp);
  const stateBeforeLoss = await readServerState(adminAccount);

  const { apiUrl } = await deployment.restore(admin.clinicId, NEXT_BILL_NO);
  const restoredAccount = { ...adminAccount, apiUrl };
  const restoredState = await readServerState(restoredAccount);
  for (const { device } of phones) {
    device.network.addFault('/', (config, send) => send({ ...config, baseURL: apiUrl }));
  }

  // This bill reaches the restored server before any lost one does.
  const newBillId = await createBill(consultant, backedUp.farmerId);
  await syncPhones(phones);
  const queuesAfterRestore = await Promise.all(phones.map(describeQueue));

  // Both phones resend the same records before either sees the other's.
  for (const phone of phones) await resendAll(phone);
  await syncPhones(phones);

  const billIds = [backedUp.billId, ...lostBillIds, newBillId];
  return {
    consultantId: consultant.memberId,
    billIds,
    stateAtBackup,
    stateBeforeLoss,
    restoredState,
    queuesAfterRestore,
    finalState: await readServerState(restoredAccount),
    finalQueues: await Promise.all(phones.map(describeQueue)),
    finalPhoneBills: await Promise.all(
      phones.map((phone) => listRecords(phone.database, 'bill', billIds)),
    ),
  };
}
