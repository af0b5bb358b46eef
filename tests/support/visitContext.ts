/** One farmer and one colleague in a local database, for the tests of the visit commands. */
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Farmer, MemberRole, Visit } from '@/domain/records';

import { buildFarmer, buildMember, buildVisit } from './builders';
import { openLocalContext, storeRecords } from './localContext';

export const farmerId = buildFarmer().id;
export const colleague = buildMember({ name: 'Imran Shaikh' });

export async function openVisitContext(
  role: MemberRole = 'consultant',
  farmerFields: Partial<Farmer> = {},
): ReturnType<typeof openLocalContext> {
  const context = await openLocalContext(role);
  const farmer = buildFarmer({ id: farmerId, createdBy: context.memberId, ...farmerFields });
  await storeRecords(context, { farmer: [farmer], member: [colleague] });
  return context;
}

export async function storeVisit(
  context: MemberContext,
  fields: Partial<Visit> = {},
): Promise<Visit> {
  const visit = buildVisit({ farmerId, memberId: context.memberId, ...fields });
  await storeRecords(context, { visit: [visit] });
  return visit;
}

export function readVisit(
  context: MemberContext,
  visitId: string,
): Promise<RecordRow<'visit'> | null> {
  return findRecord(context.database, 'visit', visitId);
}
