/** Reads and writes the server's records directly, as another phone would. */
import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type { Clinic, EntityName, RecordsByEntity } from '@/domain/records';
import { convertFromApi, createPayload } from '@/sync/apiFormat';

import type { TestAccount } from '../../dev/scripts/testServerControls';
import { createNodeClient } from '../../dev/stand-ins/http';
import { readSampleImage } from '../../dev/stand-ins/pickers';
import { flattenRecords, type RecordSet } from './recordSet';

const MAX_OPS_PER_REQUEST = 200;

interface ChangePage {
  changes: { entity: EntityName; entityId: string; record: Record<string, unknown> | null }[];
  cursor: string;
  hasMore: boolean;
}

export function createAccountClient(account: TestAccount): AxiosInstance {
  const client = createNodeClient(account.apiUrl);
  client.defaults.headers.common.Authorization = `Bearer ${account.tokens.accessToken}`;
  return client;
}

/** Creates or edits records through POST /sync/ops. Throws unless each op is accepted. */
export async function seedRecords(account: TestAccount, records: RecordSet): Promise<void> {
  const ops = flattenRecords(records).map(({ entity, record }) => ({
    id: randomUUID(),
    entity,
    entityId: record.id,
    op: 'upsert',
    payload: createPayload(entity, record),
    updatedAt: new Date().toISOString(),
    baseOpId: record.lastOpId,
  }));
  const client = createAccountClient(account);
  while (ops.length > 0) {
    const batch = ops.splice(0, MAX_OPS_PER_REQUEST);
    const { data } = await client.post<{ results: { status: string }[] }>('/sync/ops', {
      ops: batch,
    });
    const index = data.results.findIndex(({ status }) => status !== 'accepted');
    if (index >= 0) {
      const result = JSON.stringify(data.results[index]);
      throw new Error(`The server did not accept a ${batch[index]?.entity}: ${result}`);
    }
  }
}

/** Returns the records of `entity` that the account can see, in the order of their last change. */
export async function fetchServerRecords<Entity extends EntityName>(
  account: TestAccount,
  entity: Entity,
): Promise<RecordsByEntity[Entity][]> {
  const client = createAccountClient(account);
  const records: unknown[] = [];
  let page: ChangePage | undefined;
  do {
    const params: { cursor?: string } = { cursor: page?.cursor };
    page = (await client.get<ChangePage>('/sync/changes', { params })).data;
    for (const change of page.changes) {
      if (change.entity === entity && change.record) {
        records.push(convertFromApi(entity, change.record));
      }
    }
  } while (page.hasMore);
  return records as RecordsByEntity[Entity][];
}

export async function updateClinic(admin: TestAccount, changes: Partial<Clinic>): Promise<void> {
  const clinics = await fetchServerRecords(admin, 'clinic');
  await seedRecords(admin, { clinic: clinics.map((clinic) => ({ ...clinic, ...changes })) });
}

async function uploadImage(
  account: TestAccount,
  fileName: 'leaf.jpg' | 'logo.png',
  fields: Record<string, string>,
): Promise<string> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([new Uint8Array(readSampleImage(fileName))]), fileName);
  return (await createAccountClient(account).post<{ key: string }>('/media', form)).data.key;
}

/** Returns the photo's media key. */
export function seedPhoto(account: TestAccount, visitId: string): Promise<string> {
  return uploadImage(account, 'leaf.jpg', { visitId });
}

export async function seedLogo(admin: TestAccount): Promise<void> {
  const key = await uploadImage(admin, 'logo.png', { purpose: 'logo' });
  await updateClinic(admin, { logoUrl: `/media/${key}` });
}
