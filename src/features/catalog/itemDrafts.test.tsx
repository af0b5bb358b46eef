import { createTestClinic } from '../../../tests/support/clinic';
import { killAndContinueDraft, waitForStoredDrafts } from '../../../tests/support/drafts';
import { fetchServerRecords } from '../../../tests/support/seed';
import { openCatalog } from '../../../tests/support/settingsScreens';
import { waitUntil } from '../../../tests/support/waitUntil';

const ITEM_DRAFT = { values: { name: 'Sulphur 40 SC' } };

async function fillItemSheet(menuAction: string) {
  const { admin } = await createTestClinic({ hasCatalog: true });
  const app = await openCatalog(admin);
  await app.press('Actions for product Sulphur');
  await app.press(menuAction);
  await app.fillField('Name', 'Sulphur 40 SC');
  await waitForStoredDrafts(app, admin, [ITEM_DRAFT]);
  return { admin, app };
}

test.each([
  ['New sub-product', 'subProduct'],
  ['Edit', 'product'],
] as const)('the sheet of "%s" can be saved after a kill', async (menuAction, entity) => {
  const { admin, app } = await fillItemSheet(menuAction);
  await killAndContinueDraft(app, admin, ITEM_DRAFT);

  await app.press('Save');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, entity)).toContainEqual(
      expect.objectContaining(ITEM_DRAFT.values),
    ),
  );
  await waitForStoredDrafts(app, admin, []);
});

test('the draft of one item does not fill the sheet of another', async () => {
  const { admin, app } = await fillItemSheet('Edit');
  app.restart();
  await app.pressTab('More');
  await app.press('Catalog');

  await app.press('Actions for product Mancozeb');
  await app.press('Edit');
  await app.fillField('Name', 'Mancozeb 75');

  await waitForStoredDrafts(app, admin, [{ values: { name: 'Mancozeb 75' } }, ITEM_DRAFT]);
});

test('a discarded sheet leaves no draft', async () => {
  const { admin, app } = await fillItemSheet('Edit');

  await app.press('Close');
  await app.press('Discard');

  await waitForStoredDrafts(app, admin, []);
});
