import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import { combineDateAndTime, getLocalDate } from '@/domain/dates';
import type { Visit } from '@/domain/records';
import { getDefaultConsultancyId } from '@/features/consultancies/queries';
import type { RootRoutes } from '@/navigation/routes';

import { EMPTY_PURCHASE, type VisitFormValues } from './visitSchema';

type VisitFormParams = RootRoutes['VisitForm'];

/** The time of a visit on a day other than today. Its date is not used. */
const DEFAULT_TIME = new Date(2000, 0, 1, 9);

export interface VisitFormSource {
  editedVisit: Visit | null;
  farmerId: string | null;
  consultancyId: string | null;
}

/** Null when the visit to edit is gone. */
export async function getVisitFormSource(
  context: MemberContext,
  params: VisitFormParams,
): Promise<VisitFormSource | null> {
  if (params.visitId) {
    const visit = await findRecord(context.database, 'visit', params.visitId);
    if (visit === null) return null;
    return { editedVisit: visit, farmerId: visit.farmerId, consultancyId: visit.consultancyId };
  }
  if (params.consultancyId) {
    const consultancy = await findRecord(context.database, 'consultancy', params.consultancyId);
    if (consultancy) {
      return { editedVisit: null, farmerId: consultancy.farmerId, consultancyId: consultancy.id };
    }
  }
  const { farmerId = null } = params;
  const consultancyId = farmerId && (await getDefaultConsultancyId(context, { farmerId }));
  return { editedVisit: null, farmerId, consultancyId };
}

function getNewVisitValues(
  context: MemberContext,
  { farmerId, consultancyId }: VisitFormSource,
  params: VisitFormParams,
): VisitFormValues {
  const now = context.services.clock.getNow();
  const today = getLocalDate(now);
  const { date = today, status = date > today ? 'planned' : 'done' } = params;
  return {
    id: context.services.createId(),
    baseOpId: null,
    isNew: true,
    farmerId,
    consultancyId,
    memberId: context.memberId,
    scheduledAt: combineDateAndTime(date, date === today ? now : DEFAULT_TIME),
    status,
    visitType: 'field',
    observations: '',
    schedule: { lines: [], instructions: [] },
    purchase: EMPTY_PURCHASE,
    photos: { addedKeys: [], removedKeys: [] },
  };
}

function getStoredVisitValues(visit: Visit): VisitFormValues {
  const { lines, instructions, treatedAreaAcres, treatedTreeCount, waterVolumes } = visit;
  return {
    id: visit.id,
    baseOpId: visit.lastOpId,
    isNew: false,
    farmerId: visit.farmerId,
    consultancyId: visit.consultancyId,
    memberId: visit.memberId,
    scheduledAt: visit.scheduledAt,
    status: visit.status,
    visitType: visit.visitType,
    observations: visit.observations,
    schedule: { lines, instructions },
    purchase: { treatedAreaAcres, treatedTreeCount, waterVolumes },
    photos: { addedKeys: [], removedKeys: [] },
  };
}

export function getVisitFormValues(
  context: MemberContext,
  source: VisitFormSource,
  params: VisitFormParams,
): VisitFormValues {
  if (source.editedVisit === null) return getNewVisitValues(context, source, params);
  const values = getStoredVisitValues(source.editedVisit);
  if (!params.startsVisit || values.status !== 'planned') return values;
  const scheduledAt = context.services.clock.getNow().toISOString();
  return { ...values, status: 'done', memberId: context.memberId, scheduledAt };
}
