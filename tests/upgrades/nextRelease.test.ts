/** Today's fixture meets an app that has one more migration. */
import { findRecord } from '@/database/rows';
import { listQueueItems } from '@/sync/queueItems';

import { buildScheduleTemplate } from '../support/builders';
import { fetchServerRecords, seedRecords } from '../support/seed';
import { listFixtureVersions } from './fixtureFiles';
import { restorePhone, restoreServer } from './restoreFixture';

jest.mock('@/database/migrations/bundle.json', () => [
  ...jest.requireActual('@/database/migrations/bundle.json'),
  'ALTER TABLE farmers ADD irrigationType text;',
]);

describe.each(listFixtureVersions())('after a migration from release %s', (appVersion) => {
  test('the queue survives the pull from the start', async () => {
    const { admin, fixture } = await restoreServer(appVersion);
    const phone = await restorePhone(admin, fixture);

    await phone.sync();

    expect(await listQueueItems(phone.database)).toEqual([]);
    expect(await fetchServerRecords(admin, 'payment')).toMatchObject([{ amount: 500_00 }]);
  });

  test('a record that the older app skipped is fetched', async () => {
    const { admin, fixture } = await restoreServer(appVersion);
    const template = buildScheduleTemplate();
    await seedRecords(admin, { scheduleTemplate: [template] });
    const phone = await restorePhone(admin, fixture);

    await phone.sync();

    expect(await findRecord(phone.database, 'scheduleTemplate', template.id)).not.toBeNull();
  });

  test('a field that the older app skipped is fetched', async () => {
    const { admin, fixture } = await restoreServer(appVersion);
    const [cycle] = await fetchServerRecords(admin, 'seasonCycle');
    await seedRecords(admin, { seasonCycle: [{ ...cycle!, anchorType: 'pruning' }] });
    const phone = await restorePhone(admin, fixture);

    await phone.sync();

    expect(await findRecord(phone.database, 'seasonCycle', cycle!.id)).toMatchObject({
      anchorType: 'pruning',
    });
  });
});
