import { sql, type Column, type SQL } from 'drizzle-orm';

import type { MinorUnits } from '@/domain/records';

/** Counts the selected rows that also match `condition`. */
export function countWhere(condition: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

/** No rows give 0. */
export function sumColumn(column: Column): SQL<MinorUnits> {
  return sql<MinorUnits>`coalesce(sum(${column}), 0)`;
}
