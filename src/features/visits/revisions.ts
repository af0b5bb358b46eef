import { getLocalDate } from '@/domain/dates';
import type { Instant, Visit } from '@/domain/records';
import type { RecordInput } from '@/sync/writer';

/** Lists values instead of objects, because a pulled line orders its keys differently. */
function serializePrintedContent(visit: RecordInput<'visit'>): string {
  return JSON.stringify([
    visit.farmerId,
    visit.cycleId,
    visit.memberId,
    getLocalDate(visit.scheduledAt),
    visit.status === 'cancelled',
    visit.visitType,
    visit.observations,
    visit.lines.map((line) => [
      line.scheduledDate,
      line.variantId,
      line.dose,
      line.unit,
      line.doseBasis,
      line.method,
      line.mixGroup,
      line.note,
    ]),
    visit.instructions.map(({ scheduledDate, text }) => [scheduledDate, text]),
    visit.treatedAreaAcres,
    visit.treatedTreeCount,
    visit.waterVolumes.map(({ method, litresPerAcre }) => [method, litresPerAcre]),
  ]);
}

/** Returns `now` when `editedVisit` changes what an already shared PDF printed. */
export function getRevisedAt(
  storedVisit: Visit | null,
  editedVisit: RecordInput<'visit'>,
  now: Instant,
): Instant | null {
  if (storedVisit === null) return null;
  const isRevised =
    storedVisit.pdfGeneratedAt !== null &&
    serializePrintedContent(storedVisit) !== serializePrintedContent(editedVisit);
  return isRevised ? now : storedVisit.revisedAt;
}

/** True when the farmer's latest PDF lacks a change. */
export function isPdfOutdated({ revisedAt, pdfGeneratedAt }: Visit): boolean {
  return revisedAt !== null && pdfGeneratedAt !== null && revisedAt > pdfGeneratedAt;
}
