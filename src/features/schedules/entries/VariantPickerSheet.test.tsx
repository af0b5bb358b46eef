import { openSignedInApp } from '../../../../tests/support/app';
import { createTestClinic } from '../../../../tests/support/clinic';

async function openEmptyPicker(role: 'admin' | 'consultant') {
  const app = await openSignedInApp((await createTestClinic())[role]);
  await app.press('New visit');
  await app.press('Add product');
  await app.findByText('No products in the catalog');
  return app;
}

test('an admin adds the first product from the picker and returns to prescribe it', async () => {
  const app = await openEmptyPicker('admin');

  await app.press('New product');
  await app.fillField('Product name', 'Neem oil');
  await app.fillField('Type', 'Biological');
  await app.press('Save');
  await app.press(/Neem oil/);

  expect(await app.findByLabelText('Dose')).toBeOnTheScreen();
});

test('a consultant is not offered a new product', async () => {
  const app = await openEmptyPicker('consultant');

  expect(app.queryByRole('button', { name: 'New product' })).toBeNull();
});
