import { findRecord } from '@/database/rows';
import { deleteFarmer } from '@/features/farmers/commands';
import { setFarmerShared } from '@/features/farmers/sharing';
import { deleteVisit } from '@/features/visits/commands';
import { runWrite } from '@/sync/writer';

import { dropReply, dropRequest } from '../../dev/stand-ins/faults';
import { buildFarmer, buildFarmerShare, buildVisit } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { openTestPhone } from '../support/phone';
import { fetchServerRecords, seedPhoto, seedRecords } from '../support/seed';
import { addPhoto, updateRecord } from './steps';

/** Both phones hold two of the admin's farmers, and a visit to the first. */
async function openTwoPhones() {
  const { admin, consultant } = await createTestClinic();
  const [farmer, otherFarmer] = [buildFarmer(), buildFarmer()];
  const visit = buildVisit({ farmerId: farmer.id, memberId: admin.id });
  await seedRecords(admin, {
    farmer: [farmer, otherFarmer],
    farmerShare: [farmer, otherFarmer].map(({ id }) =>
      buildFarmerShare({ farmerId: id, memberId: consultant.id }),
    ),
    visit: [visit],
  });
  const [adminPhone, phone] = await Promise.all([openTestPhone(admin), openTestPhone(consultant)]);
  return { admin, adminPhone, phone, farmerId: farmer.id, otherFarmer, visitId: visit.id };
}

test("a visit that a colleague moved away outlives its former farmer's delete", async () => {
  const { adminPhone, phone, farmerId, otherFarmer, visitId } = await openTwoPhones();
  await updateRecord(phone, 'visit', visitId, { farmerId: otherFarmer.id });
  await phone.sync();
  await deleteFarmer(adminPhone, { farmerId });
  adminPhone.device.network.addFault('/sync/ops', dropRequest, 1);
  await adminPhone.sync();

  await adminPhone.sync();

  expect(await findRecord(adminPhone.database, 'visit', visitId)).toMatchObject({
    farmerId: otherFarmer.id,
  });
});

test('a lost delete that is answered after an unshare deletes no photo', async () => {
  const { admin, adminPhone, phone, farmerId, visitId } = await openTwoPhones();
  const share = { farmerId, memberId: phone.memberId };
  const photoKey = await seedPhoto(admin, visitId);
  await phone.sync();
  await deleteVisit(phone, { visitId });
  await updateRecord(adminPhone, 'visit', visitId, { observations: 'Edited after the delete' });
  await adminPhone.sync();
  phone.device.network.addFault('/sync/ops', dropReply, 1);
  await phone.sync();

  await setFarmerShared(adminPhone, { ...share, isShared: false });
  await adminPhone.sync();
  phone.device.network.addFault('DELETE /media', dropRequest);
  await phone.sync();
  await setFarmerShared(adminPhone, { ...share, isShared: true });
  await adminPhone.sync();
  phone.device.network.clearFaults();
  await phone.sync();

  expect(await fetchServerRecords(admin, 'visit')).toMatchObject([{ photoKeys: [photoKey] }]);
});

test('a photo that a colleague removed stays removed when its upload is repeated', async () => {
  const { adminPhone, phone, visitId } = await openTwoPhones();
  const photoKey = await addPhoto(phone, visitId);
  phone.device.network.addFault('POST /media', dropReply);
  await phone.sync();
  await adminPhone.sync();
  await runWrite(adminPhone, (writer) => writer.removePhotos(visitId, [photoKey]));
  await adminPhone.sync();
  await phone.sync();

  phone.device.network.clearFaults();
  await phone.sync();

  expect(await findRecord(phone.database, 'visit', visitId)).toMatchObject({
    photoKeys: [],
    syncStatus: 'synced',
  });
});
