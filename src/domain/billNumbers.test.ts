import { createDraftNumber, getBillPrefixError, isDraftBill } from './billNumbers';

test.each([
  ['', 1, null],
  ['GV/2026-27/', 99_999, null],
  ['GV/2026-27/', 100_000, 'number_too_long'],
  ['draft-', 1, 'reserved_prefix'],
  ['GV 27', 1, 'invalid_characters'],
  ['बिल', 1, 'invalid_characters'],
])('the prefix "%s" with the number %d gives %s', (prefix, nextBillNo, expected) => {
  expect(getBillPrefixError(prefix, nextBillNo)).toBe(expected);
});

test('a draft number comes from the bill id', () => {
  expect(createDraftNumber('0b6f1c1e-52a4-4d0e-9c53-1d2e3f4a7f3a')).toBe('DRAFT-7F3A');
});

test.each([
  ['DRAFT-7F3A', true],
  ['GV-7', false],
])('isDraftBill for the number %s is %s', (number, expected) => {
  expect(isDraftBill({ number, draftNumber: 'DRAFT-7F3A' })).toBe(expected);
});
