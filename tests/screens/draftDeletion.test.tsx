/** A draft that outlived its save would overwrite the record, so the two must commit together. */
import { openSignedInApp, type TestApp } from '../support/app';
import {
  buildBill,
  buildFarmer,
  buildScheduleTemplate,
  buildSeasonCycle,
  buildVisit,
  getDateFromToday,
} from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { seedRecords } from '../support/seed';

interface FormCase {
  form: string;
  tab: string;
  /** The controls that lead from the tab to the form. */
  path: (string | RegExp)[];
  fields?: Record<string, string>;
}

const FARMER = /^Ramesh Patil/;
const FORM_CASES: FormCase[] = [
  { form: 'farmer', tab: 'Farmers', path: [FARMER, 'More actions', 'Edit farmer'] },
  { form: 'season', tab: 'Farmers', path: [FARMER, /^Current season/] },
  {
    form: 'consultancy',
    tab: 'Farmers',
    path: [FARMER, /Add consultancy/],
    fields: { 'Agreed fee': '24,000', 'Visits included': '12' },
  },
  {
    form: 'payment',
    tab: 'Farmers',
    path: [FARMER, /^Bills, \d/, 'Receive payment'],
    fields: { Amount: '100' },
  },
  {
    form: 'bill payment',
    tab: 'Bills',
    path: [/Ramesh Patil/, 'Record payment'],
    fields: { Amount: '100' },
  },
  { form: 'visit', tab: 'Home', path: [/^Ramesh Patil · /, 'Edit'] },
  { form: 'bill', tab: 'Bills', path: [/Ramesh Patil/, 'More actions', 'Edit bill'] },
  { form: 'template', tab: 'More', path: [/^Schedule templates/, /^Flowering stage/] },
  {
    form: 'product',
    tab: 'More',
    path: ['Catalog', 'New product'],
    fields: { 'Product name': 'Neem oil', Type: 'Biological' },
  },
  {
    form: 'product type',
    tab: 'More',
    path: ['Catalog', 'More actions', 'New type'],
    fields: { Name: 'Biological' },
  },
  { form: 'clinic details', tab: 'More', path: ['Clinic settings', 'Edit clinic details'] },
  { form: 'bill settings', tab: 'More', path: ['Clinic settings', 'Edit bill settings'] },
  { form: 'reminder', tab: 'More', path: ['Clinic settings', 'Edit the reminder'] },
];

async function openForm({ tab, path, fields = {} }: FormCase): Promise<TestApp> {
  const { admin } = await createTestClinic();
  const farmer = buildFarmer({ name: 'Ramesh Patil' });
  const farmerId = farmer.id;
  await seedRecords(admin, {
    farmer: [farmer],
    seasonCycle: [buildSeasonCycle({ farmerId, expectedHarvestDate: getDateFromToday(120) })],
    visit: [buildVisit({ farmerId, memberId: admin.id })],
    bill: [buildBill({ farmerId })],
    scheduleTemplate: [buildScheduleTemplate()],
  });
  const app = await openSignedInApp(admin);
  await app.pressTab(tab);
  for (const name of path) await app.press(name);
  for (const [label, text] of Object.entries(fields)) await app.fillField(label, text);
  return app;
}

test.each(FORM_CASES)(
  'the $form form is not saved while its draft cannot be deleted',
  async (formCase) => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await openForm(formCase);
    app.device.sqlite.failStatements(/delete from "drafts"/i);

    await app.press(/^Save( bill| payment)?$/);

    expect(await app.findByText(/^That didn’t work|^The visit is not saved/)).toBeOnTheScreen();
  },
);
