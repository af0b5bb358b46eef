import { sql } from 'drizzle-orm';

import type { MemberContext } from '@/database/types';
import { saveVisit } from '@/features/visits/commands';
import { visitSchema } from '@/features/visits/visitSchema';
import { parseFormDraft } from '@/forms/formDrafts';
import { listDrafts } from '@/sync/drafts';
import { listQueueItems } from '@/sync/queueItems';

import { openLocalContext } from '../support/localContext';
import { createAccountClient, fetchServerRecords } from '../support/seed';
import { getSentBatches } from '../sync/steps';
import { listFixtureVersions } from './fixtureFiles';
import { listRefusedOps, restorePhone, restoreServer } from './restoreFixture';

function readSchema({ database }: MemberContext): Promise<unknown[]> {
  return database.values(sql`select name, sql from sqlite_schema order by name`);
}

describe.each(listFixtureVersions())('from release %s', (appVersion) => {
  async function openUpgradedPhone() {
    const { admin, fixture } = await restoreServer(appVersion);
    return { admin, fixture, phone: await restorePhone(admin, fixture) };
  }

  // Before the first release, a regenerated initial migration needs `npm run fixture:upgrade`.
  test('the migrations give the schema of a new install', async () => {
    const { phone } = await openUpgradedPhone();

    expect(await readSchema(phone)).toEqual(await readSchema(await openLocalContext()));
  });

  test('the queued ops are sent unchanged and accepted', async () => {
    const { phone, fixture } = await openUpgradedPhone();

    await phone.sync();

    expect(getSentBatches(phone).flat()).toEqual(fixture.queuedOps);
    expect(await listQueueItems(phone.database)).toEqual([]);
  });

  test('the queued photo is uploaded', async () => {
    const { phone, admin } = await openUpgradedPhone();

    await phone.sync();

    const visits = await fetchServerRecords(admin, 'visit');
    expect(visits.flatMap((visit) => visit.photoKeys)).toHaveLength(1);
  });

  test('the draft is saved with its photo', async () => {
    const { phone, admin } = await openUpgradedPhone();
    const [draft] = await listDrafts(phone.database);
    const input = visitSchema.parse(parseFormDraft(draft?.value)?.values);

    await saveVisit(phone, input);
    await phone.sync();

    expect(await fetchServerRecords(admin, 'visit')).toContainEqual(
      expect.objectContaining({
        observations: 'Thrips on the new flush',
        photoKeys: input.photos.addedKeys,
      }),
    );
  });

  test('the server accepts the ops of a phone that has not upgraded', async () => {
    const { admin, fixture } = await restoreServer(appVersion);

    expect(await listRefusedOps(admin, fixture.queuedOps)).toEqual([]);
    expect(await fetchServerRecords(admin, 'bill')).toMatchObject([
      { status: 'partial', total: 1000_00, paidAmount: 500_00 },
      { status: 'cancelled' },
    ]);
  });

  test('the server still decodes the cursor', async () => {
    const { admin, fixture } = await restoreServer(appVersion);

    const reply = await createAccountClient(admin).get('/sync/changes', {
      params: { cursor: fixture.cursor },
      validateStatus: null,
    });

    // The cursor holds another clinic's epoch. One that cannot be decoded gets invalid_cursor.
    expect(reply.data.code).toBe('cursor_expired');
  });
});
