import { randomUUID } from 'node:crypto';

import { zChangePage, zPushResult } from '@/api/generated/zod.gen';
import type { EntityName, SyncedRecord } from '@/domain/records';
import { credentialsSchema } from '@/session/credentials';
import { createPayload } from '@/sync/apiFormat';
import { parseRecord, validateReply } from '@/sync/replies';

import { startStandInServer, type StandInServer } from '../../dev/stand-in-server/server';
import { createNodeClient } from '../../dev/stand-ins/http';
import { registerCleanup } from '../support/cleanup';
import { buildClinicAccounts, createTestClinic, type TestAccount } from '../support/clinic';
import { createAccountClient } from '../support/seed';

export type Accounts = Record<'admin' | 'consultant' | 'colleague', TestAccount>;

export interface ContractOp {
  id: string;
  entity: EntityName;
  entityId: string;
  op: 'upsert' | 'delete';
  payload: object;
  updatedAt: string;
  baseOpId?: string;
}

interface Result {
  status: string;
  record: Record<string, unknown> | null;
  error?: { code: string } | null;
}

export async function createStandInClinic(): Promise<Accounts & { server: StandInServer }> {
  const members = buildClinicAccounts();
  const server = await startStandInServer({ name: 'Green Valley Agri Clinic', members });
  registerCleanup(() => server.stop());
  const { apiUrl } = server;
  const accounts = await Promise.all(
    members.map(async (account) => {
      const { data } = await createNodeClient(apiUrl).post('/auth/login', account);
      const { member, ...tokens } = credentialsSchema.parse(data);
      return { ...account, ...member, apiUrl, tokens };
    }),
  );
  const [admin, consultant, colleague] = accounts as [TestAccount, TestAccount, TestAccount];
  return { admin, consultant, colleague, server };
}

export const SERVERS: [string, () => Promise<Accounts>][] = [
  ['Django', createTestClinic],
  ['the stand-in server', createStandInClinic],
];

export function buildEdit(
  entity: EntityName,
  entityId: string,
  payload: object,
  overrides: Partial<ContractOp> = {},
): ContractOp {
  const updatedAt = new Date().toISOString();
  return { id: randomUUID(), entity, entityId, op: 'upsert', payload, updatedAt, ...overrides };
}

export function buildCreate(entity: EntityName, record: SyncedRecord): ContractOp {
  return buildEdit(entity, record.id, createPayload(entity, record));
}

export function buildDelete({ id, entity, entityId }: ContractOp): ContractOp {
  return buildEdit(entity, entityId, {}, { op: 'delete', baseOpId: id });
}

/** Fails when the reply or a record in it does not match the OpenAPI schema. */
export async function pushOps(account: TestAccount, ...ops: ContractOp[]): Promise<Result[]> {
  const { data } = await createAccountClient(account).post('/sync/ops', { ops });
  const { results } = validateReply(zPushResult, data);
  results.forEach(({ record }, index) => record && parseRecord(ops[index]!.entity, record));
  return results;
}

export async function pullPage(
  account: TestAccount,
  params: { cursor?: string; limit?: number } = {},
): Promise<ReturnType<typeof zChangePage.parse>> {
  const { data } = await createAccountClient(account).get('/sync/changes', { params });
  return validateReply(zChangePage, data);
}
