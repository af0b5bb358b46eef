import { compareDates, type DateRange } from './dates';
import { groupBy } from './groupBy';
import type { ApplicationMethod, CalendarDate, Instruction, PrescriptionLine } from './records';

export type ScheduledLine = Pick<PrescriptionLine, 'id' | 'scheduledDate' | 'method' | 'mixGroup'>;

export interface Schedule<Line = PrescriptionLine> {
  lines: Line[];
  instructions: Instruction[];
}

/** The lines that go into one tank. */
export interface LineGroup<Line = PrescriptionLine> {
  method: ApplicationMethod;
  /** Null for a date's only line. */
  mixing: 'together' | 'separately' | null;
  lines: Line[];
}

export interface ScheduleDay<Line = PrescriptionLine> {
  date: CalendarDate;
  groups: LineGroup<Line>[];
  instructions: Instruction[];
}

/**
 * Returns a source of ids for the schedule's new lines and instructions. An id need only be unique
 * within its schedule, and UUIDs would make a first sync two fifths larger.
 */
export function createEntryIdSource({
  lines,
  instructions,
}: Schedule<Pick<PrescriptionLine, 'id'>>): () => string {
  const usedIds = new Set([...lines, ...instructions].map((entry) => entry.id));
  let lastNumber = usedIds.size;
  return () => {
    do lastNumber += 1;
    while (usedIds.has(String(lastNumber)));
    return String(lastNumber);
  };
}

/** Lines share a key when they have the same date, method and mixGroup. */
export function getTankKey(line: ScheduledLine): string {
  return line.mixGroup === null ? line.id : `${line.scheduledDate}/${line.method}/${line.mixGroup}`;
}

function groupLinesByTank<Line extends ScheduledLine>(dayLines: Line[]): LineGroup<Line>[] {
  const singleLineMixing = dayLines.length > 1 ? 'separately' : null;
  return [...groupBy(dayLines, getTankKey).values()].map((lines) => ({
    method: lines[0].method,
    mixing: lines.length > 1 ? 'together' : singleLineMixing,
    lines,
  }));
}

function listScheduleDates(schedule: Schedule<ScheduledLine>): CalendarDate[] {
  const entries = [...schedule.lines, ...schedule.instructions];
  return [...new Set(entries.map((entry) => entry.scheduledDate))].sort(compareDates);
}

/** Orders by date, then by entry. A mix group takes the position of its first line. */
export function groupSchedule<Line extends ScheduledLine>(
  schedule: Schedule<Line>,
): ScheduleDay<Line>[] {
  const linesByDate = groupBy(schedule.lines, (line) => line.scheduledDate);
  const instructionsByDate = groupBy(schedule.instructions, (entry) => entry.scheduledDate);
  return listScheduleDates(schedule).map((date) => ({
    date,
    groups: groupLinesByTank(linesByDate.get(date) ?? []),
    instructions: instructionsByDate.get(date) ?? [],
  }));
}

/** Returns the first and the last date, or null for an empty schedule. */
export function getScheduleRange(schedule: Schedule<ScheduledLine>): DateRange | null {
  const dates = listScheduleDates(schedule);
  const startDate = dates[0];
  return startDate === undefined ? null : { startDate, endDate: dates.at(-1) ?? startDate };
}

/** Returns the lowest mixGroup that none of the lines uses. */
export function getUnusedMixGroup(lines: readonly Pick<ScheduledLine, 'mixGroup'>[]): number {
  const usedGroups = new Set(lines.map((line) => line.mixGroup));
  let mixGroup = 1;
  while (usedGroups.has(mixGroup)) mixGroup += 1;
  return mixGroup;
}
