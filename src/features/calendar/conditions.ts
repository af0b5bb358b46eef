import { and, eq, gte, lt, type Column, type SQL } from 'drizzle-orm';

import { visits } from '@/database/tables/visits';
import { getRangeBounds, type DateRange } from '@/domain/dates';

/** Matches the visits whose local date is in `range`. */
export function isVisitInRange(range: DateRange): SQL | undefined {
  const { start, end } = getRangeBounds(range);
  return and(gte(visits.scheduledAt, start), lt(visits.scheduledAt, end));
}

/** A null `memberId` matches every row. */
export function matchesMember(column: Column, memberId: string | null): SQL | undefined {
  return memberId === null ? undefined : eq(column, memberId);
}
