import { findRecord } from '@/database/rows';
import { runWrite } from '@/sync/writer';

import { buildFarmer } from './builders';
import { createTestClinic } from './clinic';
import { openTestPhone } from './phone';
import { waitUntil } from './waitUntil';

test('a farmer saved before a restart reaches a second phone through a live event', async () => {
  const { admin, consultant } = await createTestClinic();
  const adminPhone = await openTestPhone(admin);
  adminPhone.engine.start();
  const consultantPhone = await openTestPhone(consultant);
  const farmer = buildFarmer();
  await runWrite(consultantPhone, (writer) => writer.save('farmer', farmer));

  const restartedPhone = await consultantPhone.restart();
  await restartedPhone.sync();

  await waitUntil(async () => {
    expect(await findRecord(adminPhone.database, 'farmer', farmer.id)).toMatchObject({
      createdBy: consultant.id,
    });
  });
});
