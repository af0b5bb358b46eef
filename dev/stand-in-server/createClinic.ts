import { randomUUID } from 'node:crypto';

import { DEFAULT_CURRENCY } from '@/domain/money';
import type { Clinic, SyncedRecord } from '@/domain/records';
import { colors } from '@/theme/tokens';

import type { NewAccount } from '../scripts/testServerControls';
import type { Account } from './authRoutes';
import type { RecordStore } from './store';

export interface NewClinic {
  name: string;
  members: NewAccount[];
}

function createIdentity(): SyncedRecord {
  return { id: randomUUID(), updatedAt: new Date().toISOString(), lastOpId: null };
}

export function createClinic(store: RecordStore, { name, members }: NewClinic): Account[] {
  const clinic: Clinic = {
    ...createIdentity(),
    name,
    logoUrl: null,
    address: '',
    phone: '',
    primaryColor: colors.primary,
    currency: DEFAULT_CURRENCY,
    billPrefix: '',
    nextBillNo: 1,
    reminderTemplate: '',
    reminderTemplateMarathi: '',
    reminderTemplateHindi: '',
    upiId: '',
  };
  store.save('clinic', clinic);

  return members.map(({ password, ...profile }) => {
    const identity = { ...createIdentity(), clinicId: clinic.id, authUid: randomUUID() };
    const member = { ...identity, ...profile, active: true };
    store.save('member', member);
    return { member, password };
  });
}
