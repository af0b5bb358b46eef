import type { MemberRole } from '@/domain/records';

import { signInMember } from '../sample-data/client';
import { fillClinic, type SampleRecords } from '../sample-data/fillClinic';
import type { MemberKey } from '../sample-data/ops';
import type { ApiServer } from '../scripts/apiServer';
import type { TestAccount } from '../scripts/testServerControls';
import type { Variant } from './variants';

const PASSWORD = 'orchard-scene-1';
const EMPTY_CLINIC_NAME = 'Sahyadri Crop Care';

export type AccountKey = MemberKey | 'emptyAdmin';

/** A filled clinic, and the admin of an empty one. */
export interface Sample extends SampleRecords {
  clinicName: string;
  accounts: Record<AccountKey, Omit<TestAccount, 'apiUrl' | 'tokens'>>;
}

export async function createSample(server: ApiServer, variant: Variant): Promise<Sample> {
  const { memberNames, dataset } = variant;
  const createAccount = (name: string, mailbox: string, role: MemberRole) => ({
    name,
    role,
    email: `${mailbox}${dataset.hasLongNames ? '.siddheshwar.krushi' : ''}@example.com`,
    password: PASSWORD,
  });

  const [admin, consultant, colleague] = await server.createClinic({
    name: dataset.clinic.name,
    members: [
      createAccount(memberNames.admin, 'sneha', 'admin'),
      createAccount(memberNames.consultant, 'vikram', 'consultant'),
      createAccount(memberNames.colleague, 'imran', 'consultant'),
    ],
  });
  const [emptyAdmin] = await server.createClinic({
    name: EMPTY_CLINIC_NAME,
    members: [createAccount('Meera Kulkarni', 'meera', 'admin')],
  });
  if (!admin || !consultant || !colleague || !emptyAdmin) {
    throw new Error('createClinic returned fewer accounts than members.');
  }

  const clients = {
    admin: await signInMember(server.apiUrl, admin),
    consultant: await signInMember(server.apiUrl, consultant),
    colleague: await signInMember(server.apiUrl, colleague),
  };
  return {
    ...(await fillClinic(clients, dataset)),
    clinicName: dataset.clinic.name,
    accounts: { admin, consultant, colleague, emptyAdmin },
  };
}
