import { farmers } from '@/database/tables/farmers';
import { formatMoney, sumAmounts } from '@/domain/money';
import { getOutstandingSummary } from '@/features/bills/queries';

import { readUri } from '../../dev/stand-ins/files';
import { openSignedInApp } from '../support/app';
import { buildBill, buildFarmer, getDateFromToday } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { openMoreRow } from '../support/moreScreens';
import { openTestPhone } from '../support/phone';
import { seedRecords } from '../support/seed';
import { pickImportFile } from '../support/spreadsheetScreens';
import { waitUntil } from '../support/waitUntil';
import { readWorkbook, writeWorkbook } from '../support/workbooks';

test('a 600-row workbook reaches its consultants, and its total is the all-time outstanding', async () => {
  const { admin, consultant, colleague } = await createTestClinic();
  const rows = Array.from({ length: 600 }, (_, index) => ({
    name: `Farmer ${index}`,
    phone: 9_800_000_000 + index,
    account: index % 3 === 0 ? consultant : colleague,
    balance: 100_025 + index * 3_750,
  }));
  const workbook = await writeWorkbook([
    ['Old dues'],
    ['Farmer name', 'Mobile', 'Consultant email', 'Opening balance', 'Balance date'],
    ...rows.map((row) => [row.name, row.phone, row.account.email, row.balance / 100, '31/03/2021']),
  ]);
  const total = formatMoney(sumAmounts(rows.map((row) => row.balance)));
  const app = await openSignedInApp(admin);

  await pickImportFile(app, workbook);
  expect(await app.findByText(total)).toBeOnTheScreen();
  await app.press('Import 600 farmers');
  expect(await app.findByText('600 farmers imported')).toBeOnTheScreen();
  await app.press('Done');
  await app.pressTab('Bills');

  expect(await app.findByText(total)).toBeOnTheScreen();
  for (const account of [consultant, colleague]) {
    const ownRows = rows.filter((row) => row.account === account);
    const phone = await openTestPhone(account);
    const storedFarmers = await phone.database.select({ name: farmers.name }).from(farmers);
    const { balance } = await getOutstandingSummary(phone, { today: getDateFromToday(0) });
    expect(storedFarmers.map(({ name }) => name).sort()).toEqual(
      ownRows.map(({ name }) => name).sort(),
    );
    expect(balance).toBe(sumAmounts(ownRows.map((row) => row.balance)));
  }
});

test('a consultant shares one workbook that holds only their own farmers and bills', async () => {
  const { consultant, colleague } = await createTestClinic();
  for (const account of [consultant, colleague]) {
    const farmer = buildFarmer({ name: `=Farmer of ${account.name}` });
    const today = getDateFromToday(0);
    const bill = buildBill({ farmerId: farmer.id, issueDate: today, dueDate: today });
    await seedRecords(account, { farmer: [farmer], bill: [bill] });
  }
  const app = await openSignedInApp(consultant);

  await openMoreRow(app, 'Export to a spreadsheet');
  await app.press('Share Excel file');

  const { sharing } = app.device;
  await waitUntil(() => expect(sharing.events).toMatchObject([{ type: 'files', files: [{}] }]));
  const [file] = sharing.events.flatMap((event) => (event.type === 'files' ? event.files : []));
  const sheets = await readWorkbook(readUri(file?.uri ?? ''));
  expect(Object.keys(sheets)).toEqual(['Farmers', 'Visits', 'Bills', 'Payments']);
  expect(sheets.Farmers?.map(([name]) => name)).toEqual(['Name', `=Farmer of ${consultant.name}`]);
  expect(sheets.Bills?.map(([number]) => number)).toEqual(['Bill no.', expect.any(String)]);
});
