import { buildPrescriptionLine } from '../../../../tests/support/builders';
import type { Timeline } from '../timeline';
import { createLineSchema, getNewLineValues, getStoredLineValues } from './lineSchema';

const timeline: Timeline = { kind: 'dates', cycle: null };
const schema = createLineSchema(timeline);
const line = buildPrescriptionLine({ variantId: 'variant', scheduledDate: '2027-03-05' });
const values = getStoredLineValues(line, [line], timeline);

test('a new line has no default dose, unit or method', () => {
  const result = schema.safeParse(
    getNewLineValues({ id: 'id', variantId: 'variant', scheduledDate: '2027-03-05' }, timeline),
  );
  expect(result.error?.issues.map((issue) => issue.path[0])).toEqual(['dose', 'unit', 'method']);
});

test.each(['0', '-1', '2,5', '2 5', '0.0001', 'two', '1000000'])(
  'the dose "%s" is refused',
  (dose) => {
    expect(schema.safeParse({ ...values, dose }).success).toBe(false);
  },
);

test('a dose in Devanagari digits is read exactly', () => {
  expect(schema.parse({ ...values, dose: '२.५०' }).dose).toBe('2.5');
});

test.each(['ppm', 'per acre'])('the unit "%s" drops a basis chosen before it', (unit) => {
  expect(schema.parse({ ...values, unit, doseBasis: '15L' }).doseBasis).toBeNull();
});

test('an unedited line parses to its stored values', () => {
  const { mixGroup, ...expected } = line;
  expect(schema.parse(values)).toEqual({ ...expected, mixWithLineId: null });
});
