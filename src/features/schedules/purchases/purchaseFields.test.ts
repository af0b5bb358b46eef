import { buildPrescriptionLine } from '../../../../tests/support/builders';
import { getPurchaseValues, listRelevantFields, purchaseSchema } from './purchaseFields';

const emptyInputs = { treatedAreaAcres: null, treatedTreeCount: null, waterVolumes: [] };
const emptyValues = getPurchaseValues(emptyInputs);

test.each([
  [{ doseBasis: '15L', method: 'drench' }, ['area', 'drench']],
  [{ doseBasis: 'acre' }, ['area']],
  [{ doseBasis: 'tree' }, ['treeCount']],
  [{ doseBasis: null, unit: 'per acre' }, ['area']],
  [{ doseBasis: null, unit: 'ppm' }, []],
  [{ doseBasis: null }, []],
] as const)('a line with %j asks for %j', (fields, expected) => {
  const line = buildPrescriptionLine({ variantId: 'variant', ...fields });
  expect(listRelevantFields([line], emptyValues)).toEqual(expected);
});

test('a stored input stays editable when no line needs it', () => {
  expect(listRelevantFields([], { ...emptyValues, drip: '900' })).toEqual(['drip']);
});

test('empty fields give no inputs', () => {
  expect(purchaseSchema.parse(emptyValues)).toEqual(emptyInputs);
});

test('stored inputs survive the form', () => {
  const waterVolumes = [{ method: 'spray' as const, litresPerAcre: '400' }];
  const inputs = { treatedAreaAcres: '4.5', treatedTreeCount: 1350, waterVolumes };
  expect(purchaseSchema.parse(getPurchaseValues(inputs))).toEqual(inputs);
});

test.each([{ area: '4,5' }, { area: '0' }, { treeCount: '1.5' }, { spray: 'abc' }])(
  '%j is refused',
  (fields) => {
    expect(purchaseSchema.safeParse({ ...emptyValues, ...fields }).success).toBe(false);
  },
);
