import type { Consultancy, Visit } from './records';

export interface VisitAllowance {
  usedCount: number;
  plannedCount: number;
  includedCount: number | null;
  /** True when one more field visit would exceed visitsIncluded. */
  isReached: boolean;
}

/** Phone advice and cancelled visits use no contracted visit. */
export function getVisitAllowance(
  consultancy: Pick<Consultancy, 'visitsIncluded'>,
  linkedVisits: readonly Pick<Visit, 'status' | 'visitType'>[],
): VisitAllowance {
  const fieldVisits = linkedVisits.filter((visit) => visit.visitType === 'field');
  const usedCount = fieldVisits.filter((visit) => visit.status === 'done').length;
  const plannedCount = fieldVisits.filter((visit) => visit.status === 'planned').length;
  const includedCount = consultancy.visitsIncluded;
  const isReached = includedCount !== null && usedCount + plannedCount >= includedCount;
  return { usedCount, plannedCount, includedCount, isReached };
}
