import { randomUUID } from 'node:crypto';

import type { ChangePage, PushResult } from '@/api/generated/types.gen';

import { readSampleImage } from '../../dev/stand-ins/pickers';
import { createTestClinic, type TestAccount } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { openTestPhone, type TestPhone } from '../support/phone';
import { createAccountClient } from '../support/seed';
import { readFixture, type Fixture } from './fixtureFiles';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

async function pushOps(account: TestAccount, ops: object[]): Promise<PushResult['results']> {
  return (await createAccountClient(account).post<PushResult>('/sync/ops', { ops })).data.results;
}

/** Returns the ops that the server did not accept, with its reasons. */
export async function listRefusedOps(
  account: TestAccount,
  ops: { entity: string }[],
): Promise<object[]> {
  const results = await pushOps(account, ops);
  return results
    .map((result, index) => ({ entity: ops[index]?.entity, ...result }))
    .filter(({ status }) => status !== 'accepted');
}

/** Moves the fixture into a new clinic under new ids, and sends the ops that it had synced. */
export async function restoreServer(
  appVersion: string,
): Promise<{ admin: TestAccount; fixture: Fixture }> {
  const { id, admin, colleague } = await createTestClinic();
  const storedFixture = readFixture(appVersion);
  const newIds: Record<string, string> = {
    [storedFixture.clinicId]: id,
    [storedFixture.memberId]: admin.id,
    [storedFixture.colleagueId]: colleague.id,
  };
  const fixture: Fixture = JSON.parse(
    JSON.stringify(storedFixture).replace(
      UUID_PATTERN,
      (oldId) => (newIds[oldId] ??= randomUUID()),
    ),
  );
  expect(await listRefusedOps(admin, fixture.syncedOps)).toEqual([]);
  return { admin, fixture };
}

/** Opens today's app on the fixture's files, with a cursor at the server's latest change. */
export async function restorePhone(admin: TestAccount, fixture: Fixture): Promise<TestPhone> {
  const { data: page } = await createAccountClient(admin).get<ChangePage>('/sync/changes');
  const device = createTestDevice({ apiUrl: admin.apiUrl });
  const { sqlite, files } = device.services;
  const connection = await sqlite.openDatabase(`member-${admin.id}.db`);
  await connection.execute(`BEGIN; ${fixture.sql.replaceAll(fixture.cursor, page.cursor)} COMMIT;`);
  await connection.close();
  for (const path of fixture.filePaths) await files.writeFile(path, readSampleImage('leaf.jpg'));
  return openTestPhone(admin, { device, skipsFirstSync: true });
}
