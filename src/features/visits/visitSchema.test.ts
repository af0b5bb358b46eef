import { buildPrescriptionLine } from '../../../tests/support/builders';
import { openLocalContext } from '../../../tests/support/localContext';
import { loadVisitFormValues } from '../../../tests/support/visits';
import { visitSchema, type VisitFormValues } from './visitSchema';

async function listErrorMessages(changes: Partial<VisitFormValues>) {
  const values = await loadVisitFormValues(await openLocalContext(), { farmerId: 'farmer' });
  const { error } = visitSchema.safeParse({ ...values, ...changes });
  return error?.issues.map((issue) => issue.message) ?? [];
}

function createLines(count: number) {
  return Array.from({ length: count }, () => buildPrescriptionLine({ variantId: 'variant' }));
}

test('a visit needs a farmer', async () => {
  expect(await listErrorMessages({ farmerId: null })).toEqual(['visits.form.farmerRequired']);
});

test('a visit needs a date', async () => {
  expect(await listErrorMessages({ scheduledAt: '' })).toEqual(['validation.dateRequired']);
});

test.each([{ variantId: '' }, { dose: '0' }, { dose: '' }, { scheduledDate: '' }])(
  'a line with %j is refused',
  async (fields) => {
    const lines = [buildPrescriptionLine({ variantId: 'variant', ...fields })];

    expect(await listErrorMessages({ schedule: { lines, instructions: [] } })).toEqual([
      'visits.form.incompleteLine',
    ]);
  },
);

test('a visit holds 300 lines', async () => {
  const schedule = { lines: createLines(300), instructions: [] };

  expect(await listErrorMessages({ schedule })).toEqual([]);
});

test('a visit with 301 lines is refused', async () => {
  const schedule = { lines: createLines(301), instructions: [] };

  expect(await listErrorMessages({ schedule })).toEqual([
    expect.stringContaining('visits.form.tooManyLines'),
  ]);
});

test('observations over 10,000 characters are refused', async () => {
  expect(await listErrorMessages({ observations: 'x'.repeat(10_001) })).toEqual([
    expect.stringContaining('validation.tooLong'),
  ]);
});
