import { createTestClinic } from '../../../tests/support/clinic';
import { fetchServerRecords } from '../../../tests/support/seed';
import { openCatalog } from '../../../tests/support/settingsScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

const SEARCH_LABEL = 'Type, product, brand or pack';

async function openAdminCatalog() {
  const { admin } = await createTestClinic({ hasCatalog: true });
  return { admin, app: await openCatalog(admin) };
}

test('an admin adds the first product offline, and it syncs after reconnecting', async () => {
  const { admin } = await createTestClinic();
  const app = await openCatalog(admin);
  await app.findByText('Add your first product');
  app.device.setOnline(false);

  await app.press('New product');
  await app.fillField('Product name', 'Neem oil');
  await app.fillField('Type', 'Biological');
  await app.fillField('Price', '850.50');
  await app.press('Save');

  expect(await app.findByRole('button', { name: 'Neem oil, 1 sub-product' })).toHaveTextContent(
    /Pending/,
  );
  app.device.setOnline(true);
  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'variant')).toMatchObject([
      { label: 'Neem oil', price: 850_50 },
    ]),
  );
});

test('an empty catalog tells a consultant that the admin fills it', async () => {
  const { consultant } = await createTestClinic();
  const app = await openCatalog(consultant);

  expect(await app.findByText('No products yet')).toBeOnTheScreen();
  expect(app.queryByRole('button', { name: /New product|Import/ })).toBeNull();
});

test('a search for a variant shows it and leaves out the other products', async () => {
  const { app } = await openAdminCatalog();

  await app.fillField(SEARCH_LABEL, 'sunshield');

  expect(await app.findByText('Sunshield')).toBeOnTheScreen();
  expect(app.queryByText('Mancozeb')).toBeNull();
});

test('an admin adds a type', async () => {
  const { app } = await openAdminCatalog();

  await app.press('More actions');
  await app.press('New type');
  await app.fillField('Name', 'Fertiliser');
  await app.press('Save');

  expect(await app.findByText('Fertiliser')).toBeOnTheScreen();
});

test('a new sub-product appears under its product', async () => {
  const { app } = await openAdminCatalog();

  await app.press('Actions for product Sulphur');
  await app.press('New sub-product');
  await app.fillField('Name', 'Sulphur 40 SC');
  await app.press('Save');

  expect(await app.findByText('Sulphur 40 SC')).toBeOnTheScreen();
});

test('a taken name is an inline error', async () => {
  const { app } = await openAdminCatalog();

  await app.press('Actions for product Sulphur');
  await app.press('Edit');
  await app.fillField('Name', 'Mancozeb');
  await app.press('Save');

  expect(await app.findByText('This type already has a product with this name')).toBeOnTheScreen();
});

test('an admin edits the price of a variant', async () => {
  const { app } = await openAdminCatalog();
  await app.press(/^Mancozeb, /);

  await app.press(/^Actions for variant Leafguard/);
  await app.press('Edit');
  await app.fillField('Price', '1,200');
  await app.press('Save');

  expect(await app.findByText('500 g · ₹1,200')).toBeOnTheScreen();
});

test('an admin enters a pre-harvest interval', async () => {
  const { app } = await openAdminCatalog();
  await app.press(/^Mancozeb, /);

  await app.press('Actions for sub-product Mancozeb 75 WP');
  await app.press('Edit');
  await app.press('Add a crop');
  await app.fillField('Crop 1', 'Grape');
  await app.fillField('Days for crop 1', '35');
  await app.press('Save');

  expect(await app.findByText('Pre-harvest: Grape 35 days')).toBeOnTheScreen();
});

test('deactivating a type first says how many variants it hides', async () => {
  const { app } = await openAdminCatalog();

  await app.press('Actions for type Fungicide');
  await app.press('Deactivate');

  expect(await app.findByText(/^This hides its 2 variants from new schedules/)).toBeOnTheScreen();
});

test('a deactivated product stays in the tree, where an admin reactivates it', async () => {
  const { app } = await openAdminCatalog();
  await app.press('Actions for product Sulphur');
  await app.press('Deactivate');
  await app.findByText('Deactivate Sulphur?');
  await app.press('Deactivate');
  await app.findByText('Inactive');

  await app.press('Actions for product Sulphur');
  await app.press('Reactivate');

  await waitUntil(() => expect(app.queryByText('Inactive')).not.toBeOnTheScreen());
});

test('an admin opens the catalog import from the menu', async () => {
  const { app } = await openAdminCatalog();

  await app.press('More actions');
  await app.press('Import from a spreadsheet');

  expect(await app.findByRole('heading', { name: /Import.*catalog/ })).toBeOnTheScreen();
});
