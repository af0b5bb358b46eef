import { findRecord } from '@/database/rows';
import { addDraftPhoto } from '@/sync/drafts';

import { buildFarmer, buildPrescriptionLine } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openTestPhone } from '../../../tests/support/phone';
import { createAccountClient, fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { submitVisitForm } from '../../../tests/support/visits';
import { deleteVisit } from './commands';

async function openPhoneWithFarmer() {
  const clinic = await createTestClinic({ hasCatalog: true });
  const farmer = buildFarmer();
  await seedRecords(clinic.consultant, { farmer: [farmer] });
  return { clinic, farmerId: farmer.id, phone: await openTestPhone(clinic.consultant) };
}

test('an assigned visit reaches the colleague with its farmer', async () => {
  const { clinic, farmerId, phone } = await openPhoneWithFarmer();
  const assignment = { status: 'planned', memberId: clinic.colleague.id } as const;

  const { visitId } = await submitVisitForm(phone, { farmerId }, assignment);
  await phone.sync();

  expect(await fetchServerRecords(clinic.colleague, 'visit')).toMatchObject([
    { id: visitId, farmerId, ...assignment },
  ]);
});

test('an offline visit whose variant was deactivated meanwhile is accepted', async () => {
  const { clinic, farmerId, phone } = await openPhoneWithFarmer();
  const [variant] = await fetchServerRecords(clinic.admin, 'variant');
  const lines = [buildPrescriptionLine({ variantId: variant!.id })];
  const schedule = { lines, instructions: [] };
  const { visitId } = await submitVisitForm(phone, { farmerId }, { schedule });

  await seedRecords(clinic.admin, { variant: [{ ...variant!, active: false }] });
  await phone.sync();

  expect((await findRecord(phone.database, 'visit', visitId))?.syncStatus).toBe('synced');
});

test('deleting a visit removes its photo from the server', async () => {
  const { clinic, farmerId, phone } = await openPhoneWithFarmer();
  const photoKey = await addDraftPhoto(phone, 'draft', phone.device.imagePicker.createImage());
  const photos = { addedKeys: [photoKey], removedKeys: [] };
  const { visitId } = await submitVisitForm(phone, { farmerId }, { photos });
  await phone.sync();
  const requestPhoto = () =>
    createAccountClient(clinic.admin).get(`/media/${photoKey}`, { validateStatus: null });
  expect((await requestPhoto()).status).toBe(200);

  await deleteVisit(phone, { visitId });
  await phone.sync();

  expect((await requestPhoto()).status).toBe(404);
});
