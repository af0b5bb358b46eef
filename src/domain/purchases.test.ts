import Big from 'big.js';
import fc from 'fast-check';

import { calculateTotalQuantity, createPurchaseList, type PurchaseInputs } from './purchases';
import type { Dosage, DoseBasis, DoseUnit } from './records';

const INPUTS: PurchaseInputs = {
  treatedAreaAcres: '4.5',
  treatedTreeCount: 1350,
  waterVolumes: [{ method: 'spray', litresPerAcre: '400' }],
};

function buildDosage(dose: string, unit: DoseUnit, doseBasis: DoseBasis | null): Dosage {
  return { dose, unit, doseBasis, method: 'spray' };
}

function formatTotal(dosages: Dosage[], inputs: Partial<PurchaseInputs> = {}) {
  const total = calculateTotalQuantity(dosages, { ...INPUTS, ...inputs });
  return total && `${total.value} ${total.unit}`;
}

test.each([
  ['1', 'ml', '1L', '1.8 L'],
  ['0.25', 'g', '1L', '450 g'],
  ['30', 'ml', '15L', '3.6 L'],
  ['0.25', 'kg', '100L', '4.5 kg'],
  ['0.1', 'L', '200L', '900 ml'],
  ['5', 'kg', 'acre', '22.5 kg'],
  ['50', 'g', 'tree', '67.5 kg'],
  ['0.001', 'g', 'acre', '0.0045 g'],
  ['5', 'per acre', null, '23 count'],
  ['20', 'ppm', null, null],
  ['2', 'ml', null, null],
] as const)('%s %s per %s totals %s', (dose, unit, doseBasis, expected) => {
  expect(formatTotal([buildDosage(dose, unit, doseBasis)])).toBe(expected);
});

test.each([
  ['1L', { treatedAreaAcres: null }],
  ['1L', { waterVolumes: [] }],
  ['1L', { waterVolumes: [{ method: 'drench', litresPerAcre: '400' }] }],
  ['acre', { treatedAreaAcres: null }],
  ['tree', { treatedTreeCount: null }],
  ['tree', { treatedTreeCount: 0 }],
] as [DoseBasis, Partial<PurchaseInputs>][])(
  'a dose per %s has no total with %j',
  (basis, inputs) => {
    expect(formatTotal([buildDosage('1', 'ml', basis)], inputs)).toBeNull();
  },
);

test('grams and kilograms are added', () => {
  const dosages = [buildDosage('500', 'g', 'acre'), buildDosage('1', 'kg', 'acre')];
  expect(formatTotal(dosages)).toBe('6.75 kg');
});

test('mass and volume are never added', () => {
  expect(formatTotal([buildDosage('1', 'g', '1L'), buildDosage('1', 'ml', '1L')])).toBeNull();
});

test('one line without a total leaves the product without a total', () => {
  expect(formatTotal([buildDosage('1', 'g', '1L'), buildDosage('1', 'g', null)])).toBeNull();
});

test('thirds add up exactly', () => {
  const dosage = buildDosage('10', 'ml', '15L');
  expect(formatTotal([dosage, dosage, dosage], { treatedAreaAcres: '1' })).toBe('800 ml');
});

test('a total is at least the exact amount and at most 0.1% more', () => {
  const decimalArbitrary = fc
    .integer({ min: 1, max: 500_000 })
    .map((thousandths) => Big(thousandths).div(1000).toFixed());
  fc.assert(
    fc.property(decimalArbitrary, decimalArbitrary, (dose, treatedAreaAcres) => {
      const exactMillilitres = Big(dose).times(treatedAreaAcres).times(400).div(15);
      const dosages = [buildDosage(dose, 'ml', '15L')];
      const total = calculateTotalQuantity(dosages, { ...INPUTS, treatedAreaAcres });
      const millilitres = Big(total?.value ?? 0).times(total?.unit === 'L' ? 1000 : 1);
      expect(millilitres.gte(exactMillilitres)).toBe(true);
      expect(millilitres.lte(exactMillilitres.times('1.001'))).toBe(true);
    }),
    { seed: 1 },
  );
});

test('the purchase list has each variant once', () => {
  const dosage = buildDosage('1', 'ml', '1L');
  const lines = ['b', 'a', 'b'].map((variantId) => ({ ...dosage, variantId }));
  expect(createPurchaseList(lines, INPUTS)).toEqual([
    { variantId: 'b', total: { value: '3.6', unit: 'L' } },
    { variantId: 'a', total: { value: '1.8', unit: 'L' } },
  ]);
});
