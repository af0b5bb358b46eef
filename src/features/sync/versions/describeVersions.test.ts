import { i18n } from '@/i18n';
import { createFormatter } from '@/i18n/formatter';

import {
  buildBill,
  buildFarmer,
  buildPayment,
  buildPrescriptionLine,
  buildVisit,
} from '../../../../tests/support/builders';
import { buildCatalog } from '../../../../tests/support/catalog';
import { openLocalContext, storeRecords } from '../../../../tests/support/localContext';
import {
  compareFields,
  formatRecordTitle,
  splitSharedLines,
  summarizeLoss,
  type RecordVersions,
} from './describeVersions';
import { formatSyncError } from './formatSyncError';
import { readReferences } from './references';

const context = {
  t: i18n.getFixedT('en'),
  format: createFormatter({ language: 'en', currency: 'INR' }),
  references: { names: {}, periods: {} },
};
const farmer = buildFarmer({ name: 'Anita Shinde', village: 'Jat', notes: '' });

function findField(versions: RecordVersions, name: string, formatContext = context) {
  return compareFields(versions, formatContext).find((field) => field.name === name);
}

test('a visit’s lines show product names, dates and doses', async () => {
  const localContext = await openLocalContext();
  const catalog = buildCatalog();
  await storeRecords(localContext, catalog);
  const line = buildPrescriptionLine({
    variantId: catalog.variant[0].id,
    dose: '2.5',
    unit: 'g',
    doseBasis: '1L',
    method: 'spray',
    scheduledDate: '2027-03-05',
  });
  const version = buildVisit({
    farmerId: farmer.id,
    memberId: localContext.memberId,
    lines: [line],
  });
  const references = await readReferences(localContext.database, [version]);

  const field = findField({ entity: 'visit', version, keptVersion: null }, 'lines', {
    ...context,
    references,
  });

  expect(field?.lines).toEqual([
    { title: expect.stringContaining('Leafguard'), value: '2.5 g per L', detail: '5 Mar · Spray' },
  ]);
});

test('a differing amount is formatted in both versions', () => {
  const version = buildPayment({ billId: 'bill', amount: 124_670_50 });
  const keptVersion = { ...version, amount: 500_00 };

  expect(findField({ entity: 'payment', version, keptVersion }, 'amount')).toMatchObject({
    lines: ['₹1,24,670.50'],
    keptLines: ['₹500.00'],
  });
});

test('the id of a record that the phone lacks is not shown', () => {
  const version = buildBill({ farmerId: farmer.id });

  expect(findField({ entity: 'bill', version, keptVersion: null }, 'farmerId')?.lines).toEqual([
    'Not on this phone',
  ]);
});

test('a title omits a name that the phone lacks', () => {
  const version = buildVisit({ farmerId: farmer.id, memberId: 'member' });

  expect(formatRecordTitle({ entity: 'visit', version, keptVersion: null }, context)).toBe('Visit');
});

test('a field that a payload omits is no difference', () => {
  const versions = {
    entity: 'farmer',
    version: { village: 'Mohol' },
    keptVersion: farmer,
  } as const;

  expect(compareFields(versions, context)).toEqual([
    { name: 'village', lines: ['Mohol'], keptLines: ['Jat'] },
  ]);
});

test('an emptied field is a difference', () => {
  const versions = { entity: 'farmer', version: { village: '' }, keptVersion: farmer } as const;

  expect(compareFields(versions, context)).toEqual([
    { name: 'village', lines: [], keptLines: ['Jat'] },
  ]);
});

describe('splitSharedLines', () => {
  const neem = { title: 'Neem oil', value: '3 ml per L' };
  const boron = { title: 'Boron', value: '1 g per L' };
  const strongerBoron = { ...boron, value: '2 g per L' };

  test('separates a changed item from an unchanged one', () => {
    expect(
      splitSharedLines({ name: 'lines', lines: [neem, boron], keptLines: [neem, strongerBoron] }),
    ).toEqual([
      { name: 'lines', lines: [boron], keptLines: [strongerBoron] },
      { name: 'lines', lines: [neem], keptLines: null },
    ]);
  });

  test('reports a repeated item that the kept version holds once', () => {
    expect(splitSharedLines({ name: 'lines', lines: [neem, neem], keptLines: [neem] })).toEqual([
      { name: 'lines', lines: [neem], keptLines: [] },
      { name: 'lines', lines: [neem], keptLines: null },
    ]);
  });

  test('keeps both lists whole when only their order differs', () => {
    const field = { name: 'lines' as const, lines: [neem, boron], keptLines: [boron, neem] };

    expect(splitSharedLines(field)).toEqual([field]);
  });
});

test.each([
  ['scheduledAt', 'next week', 'next week'],
  ['status', 'postponed', 'postponed'],
  ['lines', [{ dose: 'plenty' }], '{"dose":"plenty"}'],
  ['treatedAreaAcres', '1e999', '1e999'],
])('an invalid %s is shown verbatim', (name, value, expectedLine) => {
  const versions = { entity: 'visit', version: { [name]: value }, keptVersion: null } as const;

  expect(findField(versions, name)?.lines).toEqual([expectedLine]);
});

test.each([
  [
    { keptVersion: { ...farmer, village: 'Mohol', notes: 'Moved' }, isDelete: false },
    'Differs: Village, Notes',
  ],
  [{ keptVersion: farmer, isDelete: false }, 'No visible difference'],
  [{ keptVersion: farmer, isDelete: true }, 'Not deleted, because someone edited it later'],
  [{ keptVersion: null, isDelete: false }, 'Deleted or no longer shared'],
])('summary %# of a losing version', (loss, expectedSummary) => {
  expect(summarizeLoss({ entity: 'farmer', version: farmer, ...loss }, context)).toBe(
    expectedSummary,
  );
});

test('a general refusal names the field that the server reported', () => {
  const error = { code: 'invalid_field', field: 'lines.0.dose', message: '' };

  expect(formatSyncError(error, 'visit', context)).toMatch(/Check: Items$/);
});
