import { getVariantName, getVariantNameWithPack, isVariantAvailable } from './catalog';

function buildNames(product: string, subProduct: string, label: string, packSize: string) {
  return {
    product: { name: product },
    subProduct: { name: subProduct },
    variant: { label, packSize },
  };
}

test.each([
  ['Mancozeb', 'Mancozeb 75 WP', 'Leafguard', '500 g', 'Mancozeb 75 WP · Leafguard'],
  ['Mancozeb', '75 WP', '500 g', '500 g', 'Mancozeb 75 WP'],
  ['Urea', 'urea', 'Urea', '', 'Urea'],
  ['Neem oil 11%', '1%', '', '1 L', 'Neem oil 11% 1%'],
])('%s > %s > %s (%s) is named %s', (product, subProduct, label, packSize, expected) => {
  expect(getVariantName(buildNames(product, subProduct, label, packSize))).toBe(expected);
});

test.each([
  ['45 kg', 'Urea · 45 kg'],
  ['45 kg bag', 'Urea · 45 kg bag'],
])('with the label %s the pack is named once', (label, expected) => {
  expect(getVariantNameWithPack(buildNames('Urea', 'Urea', label, '45 kg'))).toBe(expected);
});

describe('isVariantAvailable', () => {
  const item = { active: true };
  const path = { productType: item, product: item, subProduct: item, variant: item };

  test('is true when every level is active', () => {
    expect(isVariantAvailable(path)).toBe(true);
  });

  test.each(Object.keys(path))('is false when the %s is inactive', (level) => {
    expect(isVariantAvailable({ ...path, [level]: { active: false } })).toBe(false);
  });
});
