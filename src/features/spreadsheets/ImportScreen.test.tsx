import { MAX_IMPORT_BYTES } from '@/domain/limits';

import { dropReply, dropRequest } from '../../../dev/stand-ins/faults';
import { openSignedInApp } from '../../../tests/support/app';
import { createTestClinic } from '../../../tests/support/clinic';
import { openMoreRow } from '../../../tests/support/moreScreens';
import { fetchServerRecords } from '../../../tests/support/seed';
import { pickImportFile } from '../../../tests/support/spreadsheetScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

const ONE_FARMER = 'Name,Phone,Balance,As on\nRamesh Patil,+919876543210,"₹1,500",5/3/2025';
const ONE_DAMAGED_ROW = 'Name,Phone,Balance\nRamesh Patil,,500\nSunita More,9.87654E+09,700';

async function openAdminApp() {
  const { admin } = await createTestClinic();
  return { admin, app: await openSignedInApp(admin) };
}

test('the preview shows a row as it will be stored, and stores nothing', async () => {
  const { admin, app } = await openAdminApp();

  await pickImportFile(app, ONE_FARMER);

  expect(await app.findByText('98765 43210')).toBeOnTheScreen();
  expect(app.getByText('5 Mar 2025')).toBeOnTheScreen();
  expect(await fetchServerRecords(admin, 'farmer')).toEqual([]);
});

test('a problem names its row, its column and its cause', async () => {
  const { app } = await openAdminApp();

  await pickImportFile(app, ONE_DAMAGED_ROW);

  expect(await app.findByText('Row 3 · Column B · Phone')).toBeOnTheScreen();
  expect(app.getByText(/^Excel shortened this number to “9.87654E\+09”/)).toBeOnTheScreen();
});

test('rows with problems are left out only after a question that names their balance', async () => {
  const { admin, app } = await openAdminApp();
  await pickImportFile(app, ONE_DAMAGED_ROW);

  await app.press('Import 1 farmer');
  expect(await app.findByText(/^Opening balances of at least ₹700.00/)).toBeOnTheScreen();
  await app.press('Import the rest');

  expect(await app.findByText('1 farmer imported')).toBeOnTheScreen();
  expect(await fetchServerRecords(admin, 'farmer')).toMatchObject([{ name: 'Ramesh Patil' }]);
});

test('a changed mapping applies to the import', async () => {
  const { admin, app } = await openAdminApp();
  await pickImportFile(app, 'Name,Khata\nRamesh Patil,900');

  await app.press(/^These columns will not be imported: Khata/);
  await app.press('Column B, Khata, Not imported');
  await app.press('Opening balance');
  await app.findByText('₹900.00');
  await app.press('Import 1 farmer');

  await app.findByText('1 farmer imported');
  expect(await fetchServerRecords(admin, 'bill')).toHaveLength(1);
});

test('trying again after a lost reply adds nothing', async () => {
  const { admin, app } = await openAdminApp();
  await pickImportFile(app, ONE_FARMER);
  await app.findByText('1 farmer ready');
  app.device.network.addFault('/imports', dropReply, 1);

  await app.press('Import 1 farmer');
  await app.findByText('It is safe to try again. No row is added twice.');
  await app.press('Import 1 farmer');

  expect(await app.findByText('These rows are already imported')).toBeOnTheScreen();
  expect(await fetchServerRecords(admin, 'bill')).toHaveLength(1);
});

test('the progress follows the import until the rows are on the phone', async () => {
  const { app } = await openAdminApp();
  await pickImportFile(app, 'Product\nBoron 20', 'Import the catalog');
  await app.findByText('1 item ready');
  const pull = app.device.network.holdNext('reply', '/sync/changes');

  await app.press('Import 1 item');
  expect(await app.findByText('67%')).toBeOnTheScreen();
  pull.release();

  expect(await app.findByText('1 item imported')).toBeOnTheScreen();
});

test('a preview that got no reply can be retried without picking the file again', async () => {
  const { app } = await openAdminApp();
  app.device.network.addFault('/imports', dropRequest, 1);
  await pickImportFile(app, ONE_FARMER);

  await app.press('Rows.csv, No connection, Try again');

  expect(await app.findByText('1 farmer ready')).toBeOnTheScreen();
});

test('a refused file names the row and the fix', async () => {
  const { app } = await openAdminApp();

  await pickImportFile(app, 'Name\n"Ramesh\nSunita');

  expect(await app.findByText(/^Row 2: A quotation mark/)).toBeOnTheScreen();
});

test('a file over the size limit is refused without an upload', async () => {
  const { app } = await openAdminApp();

  await pickImportFile(app, new Uint8Array(MAX_IMPORT_BYTES + 1));

  expect(await app.findByText(/^This file is too large/)).toBeOnTheScreen();
  expect(app.device.network.getRequests('/imports')).toEqual([]);
});

test('the template opens in the share sheet', async () => {
  const { app } = await openAdminApp();
  await openMoreRow(app, 'Import from a spreadsheet');
  await app.press('Import farmers');

  await app.press('Get a blank sheet');

  await waitUntil(() =>
    expect(app.device.sharing.events).toMatchObject([
      { files: [{ name: 'Baagmitra-farmers-template.xlsx' }] },
    ]),
  );
});
