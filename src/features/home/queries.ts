import { and, asc, count, desc, eq, ne } from 'drizzle-orm';

import { listRecords } from '@/database/rows';
import { farmers } from '@/database/tables/farmers';
import { variants } from '@/database/tables/variants';
import { visits } from '@/database/tables/visits';
import type { MemberContext } from '@/database/types';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { Bill, CalendarDate, Instant } from '@/domain/records';
import { isVisitInRange } from '@/features/calendar/conditions';
import { selectVisitSummaries, type VisitSummary } from '@/features/calendar/queries';
import { hasAnyFarmer } from '@/features/farmers/listQueries';
import { parseFormDraft, type FormDraft } from '@/forms/formDrafts';
import { listDrafts } from '@/sync/drafts';

const MAX_VISIT_CARD_COUNT = 20;

export interface TodayVisits {
  summaries: VisitSummary[];
  totalCount: number;
}

/** Omits cancelled visits. Planned visits come first, the member's own before a colleague's. */
export async function getTodayVisits(
  { database, memberId }: MemberContext,
  { today }: { today: CalendarDate },
): Promise<TodayVisits> {
  const condition = and(
    isVisitInRange({ startDate: today, endDate: today }),
    ne(visits.status, 'cancelled'),
  );
  const summaries = await selectVisitSummaries(database, {
    condition,
    order: [
      desc(eq(visits.status, 'planned')),
      desc(eq(visits.memberId, memberId)),
      asc(visits.scheduledAt),
    ],
    limit: MAX_VISIT_CARD_COUNT,
  });
  const [totals] = await database
    .select({ visitCount: count() })
    .from(visits)
    .innerJoin(farmers, eq(farmers.id, visits.farmerId))
    .where(condition);
  return { summaries, totalCount: totals?.visitCount ?? 0 };
}

export interface UnfinishedForm extends Pick<FormDraft, 'routeName' | 'params'> {
  draftKey: string;
  updatedAt: Instant;
  /** The farmer's name, or else the name typed in the form. Empty when there is neither. */
  subject: string;
}

function getText(value: unknown): string {
  return typeof value === 'string' ? value : '';
}

function getFarmerId({ values, params }: FormDraft, draftBills: readonly Bill[]): string {
  const bill = draftBills.find(({ id }) => id === params.billId);
  return getText(values.farmerId ?? params.farmerId ?? bill?.farmerId);
}

/** Returns the most recently edited form first. */
export async function listUnfinishedForms({ database }: MemberContext): Promise<UnfinishedForm[]> {
  const drafts = (await listDrafts(database)).flatMap(({ key, value, updatedAt }) => {
    const draft = parseFormDraft(value);
    return draft ? [{ ...draft, draftKey: key, updatedAt }] : [];
  });
  const billIds = drafts.map(({ params }) => getText(params.billId));
  const draftBills = await listRecords(database, 'bill', billIds);
  const farmerIds = drafts.map((draft) => getFarmerId(draft, draftBills));
  const draftFarmers = await listRecords(database, 'farmer', farmerIds);
  return drafts.map(({ draftKey, updatedAt, ...draft }, index) => {
    const farmer = draftFarmers.find(({ id }) => id === farmerIds[index]);
    const typedName = getText(draft.values.name ?? draft.values.label);
    const subject = farmer ? getFarmerDisplayName(farmer) : typedName;
    return { draftKey, updatedAt, routeName: draft.routeName, params: draft.params, subject };
  });
}

export async function getSetupProgress(
  context: MemberContext,
): Promise<{ hasCatalog: boolean; hasFarmer: boolean }> {
  const firstVariants = await context.database.select({ id: variants.id }).from(variants).limit(1);
  return { hasCatalog: firstVariants.length > 0, hasFarmer: await hasAnyFarmer(context) };
}
