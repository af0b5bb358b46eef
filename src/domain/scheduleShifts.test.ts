import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { buildPrescriptionLine } from '../../tests/support/builders';
import { addDays } from './dates';
import type { PrescriptionLine } from './records';
import { groupSchedule, type Schedule } from './schedule';
import {
  appendSchedule,
  convertToTemplateSchedule,
  moveScheduleEntries,
  proposeCopiedSchedule,
  proposeTemplateSchedule,
  type ProposalContext,
  type ScheduleProposal,
} from './scheduleShifts';

function buildLine(scheduledDate: string, fields: Partial<PrescriptionLine> = {}) {
  return buildPrescriptionLine({ variantId: 'variant', scheduledDate, ...fields });
}

function buildSchedule(...dates: string[]): Schedule {
  return { lines: dates.map((date) => buildLine(date)), instructions: [] };
}

function buildMixedPair(date: string) {
  return [buildLine(date, { mixGroup: 1 }), buildLine(date, { mixGroup: 1 })];
}

function buildContext(visitDate: string, fields: Partial<ProposalContext> = {}): ProposalContext {
  const isVariantAvailable = () => true;
  return { visitDate, today: visitDate, previousSchedule: null, isVariantAvailable, ...fields };
}

function listDates(proposal: ScheduleProposal) {
  return proposal.lines.map(({ line }) => line.scheduledDate);
}

function countLinesPerTank(schedule: Schedule) {
  return groupSchedule(schedule).flatMap((day) => day.groups.map((group) => group.lines.length));
}

describe('copying a visit', () => {
  test.each([
    ['2027-03-05', '2027-03-10', '2027-03-17', '2027-03-22'],
    ['2028-02-10', '2028-02-13', '2028-02-26', '2028-02-29'],
    ['2028-02-27', '2028-03-01', '2029-02-27', '2029-03-02'],
    ['2027-06-01', '2027-06-04', '2026-12-30', '2027-01-02'],
  ])('of %s with a line on %s to %s gives %s', (sourceDate, lineDate, visitDate, expected) => {
    const context = buildContext(visitDate);
    const proposal = proposeCopiedSchedule(buildSchedule(lineDate), sourceDate, context);
    expect(listDates(proposal)).toEqual([expected]);
  });

  test('leaves out and counts past dates', () => {
    const source = buildSchedule('2027-03-04', '2027-03-05');
    const proposal = proposeCopiedSchedule(source, '2027-03-05', buildContext('2027-03-17'));
    expect([listDates(proposal), proposal.pastEntryCount]).toEqual([['2027-03-17'], 1]);
  });

  test('flags an inactive variant', () => {
    const context = buildContext('2027-03-17', { isVariantAvailable: () => false });
    const proposal = proposeCopiedSchedule(buildSchedule('2027-03-05'), '2027-03-05', context);
    expect(proposal.lines).toMatchObject([{ isInactive: true }]);
  });

  test('flags the days that the previous schedule covers', () => {
    const source = buildSchedule('2027-03-05', '2027-03-07', '2027-03-12');
    const context = buildContext('2027-03-10', { previousSchedule: source });
    const proposal = proposeCopiedSchedule(source, '2027-03-05', context);
    expect(proposal.lines.map((entry) => entry.isCovered)).toEqual([true, true, false]);
  });

  test('shifts instructions', () => {
    const instructions = [{ id: 'a', scheduledDate: '2027-03-06', text: 'Irrigate' }];
    const context = buildContext('2027-03-17');
    const proposal = proposeCopiedSchedule({ lines: [], instructions }, '2027-03-05', context);
    expect(proposal.instructions).toMatchObject([{ instruction: { scheduledDate: '2027-03-18' } }]);
  });
});

describe('a template', () => {
  const cycle = { defoliationDate: '2028-03-01' };
  const dates = ['2028-02-27', '2028-02-29', '2028-03-01', '2028-03-05'];
  const template = convertToTemplateSchedule(buildSchedule(...dates), cycle);

  test('counts negative day numbers over a leap day', () => {
    expect(template.lines.map((line) => line.dayNumber)).toEqual([-3, -1, 0, 4]);
  });

  test.each([
    ['2027-02-26', 3, ['2027-02-26', '2027-02-28']],
    ['2027-02-28', 5, ['2027-02-28', '2027-03-01']],
    ['2027-02-28', 6, ['2027-02-28', '2027-03-01', '2027-03-05']],
    ['2027-03-06', 30, []],
  ])('used on %s for %d days gives %j', (visitDate, spanDayCount, expected) => {
    const otherCycle = { defoliationDate: '2027-03-01' };
    const context = buildContext(visitDate);
    const proposal = proposeTemplateSchedule(template, otherCycle, spanDayCount, context);
    expect(listDates(proposal)).toEqual(expected);
  });

  test('restores the lines that it was made from', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -60, max: 300 })), (dayNumbers) => {
        const schedule = buildSchedule(...dayNumbers.map((day) => addDays('2028-03-01', day)));
        const saved = convertToTemplateSchedule(schedule, cycle);
        const proposal = proposeTemplateSchedule(saved, cycle, 400, buildContext('2027-12-15'));
        expect(proposal.lines.map(({ line }) => line)).toEqual(schedule.lines);
      }),
      { seed: 1 },
    );
  });
});

describe('appending a schedule', () => {
  const schedule = { lines: buildMixedPair('2027-03-05'), instructions: [] };

  test('keeps equal mix groups in separate tanks', () => {
    expect(countLinesPerTank(appendSchedule(schedule, schedule, randomUUID))).toEqual([2, 2]);
  });

  test('gives the added lines new ids', () => {
    const { lines } = appendSchedule(schedule, schedule, randomUUID);
    expect(new Set(lines.map((line) => line.id)).size).toBe(4);
  });
});

describe('moving entries', () => {
  test.each([
    [2, '2028-03-01'],
    [1, '2028-02-29'],
    [-28, '2028-01-31'],
  ])('by %d days moves only the selected line, to %s', (dayCount, expected) => {
    const lines = [buildLine('2028-02-28', { id: 'a' }), buildLine('2028-02-28')];
    const moved = moveScheduleEntries({ lines, instructions: [] }, new Set(['a']), dayCount);
    expect(moved.lines.map((line) => line.scheduledDate)).toEqual([expected, '2028-02-28']);
  });

  test('keeps a moved tank apart from the tank of its new date', () => {
    const movedLines = buildMixedPair('2027-03-05');
    const schedule = { lines: [...movedLines, ...buildMixedPair('2027-03-07')], instructions: [] };
    const moved = moveScheduleEntries(schedule, new Set(movedLines.map((line) => line.id)), 2);
    expect(countLinesPerTank(moved)).toEqual([2, 2]);
  });

  test('moves a selected instruction', () => {
    const instructions = [{ id: 'a', scheduledDate: '2027-03-06', text: 'Irrigate' }];
    const moved = moveScheduleEntries({ lines: [], instructions }, new Set(['a']), 3);
    expect(moved.instructions).toMatchObject([{ scheduledDate: '2027-03-09' }]);
  });
});
