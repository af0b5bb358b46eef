/** Moves schedules between dates: copied visits, templates and postponed lines. */
import { addDays, countDaysBetween, isDateInRange } from './dates';
import { groupBy } from './groupBy';
import type { CalendarDate, Instruction, PrescriptionLine, ScheduleTemplate } from './records';
import {
  getScheduleRange,
  getTankKey,
  getUnusedMixGroup,
  type Schedule,
  type ScheduledLine,
} from './schedule';
import { getDateOfDayNumber, getDayNumber, type CycleAnchor } from './seasons';

export type TemplateSchedule = Pick<ScheduleTemplate, 'lines' | 'instructions'>;

export interface ProposalContext {
  visitDate: CalendarDate;
  today: CalendarDate;
  /** The farmer's previous schedule, which covers the days from its first date to its last. */
  previousSchedule: Schedule | null;
  isVariantAvailable: (variantId: string) => boolean;
}

export interface ScheduleProposal {
  lines: { line: PrescriptionLine; isInactive: boolean; isCovered: boolean }[];
  instructions: { instruction: Instruction; isCovered: boolean }[];
  /** The number of lines and instructions left out because their dates are before today. */
  pastEntryCount: number;
}

interface DatedEntry {
  scheduledDate: CalendarDate;
}

function shiftEntry<Entry extends DatedEntry>(entry: Entry, dayCount: number): Entry {
  return { ...entry, scheduledDate: addDays(entry.scheduledDate, dayCount) };
}

function createProposal(schedule: Schedule, context: ProposalContext): ScheduleProposal {
  const coveredRange = context.previousSchedule && getScheduleRange(context.previousSchedule);
  const isCovered = (entry: DatedEntry): boolean =>
    coveredRange !== null && isDateInRange(entry.scheduledDate, coveredRange);
  const isPast = (entry: DatedEntry): boolean => entry.scheduledDate < context.today;
  return {
    lines: schedule.lines
      .filter((line) => !isPast(line))
      .map((line) => ({
        line,
        isInactive: !context.isVariantAvailable(line.variantId),
        isCovered: isCovered(line),
      })),
    instructions: schedule.instructions
      .filter((instruction) => !isPast(instruction))
      .map((instruction) => ({ instruction, isCovered: isCovered(instruction) })),
    pastEntryCount: [...schedule.lines, ...schedule.instructions].filter(isPast).length,
  };
}

/** Each entry keeps its distance from the visit date. */
export function proposeCopiedSchedule(
  source: Schedule,
  sourceVisitDate: CalendarDate,
  context: ProposalContext,
): ScheduleProposal {
  const dayCount = countDaysBetween(sourceVisitDate, context.visitDate);
  const lines = source.lines.map((line) => shiftEntry(line, dayCount));
  const instructions = source.instructions.map((entry) => shiftEntry(entry, dayCount));
  return createProposal({ lines, instructions }, context);
}

/** Takes the entries of `spanDayCount` days, of which the visit date is the first. */
export function proposeTemplateSchedule(
  template: TemplateSchedule,
  cycle: CycleAnchor,
  spanDayCount: number,
  context: ProposalContext,
): ScheduleProposal {
  const firstDayNumber = getDayNumber(cycle, context.visitDate);
  const selectEntries = <Entry extends { dayNumber: number }>(
    entries: Entry[],
  ): (Omit<Entry, 'dayNumber'> & DatedEntry)[] =>
    entries
      .filter(
        ({ dayNumber }) => dayNumber >= firstDayNumber && dayNumber < firstDayNumber + spanDayCount,
      )
      .map(({ dayNumber, ...entry }) => ({
        ...entry,
        scheduledDate: getDateOfDayNumber(cycle, dayNumber),
      }));
  return createProposal(
    { lines: selectEntries(template.lines), instructions: selectEntries(template.instructions) },
    context,
  );
}

export function convertToTemplateSchedule(
  schedule: Schedule,
  cycle: CycleAnchor,
): TemplateSchedule {
  const convertEntry = <Entry extends DatedEntry>({
    scheduledDate,
    ...entry
  }: Entry): Omit<Entry, 'scheduledDate'> & { dayNumber: number } => ({
    ...entry,
    dayNumber: getDayNumber(cycle, scheduledDate),
  });
  return {
    lines: schedule.lines.map(convertEntry),
    instructions: schedule.instructions.map(convertEntry),
  };
}

/**
 * Renumbers the mix groups of `addedLines`, so that a line arriving on a date never joins a tank
 * that the consultant did not put it in.
 */
function separateMixGroups<Line extends ScheduledLine>(
  addedLines: readonly Line[],
  existingLines: readonly ScheduledLine[],
): Line[] {
  const occupiedGroups: Pick<ScheduledLine, 'mixGroup'>[] = [...existingLines];
  const mixGroupsByTank = new Map<string, number>();
  for (const [tankKey, tankLines] of groupBy(addedLines, getTankKey)) {
    if (tankLines.length === 1) continue;
    const mixGroup = getUnusedMixGroup(occupiedGroups);
    occupiedGroups.push({ mixGroup });
    mixGroupsByTank.set(tankKey, mixGroup);
  }
  return addedLines.map((line) => ({
    ...line,
    mixGroup: mixGroupsByTank.get(getTankKey(line)) ?? null,
  }));
}

/** Appends the entries of `addition` with new ids and with mix groups of their own. */
export function appendSchedule(
  schedule: Schedule,
  addition: Schedule,
  createId: () => string,
): Schedule {
  const addedLines = addition.lines.map((line) => ({ ...line, id: createId() }));
  const addedInstructions = addition.instructions.map((entry) => ({ ...entry, id: createId() }));
  return {
    lines: [...schedule.lines, ...separateMixGroups(addedLines, schedule.lines)],
    instructions: [...schedule.instructions, ...addedInstructions],
  };
}

/** Moves the lines and instructions with the given ids, and keeps the entry order. */
export function moveScheduleEntries<Line extends ScheduledLine>(
  schedule: Schedule<Line>,
  entryIds: ReadonlySet<string>,
  dayCount: number,
): Schedule<Line> {
  if (dayCount === 0) return schedule;
  const movedLines = separateMixGroups(
    schedule.lines.filter(({ id }) => entryIds.has(id)).map((line) => shiftEntry(line, dayCount)),
    schedule.lines.filter(({ id }) => !entryIds.has(id)),
  );
  const movedLinesById = new Map(movedLines.map((line) => [line.id, line]));
  return {
    lines: schedule.lines.map((line) => movedLinesById.get(line.id) ?? line),
    instructions: schedule.instructions.map((entry) =>
      entryIds.has(entry.id) ? shiftEntry(entry, dayCount) : entry,
    ),
  };
}
