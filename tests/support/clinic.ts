import { randomUUID } from 'node:crypto';

import type { MemberRole, Variant } from '@/domain/records';

import {
  createTestServerControls,
  type NewAccount,
  type TestAccount,
} from '../../dev/scripts/testServerControls';
import { buildCatalog } from './catalog';
import { seedLogo, seedRecords } from './seed';
import { getApiUrl } from './server';

export type { TestAccount };

export interface TestClinic {
  id: string;
  name: string;
  apiUrl: string;
  admin: TestAccount;
  consultant: TestAccount;
  /** A second consultant. */
  colleague: TestAccount;
  /** The variants of buildCatalog. The server has them only with hasCatalog. */
  variants: [Variant, Variant];
}

function buildAccount(name: string, role: MemberRole): NewAccount {
  return { name, role, email: `${randomUUID()}@example.com`, password: 'pomegranate-season' };
}

/** Returns an admin, then two consultants. */
export function buildClinicAccounts(): NewAccount[] {
  return [
    buildAccount('Sneha Joshi', 'admin'),
    buildAccount('Vikram Pawar', 'consultant'),
    buildAccount('Imran Shaikh', 'consultant'),
  ];
}

/** Creates a new clinic on the run's Django server. */
export async function createTestClinic(
  options: { hasCatalog?: boolean; hasLogo?: boolean } = {},
): Promise<TestClinic> {
  const name = 'Green Valley Agri Clinic';
  const apiUrl = await getApiUrl();
  const members = buildClinicAccounts();
  const accounts = await createTestServerControls(apiUrl).createClinic({ name, members });
  const [admin, consultant, colleague] = accounts as [TestAccount, TestAccount, TestAccount];

  const catalog = buildCatalog();
  if (options.hasCatalog) await seedRecords(admin, catalog);
  if (options.hasLogo) await seedLogo(admin);
  return {
    id: admin.clinicId,
    name,
    apiUrl,
    admin,
    consultant,
    colleague,
    variants: catalog.variant,
  };
}
