import { groupSchedule, type Schedule } from '@/domain/schedule';

import { buildPrescriptionLine } from '../../../../tests/support/builders';
import { findMixPartnerId, listJoinableTanks, removeEntry, saveLine } from './scheduleEdits';

function buildLine(id: string, fields = {}) {
  return buildPrescriptionLine({ id, variantId: id, scheduledDate: '2027-03-05', ...fields });
}

function listTankIds(schedule: Schedule) {
  return groupSchedule(schedule).flatMap((day) =>
    day.groups.map((group) => group.lines.map(({ id }) => id)),
  );
}

const separateSchedule = { lines: [buildLine('a'), buildLine('b')], instructions: [] };
const mixedSchedule = {
  lines: [buildLine('a', { mixGroup: 1 }), buildLine('b', { mixGroup: 1 })],
  instructions: [],
};

test('a new line is applied separately unless it names a partner', () => {
  const schedule = saveLine(mixedSchedule, { ...buildLine('c'), mixWithLineId: null });
  expect(listTankIds(schedule)).toEqual([['a', 'b'], ['c']]);
});

test('mixing with a separate line makes a tank of those two only', () => {
  const schedule = saveLine(separateSchedule, { ...buildLine('c'), mixWithLineId: 'b' });
  expect(listTankIds(schedule)).toEqual([['a'], ['b', 'c']]);
});

test('mixing with a mixed line joins its tank', () => {
  const schedule = saveLine(mixedSchedule, { ...buildLine('c'), mixWithLineId: 'a' });
  expect(listTankIds(schedule)).toEqual([['a', 'b', 'c']]);
});

test('a line that changes date does not join the tank with its old mixGroup there', () => {
  const laterLine = buildLine('c', { mixGroup: 1, scheduledDate: '2027-03-06' });
  const input = { ...buildLine('b', { scheduledDate: '2027-03-06' }), mixWithLineId: 'a' };
  const schedule = saveLine(
    { ...mixedSchedule, lines: [...mixedSchedule.lines, laterLine] },
    input,
  );
  expect(listTankIds(schedule)).toEqual([['a'], ['b'], ['c']]);
});

test('an edited line keeps its index', () => {
  const schedule = saveLine(separateSchedule, {
    ...buildLine('a', { dose: '3' }),
    mixWithLineId: null,
  });
  expect(schedule.lines.map(({ id, dose }) => [id, dose])).toEqual([
    ['a', '3'],
    ['b', '2'],
  ]);
});

test('only tanks of the same date and method can be joined', () => {
  const lines = [
    buildLine('a'),
    buildLine('b', { method: 'drench' }),
    buildLine('c', { scheduledDate: '2027-03-06' }),
    buildLine('d'),
  ];
  expect(listJoinableTanks(lines, buildLine('d'))).toEqual([[lines[0]]]);
});

test('two separate lines are not partners', () => {
  expect(findMixPartnerId(separateSchedule.lines, buildLine('a'))).toBeNull();
});

test('removeEntry removes only the entry with that id', () => {
  expect(listTankIds(removeEntry(mixedSchedule, 'a'))).toEqual([['b']]);
});
