import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getSearchTerms } from '@/domain/search';

/** Matches a column that contains `text` literally, ignoring the case of Latin letters. */
export function containsText(column: SQLWrapper, text: string): SQL {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  return sql`${column} like ${pattern} escape '\\'`;
}

/**
 * Matches rows in which each term of `query` occurs in one of the searchText columns.
 * Returns undefined, which `and` and `where` ignore, for a blank query.
 */
export function matchesSearch(query: string, ...searchTextColumns: SQLWrapper[]): SQL | undefined {
  const searchText = sql`(${sql.join(searchTextColumns, sql` || `)})`;
  return and(...getSearchTerms(query).map((term) => containsText(searchText, term)));
}

/** Like Drizzle's inArray, with one bound parameter however many values there are. */
export function isAnyOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
