/** `npm run fixture:upgrade` writes the fixture of the version in app.json. */
import type { OpRequest, PushRequest } from '@/api/generated/types.gen';
import { cancelBill, recordPayment, saveBill } from '@/features/bills/commands';
import { deleteVisit } from '@/features/visits/commands';
import { getDraftKey, type FormDraft } from '@/forms/formDrafts';
import type { SqlConnection } from '@/services/types';
import { addDraftPhoto, saveDraft } from '@/sync/drafts';
import { readSyncValue } from '@/sync/syncValues';
import { runWrite, type WritableEntity } from '@/sync/writer';

import appConfig from '../../app.json';
import { buildBillInput, buildPaymentInput } from '../support/billing';
import * as builders from '../support/builders';
import { buildCatalog } from '../support/catalog';
import { runCleanups } from '../support/cleanup';
import { createTestClinic } from '../support/clinic';
import { startToolServer } from '../support/jest/toolServer';
import { openTestPhone, type TestPhone } from '../support/phone';
import { flattenRecords } from '../support/recordSet';
import { loadVisitFormValues, submitVisitForm } from '../support/visits';
import { addPhoto, saveRecord, updateRecord } from '../sync/steps';
import { writeFixture, type Fixture } from './fixtureFiles';

/** Creates a record of each entity that a phone creates. */
async function createRecords(phone: TestPhone, colleagueId: string) {
  const { clinicId, memberId } = phone;
  const catalog = buildCatalog();
  const farmer = builders.buildFarmer({ clinicId, createdBy: memberId, name: 'किरण शिंदे' });
  const farmerId = farmer.id;
  const cycle = builders.buildSeasonCycle({ farmerId });
  const records = flattenRecords({
    ...catalog,
    scheduleTemplate: [builders.buildScheduleTemplate()],
    farmer: [farmer],
    farmerShare: [builders.buildFarmerShare({ farmerId, memberId: colleagueId })],
    seasonCycle: [cycle],
    consultancy: [builders.buildConsultancy({ farmerId, cycleId: cycle.id, createdBy: memberId })],
  });
  for (const { entity, record } of records) {
    await saveRecord(phone, entity as WritableEntity, record as never);
  }

  const lines = [builders.buildPrescriptionLine({ variantId: catalog.variant[0].id })];
  const schedule = { lines, instructions: [] };
  const { visitId } = await submitVisitForm(phone, { farmerId }, { schedule });
  const bill = buildBillInput({ farmerId });
  await saveBill(phone, bill);
  return { farmerId, visitId, billId: bill.id };
}

async function saveVisitDraft(phone: TestPhone, farmerId: string): Promise<void> {
  const params = { farmerId };
  const draftKey = getDraftKey('VisitForm', params);
  const photoKey = await addDraftPhoto(phone, draftKey, phone.device.imagePicker.createImage());
  const values = {
    ...(await loadVisitFormValues(phone, params)),
    observations: 'Thrips on the new flush',
    photos: { addedKeys: [photoKey], removedKeys: [] },
  };
  await saveDraft(phone, draftKey, { routeName: 'VisitForm', params, values } satisfies FormDraft);
}

/** Queues creates, edits, a delete, each one-field payload and a photo. */
async function workOffline(
  phone: TestPhone,
  colleagueId: string,
  synced: { farmerId: string; visitId: string; billId: string },
): Promise<void> {
  const unsent = await createRecords(phone, colleagueId);
  await recordPayment(phone, { ...buildPaymentInput(500_00), billId: unsent.billId });
  await addPhoto(phone, unsent.visitId);
  await updateRecord(phone, 'farmer', synced.farmerId, { village: 'Malegaon' });
  await updateRecord(phone, 'clinic', phone.clinicId, { address: 'Market Yard, Nashik' });
  await cancelBill(phone, synced);
  await deleteVisit(phone, synced);
  await runWrite(phone, (writer) => writer.markPdfGenerated(unsent.visitId));
  await runWrite(phone, (writer) => writer.markReminded(unsent.farmerId));
  await saveVisitDraft(phone, synced.farmerId);
}

async function dumpDatabase(connection: SqlConnection): Promise<string> {
  const statements: unknown[] = [];
  const objects = await connection.query(
    "SELECT name, sql FROM sqlite_schema WHERE name NOT LIKE 'sqlite_%' ORDER BY type DESC, name",
    [],
  );
  for (const [name, definition] of objects) {
    statements.push(definition);
    const columns = await connection.query('SELECT name FROM pragma_table_info(?)', [String(name)]);
    if (columns.length === 0) continue;
    const literals = columns.map(([column]) => `quote("${column}")`).join(', ');
    const rows = await connection.query(`SELECT ${literals} FROM "${name}"`, []);
    statements.push(...rows.map((row) => `INSERT INTO "${name}" VALUES (${row.join(', ')})`));
  }
  const [schemaVersion] = (await connection.query('PRAGMA user_version', [])).flat();
  return `${statements.join(';\n')};\nPRAGMA user_version = ${schemaVersion};\n`;
}

async function syncAndListOps(phone: TestPhone): Promise<OpRequest[]> {
  const earlierCount = phone.device.network.getRequests('/sync/ops').length;
  await phone.sync();
  const requests = phone.device.network.getRequests('/sync/ops').slice(earlierCount);
  return requests.flatMap((request) => (request.body as PushRequest).ops);
}

async function createFixture(): Promise<Fixture> {
  const { admin, colleague } = await createTestClinic();
  const phone = await openTestPhone(admin);
  const { clinicId, memberId, database, device } = phone;
  const synced = await createRecords(phone, colleague.id);
  const syncedOps = await syncAndListOps(phone);
  await workOffline(phone, colleague.id, synced);

  const cursor = String(await readSyncValue(database, 'cursor'));
  const [databaseName = ''] = device.sqlite.listDatabases();
  const sql = await dumpDatabase(await device.services.sqlite.openDatabase(databaseName));
  const filePaths = device.files.listDocuments();
  const queuedOps = await syncAndListOps(phone);
  const colleagueId = colleague.id;
  return { sql, clinicId, memberId, colleagueId, cursor, filePaths, syncedOps, queuedOps };
}

async function saveFixture(): Promise<void> {
  const toolServer = await startToolServer();
  process.env.TOOL_SERVER_URL = toolServer.url;
  try {
    writeFixture(appConfig.expo.version, await createFixture());
  } finally {
    await runCleanups();
    await toolServer.stop();
  }
}

void saveFixture();
