import { runWrite } from '@/sync/writer';

import { replyWith } from '../../../dev/stand-ins/faults';
import { openSignedInApp, renderApp } from '../../../tests/support/app';
import { buildFarmer } from '../../../tests/support/builders';
import { createTestClinic } from '../../../tests/support/clinic';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { openTestPhone } from '../../../tests/support/phone';
import { fetchServerRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

/** Opens Export on a phone whose new farmer the server has so far answered with 503. */
async function openExportWithUnsentFarmer() {
  const { consultant } = await createTestClinic();
  const phone = await openTestPhone(consultant);
  await runWrite(phone, (writer) => writer.save('farmer', buildFarmer()));
  phone.device.network.addFault('/sync/ops', replyWith(503));
  phone.device.restart();
  const app = renderApp(phone.device);
  await openMoreRow(app, 'Export to a spreadsheet');
  await app.findByText('1 change on this phone is not sent yet.');
  return { app, consultant };
}

test('the export sends unsent work first', async () => {
  const { app, consultant } = await openExportWithUnsentFarmer();
  app.device.network.clearFaults();

  await app.press('Share Excel file');

  await waitUntil(() => expect(app.device.sharing.events).toHaveLength(1));
  expect(await fetchServerRecords(consultant, 'farmer')).toHaveLength(1);
});

test('the export asks before it shares a file that lacks unsent work', async () => {
  const { app } = await openExportWithUnsentFarmer();

  await app.press('Share Excel file');
  await app.findByText('1 change on this phone could not be sent, so it is not in the file.');
  expect(app.device.sharing.events).toEqual([]);
  await app.press('Share anyway');

  await waitUntil(() => expect(app.device.sharing.events).toHaveLength(1));
});

test('an export without a connection says why it failed', async () => {
  const { consultant } = await createTestClinic();
  const app = await openSignedInApp(consultant);
  await openMoreRow(app, 'Export to a spreadsheet');
  app.device.setOnline(false);

  await app.press('Share Excel file');

  expect(await app.findByText('The file could not be made')).toBeOnTheScreen();
  expect(app.getByText('No connection')).toBeOnTheScreen();
});
