import { getDraftKey } from './formDrafts';

test('the order of the params does not change the key', () => {
  expect(getDraftKey('Catalog', { item: { level: 'product', id: '1' }, tab: 2 })).toBe(
    getDraftKey('Catalog', { tab: 2, item: { id: '1', level: 'product' } }),
  );
});

test('params that differ only in a nested value have different keys', () => {
  expect(getDraftKey('Catalog', { item: { id: '1' } })).not.toBe(
    getDraftKey('Catalog', { item: { id: '2' } }),
  );
});
