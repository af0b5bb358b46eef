import { MAX_LINE_COUNT } from '@/domain/limits';
import type { Schedule } from '@/domain/schedule';
import type { ScheduleProposal } from '@/domain/scheduleShifts';

export interface ProposedEntry {
  id: string;
  isInactive: boolean;
  isCovered: boolean;
  /** The schedule being edited already has this entry on the same date. */
  isDuplicate: boolean;
  isSelected: boolean;
}

/**
 * An inactive entry is never selected. A duplicate starts unselected, so that copying twice does
 * not double a dose. `choices` holds what the consultant changed, by entry id.
 */
export function listProposedEntries(
  proposal: ScheduleProposal,
  current: Schedule,
  choices: Record<string, boolean>,
): ProposedEntry[] {
  const lineEntries = proposal.lines.map(({ line, ...flags }) => ({
    ...flags,
    id: line.id,
    isDuplicate: current.lines.some(
      ({ scheduledDate, variantId, method }) =>
        scheduledDate === line.scheduledDate &&
        variantId === line.variantId &&
        method === line.method,
    ),
  }));
  const instructionEntries = proposal.instructions.map(({ instruction, isCovered }) => ({
    id: instruction.id,
    isCovered,
    isInactive: false,
    isDuplicate: current.instructions.some(
      ({ scheduledDate, text }) =>
        scheduledDate === instruction.scheduledDate && text === instruction.text,
    ),
  }));
  return [...lineEntries, ...instructionEntries].map((entry) => ({
    ...entry,
    isSelected: !entry.isInactive && (choices[entry.id] ?? !entry.isDuplicate),
  }));
}

/** Returns the proposal's lines and instructions that `entries` lists. */
export function pickEntries(proposal: ScheduleProposal, entries: ProposedEntry[]): Schedule {
  const ids = new Set(entries.map((entry) => entry.id));
  return {
    lines: proposal.lines.map(({ line }) => line).filter(({ id }) => ids.has(id)),
    instructions: proposal.instructions
      .map(({ instruction }) => instruction)
      .filter(({ id }) => ids.has(id)),
  };
}

export function getAdditionError(current: Schedule, addition: Schedule): 'empty' | 'limit' | null {
  if (addition.lines.length + addition.instructions.length === 0) return 'empty';
  const isOverLimit =
    current.lines.length + addition.lines.length > MAX_LINE_COUNT ||
    current.instructions.length + addition.instructions.length > MAX_LINE_COUNT;
  return isOverLimit ? 'limit' : null;
}
