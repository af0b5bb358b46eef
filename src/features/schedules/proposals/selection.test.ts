import { MAX_LINE_COUNT } from '@/domain/limits';
import type { PrescriptionLine } from '@/domain/records';

import { buildPrescriptionLine } from '../../../../tests/support/builders';
import { getAdditionError, listProposedEntries } from './selection';

const line = buildPrescriptionLine({ id: 'line', variantId: 'variant' });
const emptySchedule = { lines: [], instructions: [] };

function isLineSelected({ flags = {}, currentLines = [] as PrescriptionLine[], choices = {} }) {
  const lines = [{ line, isInactive: false, isCovered: false, ...flags }];
  const proposal = { lines, instructions: [], pastEntryCount: 0 };
  const current = { lines: currentLines, instructions: [] };
  return listProposedEntries(proposal, current, choices)[0]?.isSelected;
}

test('a line on a covered day starts selected', () => {
  expect(isLineSelected({ flags: { isCovered: true } })).toBe(true);
});

test('an inactive line cannot be selected', () => {
  expect(isLineSelected({ flags: { isInactive: true }, choices: { line: true } })).toBe(false);
});

test('a line that the schedule already has starts unselected', () => {
  expect(isLineSelected({ currentLines: [{ ...line, id: 'other', dose: '9' }] })).toBe(false);
});

test('a duplicate can be selected on purpose', () => {
  expect(isLineSelected({ currentLines: [line], choices: { line: true } })).toBe(true);
});

test('an empty addition is refused', () => {
  expect(getAdditionError(emptySchedule, emptySchedule)).toBe('empty');
});

test.each([
  [MAX_LINE_COUNT - 1, null],
  [MAX_LINE_COUNT, 'limit'],
])('adding one line to %i gives the error %p', (lineCount, expected) => {
  const current = { lines: Array(lineCount).fill(line), instructions: [] };
  expect(getAdditionError(current, { lines: [line], instructions: [] })).toBe(expected);
});
