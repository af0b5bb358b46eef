import { findRecord } from '@/database/rows';
import { setFarmerShared } from '@/features/farmers/sharing';
import { transferWork, updateMember } from '@/features/team/requests';

import { dropRequest } from '../../dev/stand-ins/faults';
import { buildFarmer, buildFarmerShare, buildVisit } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { openTestPhone } from '../support/phone';
import { createAccountClient, fetchServerRecords, seedRecords } from '../support/seed';
import { submitVisitForm } from '../support/visits';
import { updateRecord } from './steps';

/** Returns a consultant's phone that holds the admin's farmer and a visit planned for them. */
async function openPhoneWithSharedFarmer() {
  const clinic = await createTestClinic();
  const farmer = buildFarmer();
  const assignment = { farmerId: farmer.id, memberId: clinic.consultant.id };
  const visit = buildVisit({ ...assignment, status: 'planned' });
  await seedRecords(clinic.admin, {
    farmer: [farmer],
    farmerShare: [buildFarmerShare(assignment)],
    visit: [visit],
  });
  return { clinic, phone: await openTestPhone(clinic.consultant), farmer, visitId: visit.id };
}

describe('a planned visit that was transferred while the phone was offline', () => {
  async function openPhoneAndTransfer() {
    const { clinic, phone, visitId } = await openPhoneWithSharedFarmer();
    const members = { fromMemberId: clinic.consultant.id, toMemberId: clinic.colleague.id };
    await transferWork(createAccountClient(clinic.admin), members);
    const syncAndFetchVisit = async () => {
      await phone.sync();
      return (await fetchServerRecords(clinic.admin, 'visit'))[0];
    };
    return { clinic, phone, visitId, syncAndFetchVisit };
  }

  test('keeps its new assignee and takes the queued edits', async () => {
    const { clinic, phone, visitId, syncAndFetchVisit } = await openPhoneAndTransfer();

    await submitVisitForm(phone, { visitId }, { observations: 'Bring traps' });
    await submitVisitForm(phone, { visitId }, { observations: 'Bring 20 traps' });

    expect(await syncAndFetchVisit()).toMatchObject({
      memberId: clinic.colleague.id,
      observations: 'Bring 20 traps',
    });
  });

  test('belongs to the member who completed it', async () => {
    const { phone, visitId, syncAndFetchVisit } = await openPhoneAndTransfer();

    await submitVisitForm(phone, { visitId, startsVisit: true });

    expect(await syncAndFetchVisit()).toMatchObject({ memberId: phone.memberId, status: 'done' });
  });

  test('takes the assignee that a queued edit chose', async () => {
    const { clinic, phone, visitId, syncAndFetchVisit } = await openPhoneAndTransfer();

    await submitVisitForm(phone, { visitId }, { memberId: clinic.admin.id });
    await submitVisitForm(phone, { visitId }, { observations: 'Bring traps' });

    expect((await syncAndFetchVisit())?.memberId).toBe(clinic.admin.id);
  });
});

test('a farmer that came in a push reply during a brief admin role leaves the phone', async () => {
  const { clinic, phone, farmer } = await openPhoneWithSharedFarmer();
  const { memberId, device } = phone;
  const adminPhone = await openTestPhone(clinic.admin);
  await setFarmerShared(adminPhone, { farmerId: farmer.id, memberId, isShared: false });
  await adminPhone.sync();
  await updateRecord(phone, 'farmer', farmer.id, { village: 'Malegaon' });
  device.network.addFault('/sync/ops', dropRequest, 1);
  await phone.sync();

  await updateMember(adminPhone.api, memberId, { role: 'admin' });
  device.network.addFault('/sync/changes', dropRequest);
  await phone.sync();
  await updateMember(adminPhone.api, memberId, { role: 'consultant' });
  device.network.clearFaults();
  await phone.sync();

  expect(await findRecord(phone.database, 'farmer', farmer.id)).toBeNull();
});
