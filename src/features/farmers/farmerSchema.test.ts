import { buildFarmer } from '../../../tests/support/builders';
import { farmerSchema, getNewFarmerValues, getStoredFarmerValues } from './farmerSchema';

function parseFarmer(fields: object) {
  return farmerSchema.safeParse({ ...getNewFarmerValues('id'), name: 'Ramesh', ...fields });
}

test('a farmer needs only a name', () => {
  expect(parseFarmer({}).data).toMatchObject({ phone: '', areaAcres: null, treeCount: null });
});

test.each([
  ['name', '   ', 'farmers.form.nameRequired'],
  ['phone', '987654321', 'validation.phone'],
  ['areaAcres', '2,5', 'validation.number.bad_grouping'],
  ['treeCount', '10.5', 'validation.wholeNumber'],
])('refuses %s "%s"', (field, text, message) => {
  expect(parseFarmer({ [field]: text }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('stores a phone typed with +91 as ten digits', () => {
  expect(parseFarmer({ phone: '+91 81234 56789' }).data?.phone).toBe('8123456789');
});

test('an unedited form gives back the stored fields', () => {
  const farmer = buildFarmer({ areaAcres: '4.5', treeCount: 0, language: 'mr', notes: 'Gate 2' });

  const { baseOpId, ...fields } = farmerSchema.parse(getStoredFarmerValues(farmer));

  expect(farmer).toMatchObject({ ...fields, lastOpId: baseOpId });
});
