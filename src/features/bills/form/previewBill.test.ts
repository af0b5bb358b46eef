import type { BillFormValues } from '../billSchema';
import { previewBill } from './previewBill';

const NO_DISCOUNT = { type: 'none', value: '' } as const;

function previewLines(figures: string[][], discount: BillFormValues['discount'] = NO_DISCOUNT) {
  const lines = figures.map(([qty = '', rate = '']) => ({ id: '', description: '', qty, rate }));
  return previewBill({ lines, discount });
}

test('a line whose rate is still empty adds nothing', () => {
  const { totals } = previewLines([
    ['2', '₹1,500'],
    ['1', ''],
  ]);
  expect(totals?.total).toBe(3000_00);
});

test('a discount that is still empty takes nothing off', () => {
  expect(previewLines([['1', '500']], { type: 'percent', value: '' }).totals?.total).toBe(500_00);
});

test.each([
  ['2,5', '100'],
  ['', '100'],
  ['1', '10.005'],
])('quantity "%s" at rate "%s" gives no total', (qty, rate) => {
  expect(previewLines([[qty, rate]]).totals).toBeNull();
});

test('a discount above the subtotal gives an error instead of a total of 0', () => {
  expect(previewLines([['1', '500']], { type: 'amount', value: '500.01' })).toEqual({
    totals: null,
    error: 'discount_exceeds_subtotal',
  });
});
