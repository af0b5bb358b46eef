import { groupBy } from '@/domain/groupBy';
import type { Instruction, PrescriptionLine } from '@/domain/records';
import { getTankKey, getUnusedMixGroup, type Schedule } from '@/domain/schedule';

type LinePlacement = Pick<PrescriptionLine, 'id' | 'scheduledDate' | 'method'>;

export interface LineInput extends Omit<PrescriptionLine, 'mixGroup'> {
  /** A line of the tank that this line joins. Null applies it separately. */
  mixWithLineId: string | null;
}

function upsertEntry<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry];
  return entries.map((other) => (other.id === entry.id ? entry : other));
}

function canMix(line: LinePlacement, other: LinePlacement): boolean {
  return (
    other.id !== line.id &&
    other.scheduledDate === line.scheduledDate &&
    other.method === line.method
  );
}

/** Returns the other lines of the same date and method, grouped by tank. */
export function listJoinableTanks(
  lines: PrescriptionLine[],
  line: LinePlacement,
): [PrescriptionLine, ...PrescriptionLine[]][] {
  const otherLines = lines.filter((other) => canMix(line, other));
  return [...groupBy(otherLines, getTankKey).values()];
}

/** Returns the first other line in the tank of `line`. */
export function findMixPartnerId(lines: PrescriptionLine[], line: PrescriptionLine): string | null {
  const tankKey = getTankKey(line);
  return lines.find((other) => other.id !== line.id && getTankKey(other) === tankKey)?.id ?? null;
}

/** Adds or replaces a line. A mixWithLineId of another date or method leaves it separate. */
export function saveLine(schedule: Schedule, { mixWithLineId, ...line }: LineInput): Schedule {
  const partner = schedule.lines.find((other) => other.id === mixWithLineId && canMix(line, other));
  if (!partner) {
    return { ...schedule, lines: upsertEntry(schedule.lines, { ...line, mixGroup: null }) };
  }
  const mixGroup = partner.mixGroup ?? getUnusedMixGroup(schedule.lines);
  const lines = upsertEntry(schedule.lines, { ...partner, mixGroup });
  return { ...schedule, lines: upsertEntry(lines, { ...line, mixGroup }) };
}

export function saveInstruction(schedule: Schedule, instruction: Instruction): Schedule {
  return { ...schedule, instructions: upsertEntry(schedule.instructions, instruction) };
}

export function removeEntry(schedule: Schedule, entryId: string): Schedule {
  return {
    lines: schedule.lines.filter(({ id }) => id !== entryId),
    instructions: schedule.instructions.filter(({ id }) => id !== entryId),
  };
}
