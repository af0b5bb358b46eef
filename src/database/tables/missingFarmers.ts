import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The farmers that a local bill references and that have no row: they have not arrived yet, or have
 * been removed. A count of bills subtracts their bills instead of looking up each bill's farmer.
 */
export const missingFarmers = sqliteTable('missingFarmers', {
  farmerId: text().primaryKey(),
});
