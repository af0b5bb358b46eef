import { findRecord } from '@/database/rows';

import * as builders from './builders';
import { createTestClinic } from './clinic';
import { openLocalContext, storeRecords } from './localContext';
import { flattenRecords } from './recordSet';
import { createAccountClient, fetchServerRecords, seedPhoto, seedRecords } from './seed';
import { expireAccessTokens, readMailedCode } from './server';

test('the server accepts the default record of every builder', async () => {
  const { admin, consultant, variants } = await createTestClinic({ hasCatalog: true });
  const farmer = builders.buildFarmer();
  const farmerId = farmer.id;
  const bill = builders.buildBill({ farmerId });
  const lines = [builders.buildPrescriptionLine({ variantId: variants[0].id })];
  const records = {
    farmer: [farmer],
    farmerShare: [builders.buildFarmerShare({ farmerId, memberId: consultant.id })],
    seasonCycle: [builders.buildSeasonCycle({ farmerId })],
    consultancy: [builders.buildConsultancy({ farmerId })],
    visit: [builders.buildVisit({ farmerId, memberId: admin.id, lines })],
    scheduleTemplate: [builders.buildScheduleTemplate()],
    bill: [bill],
    payment: [builders.buildPayment({ billId: bill.id })],
  };

  await seedRecords(admin, records);

  for (const { entity, record } of flattenRecords(records)) {
    expect(await fetchServerRecords(admin, entity)).toMatchObject([{ id: record.id }]);
  }
});

test('seedRecords throws the reason for a rejected record', async () => {
  const { admin } = await createTestClinic();

  const seeding = seedRecords(admin, { farmer: [builders.buildFarmer({ phone: '123' })] });

  await expect(seeding).rejects.toThrow('"field":"phone"');
});

test('seedPhoto adds its key to the visit', async () => {
  const { admin } = await createTestClinic();
  const farmer = builders.buildFarmer();
  const visit = builders.buildVisit({ farmerId: farmer.id, memberId: admin.id });
  await seedRecords(admin, { farmer: [farmer], visit: [visit] });

  const key = await seedPhoto(admin, visit.id);

  expect(await fetchServerRecords(admin, 'visit')).toMatchObject([{ photoKeys: [key] }]);
});

test('hasLogo gives the clinic a logo', async () => {
  const { consultant } = await createTestClinic({ hasLogo: true });

  const [clinic] = await fetchServerRecords(consultant, 'clinic');

  expect(clinic?.logoUrl).toMatch(/^\/media\//);
});

test('an expired access token gets 401', async () => {
  const { admin } = await createTestClinic();

  await expireAccessTokens(admin);

  await expect(createAccountClient(admin).get('/clinic')).rejects.toMatchObject({ status: 401 });
});

test('readMailedCode returns the code of a password reset', async () => {
  const { admin } = await createTestClinic();

  await createAccountClient(admin).post('/auth/forgot', { email: admin.email });

  expect(await readMailedCode(admin.email)).toMatch(/^\d{6}$/);
});

test('storeRecords stores a record as synced', async () => {
  const context = await openLocalContext();
  const farmer = builders.buildFarmer();

  await storeRecords(context, { farmer: [farmer] });

  expect(await findRecord(context.database, 'farmer', farmer.id)).toMatchObject({
    syncStatus: 'synced',
  });
});
