import { findRecord } from '@/database/rows';
import { farmers } from '@/database/tables/farmers';
import { addDraftPhoto } from '@/sync/drafts';
import { countUnsentWork } from '@/sync/memberData';
import { discardItem, resendAll } from '@/sync/queueActions';
import { listQueueItems } from '@/sync/queueItems';
import { writeSyncValue } from '@/sync/syncValues';

import { replyWith, type Fault } from '../../dev/stand-ins/faults';
import { buildBill, buildFarmer, buildPayment, buildVisit } from '../support/builders';
import type { TestClinic } from '../support/clinic';
import { storeRecords } from '../support/localContext';
import { createAccountClient, fetchServerRecords, seedRecords } from '../support/seed';
import { replaceSyncEpoch } from '../support/server';
import { openPhoneWithFarmer, readFirstQueueItem, readVillage, saveRecord } from './steps';

type Change = { entity: string; entityId: string; record: Record<string, unknown> | null };

async function setConsultantRole(clinic: TestClinic, role: string): Promise<void> {
  await createAccountClient(clinic.admin).patch(`/team/members/${clinic.consultant.id}`, { role });
}

/** Rewrites each pulled page, as a newer server would send it. */
function rewriteChanges(rewrite: (changes: Change[]) => Change[]): Fault {
  return async (config, send) => {
    const response = await send(config);
    const page = JSON.parse(String(response.data)) as { changes: Change[] };
    return { ...response, data: { ...page, changes: rewrite(page.changes) } };
  };
}

function extendRecords(fields: object): Fault {
  return rewriteChanges((changes) =>
    changes.map((change) => ({ ...change, record: { ...change.record, ...fields } })),
  );
}

describe('after a role change', () => {
  async function openPromotedPhone() {
    const { clinic, phone, farmer } = await openPhoneWithFarmer();
    await seedRecords(clinic.admin, { farmer: [buildFarmer()] });
    await setConsultantRole(clinic, 'admin');
    await phone.sync();
    return { clinic, phone, farmer };
  }

  test('a new admin receives the whole clinic', async () => {
    const { phone } = await openPromotedPhone();

    expect(await phone.database.$count(farmers)).toBe(2);
  });

  test('a former admin keeps only their own farmers and their queue', async () => {
    const { clinic, phone, farmer } = await openPromotedPhone();
    const unsentFarmer = buildFarmer();
    await saveRecord(phone, 'farmer', unsentFarmer);
    phone.device.network.addFault('/sync/ops', replyWith(503));

    await setConsultantRole(clinic, 'consultant');
    await phone.sync();

    const rows = await phone.database.select().from(farmers);
    expect(rows.map((row) => row.id).sort()).toEqual([farmer.id, unsentFarmer.id].sort());
    expect(await listQueueItems(phone.database)).toMatchObject([{ state: 'pending' }]);
  });
});

