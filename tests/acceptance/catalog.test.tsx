import { createTestClinic } from '../support/clinic';
import { createTestDevice } from '../support/device';
import { fetchServerRecords } from '../support/seed';
import { openCatalog, pullToRefresh } from '../support/settingsScreens';
import { waitUntil } from '../support/waitUntil';

test('acceptance 10: a consultant has no edit control in the catalog', async () => {
  const { consultant } = await createTestClinic({ hasCatalog: true });
  const app = await openCatalog(consultant);

  await app.press(/^Mancozeb, /);

  expect(await app.findByText('Leafguard')).toBeOnTheScreen();
  const buttonLabels = app.getAllByRole('button').map((button) => button.props.accessibilityLabel);
  expect(buttonLabels.sort()).toEqual([
    'Back',
    'Fungicide, 2 products',
    'Mancozeb 75 WP, Pre-harvest interval not entered',
    'Mancozeb, 1 sub-product',
    'Sulphur, 1 sub-product',
  ]);
});

test('acceptance 10: a variant that the admin adds reaches a consultant after a refresh', async () => {
  const { admin, consultant, apiUrl } = await createTestClinic({ hasCatalog: true });
  const consultantDevice = createTestDevice({ apiUrl });
  // Without live updates, only the refresh can deliver the variant.
  consultantDevice.network.setSocketsEnabled(false);
  const consultantApp = await openCatalog(consultant, consultantDevice);
  await consultantApp.press(/^Mancozeb, /);
  const adminApp = await openCatalog(admin);
  await adminApp.press(/^Mancozeb, /);
  await adminApp.press('Actions for sub-product Mancozeb 75 WP');
  await adminApp.press('New variant');
  await adminApp.fillField('Name', 'Cropsafe');
  await adminApp.press('Save');
  await waitUntil(async () => expect(await fetchServerRecords(admin, 'variant')).toHaveLength(3));
  expect(consultantApp.queryByText('Cropsafe')).toBeNull();

  pullToRefresh(consultantApp);

  expect(await consultantApp.findByText('Cropsafe')).toBeOnTheScreen();
});
