import type { ScheduledLine } from './schedule';
import { createEntryIdSource, groupSchedule } from './schedule';

function buildLine(id: string, fields: Partial<ScheduledLine> = {}): ScheduledLine {
  return { id, scheduledDate: '2027-03-05', method: 'spray', mixGroup: null, ...fields };
}

function describeGroups(lines: ScheduledLine[]) {
  return groupSchedule({ lines, instructions: [] }).flatMap((day) =>
    day.groups.map((group) => `${group.lines.map((line) => line.id).join('+')} ${group.mixing}`),
  );
}

test('lines are ordered by date, then by entry', () => {
  const lines = [buildLine('c', { scheduledDate: '2027-03-10' }), buildLine('b'), buildLine('a')];
  expect(describeGroups(lines)).toEqual(['b separately', 'a separately', 'c null']);
});

test('a mix group takes the position of its first line', () => {
  const lines = [buildLine('a', { mixGroup: 1 }), buildLine('b'), buildLine('c', { mixGroup: 1 })];
  expect(describeGroups(lines)).toEqual(['a+c together', 'b separately']);
});

test('lines with different methods are never mixed', () => {
  const lines = [buildLine('a', { mixGroup: 1 }), buildLine('b', { mixGroup: 1, method: 'drip' })];
  expect(describeGroups(lines)).toEqual(['a separately', 'b separately']);
});

test('a date with only an instruction is listed', () => {
  const instruction = { id: 'a', scheduledDate: '2027-03-05', text: 'Irrigate' };
  expect(groupSchedule({ lines: [], instructions: [instruction] })).toEqual([
    { date: '2027-03-05', groups: [], instructions: [instruction] },
  ]);
});

describe('createEntryIdSource', () => {
  it('numbers the entries of an empty schedule from 1', () => {
    const createId = createEntryIdSource({ lines: [], instructions: [] });

    expect([createId(), createId()]).toEqual(['1', '2']);
  });

  it('skips the ids of remaining lines and instructions', () => {
    const instruction = { id: '4', scheduledDate: '2027-03-05', text: 'Irrigate' };
    const createId = createEntryIdSource({ lines: [buildLine('3')], instructions: [instruction] });

    expect(createId()).toBe('5');
  });
});