// Rows stored directly stand for work that synced after the backup was taken.
describe('after a restore', () => {
  async function loseVisit() {
    const { clinic, phone, farmer } = await openPhoneWithFarmer();
    const visit = buildVisit({ farmerId: farmer.id, memberId: phone.memberId });
    await storeRecords(phone, { visit: [visit] });
    await replaceSyncEpoch(clinic.admin);
    await phone.sync();
    return { clinic, phone, visit };
  }

  test('a record that the server lost is kept, listed and not sent by itself', async () => {
    const { clinic, phone, visit } = await loseVisit();

    await phone.sync();

    expect(await listQueueItems(phone.database)).toMatchObject([
      { entityId: visit.id, state: 'awaitingResend' },
    ]);
    expect(await countUnsentWork(phone)).toBe(1);
    expect(await fetchServerRecords(clinic.admin, 'visit')).toEqual([]);
  });

  test('Discard removes a lost record', async () => {
    const { phone, visit } = await loseVisit();

    await discardItem(phone, await readFirstQueueItem(phone));

    expect(await findRecord(phone.database, 'visit', visit.id)).toBeNull();
  });

  test('the offer ends when another phone has resent the record', async () => {
    const { clinic, phone, visit } = await loseVisit();

    await seedRecords(clinic.admin, { visit: [{ ...visit, observations: 'Resent' }] });
    await phone.sync();

    expect(await listQueueItems(phone.database)).toEqual([]);
  });

  test('Resend brings back lost records and photos, each after its parent', async () => {
    const { clinic, phone } = await openPhoneWithFarmer();
    const photoKey = await addDraftPhoto(phone, 'visit', phone.device.imagePicker.createImage());
    const farmer = buildFarmer();
    const bill = buildBill({ farmerId: farmer.id });
    await storeRecords(phone, {
      farmer: [farmer],
      visit: [buildVisit({ farmerId: farmer.id, memberId: phone.memberId, photoKeys: [photoKey] })],
      bill: [bill],
      payment: [buildPayment({ billId: bill.id, amount: 500_00 })],
    });
    await replaceSyncEpoch(clinic.admin);
    await phone.sync();

    await resendAll(phone);
    await phone.sync();

    expect(await listQueueItems(phone.database)).toEqual([]);
    expect(await fetchServerRecords(clinic.admin, 'bill')).toMatchObject([{ paidAmount: 500_00 }]);
    expect(await fetchServerRecords(clinic.admin, 'visit')).toMatchObject([
      { photoKeys: [photoKey] },
    ]);
  });

  test("a lost edit is not overwritten by the server's older version", async () => {
    const { clinic, phone, farmer } = await openPhoneWithFarmer();
    const updatedAt = new Date().toISOString();
    const lastOpId = phone.services.createId();
    await storeRecords(phone, { farmer: [{ ...farmer, village: 'Lost', updatedAt, lastOpId }] });
    await replaceSyncEpoch(clinic.admin);
    await phone.sync();

    await resendAll(phone);
    await phone.sync();

    expect(await fetchServerRecords(clinic.admin, 'farmer')).toMatchObject([{ village: 'Lost' }]);
  });

  test('a phone that lost nothing lists nothing', async () => {
    const { clinic, phone } = await openPhoneWithFarmer();

    await replaceSyncEpoch(clinic.admin);
    await phone.sync();

    expect(phone.engine.getState()).toMatchObject({ failedCount: 0, failure: null });
  });
});

describe('with a newer server', () => {
  async function pullEditedFarmer(fault: Fault) {
    const { clinic, phone, farmer } = await openPhoneWithFarmer();
    await seedRecords(clinic.admin, { farmer: [{ ...farmer, village: 'Atpadi' }] });
    phone.device.network.addFault('/sync/changes', fault, 1);
    await phone.sync();
    return { phone, farmer };
  }

  const renameEntity = rewriteChanges((changes) =>
    changes.map((change) => ({ ...change, entity: 'soilTest' })),
  );

  test.each([
    ['field', { soilType: 'black' }],
    ['enum value', { language: 'kn' }],
  ])('a record with an unknown %s is stored', async (_name, fields) => {
    const { phone, farmer } = await pullEditedFarmer(extendRecords(fields));

    expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
  });

  test('an unknown entity is skipped', async () => {
    const { phone } = await pullEditedFarmer(renameEntity);

    expect(phone.engine.getState()).toMatchObject({ failure: null, receivedCount: 0 });
  });

  test('the upgraded app fetches what its predecessor skipped', async () => {
    const { phone, farmer } = await pullEditedFarmer(renameEntity);
    await phone.database.transaction((transaction) =>
      writeSyncValue(transaction, 'pulledSchemaVersion', 0),
    );

    await phone.sync();

    expect(await readVillage(phone, farmer.id)).toBe('Atpadi');
  });

  test('a record of the wrong shape is reported and is not stored', async () => {
    const { phone, farmer } = await pullEditedFarmer(extendRecords({ name: 7 }));

    expect(phone.engine.getState().failure).toBe('invalid_reply');
    expect(await readVillage(phone, farmer.id)).toBe(farmer.village);
  });
});
