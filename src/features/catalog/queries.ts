import { and, count, desc, eq, ne, sql } from 'drizzle-orm';

import { products } from '@/database/tables/products';
import { productTypes } from '@/database/tables/productTypes';
import { seasonCycles } from '@/database/tables/seasonCycles';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import type { MemberContext } from '@/database/types';
import { getCropKey } from '@/domain/crops';
import { groupBy } from '@/domain/groupBy';
import type { ProductType } from '@/domain/records';

import { LEVELS, type ItemReference } from './levels';

const MAX_CROP_SUGGESTION_COUNT = 6;

export function listProductTypes({ database }: MemberContext): Promise<ProductType[]> {
  return database
    .select()
    .from(productTypes)
    .orderBy(sql`${productTypes.name} collate nocase`, productTypes.id);
}

/** Counts the variants at or under an item that new lines may use, which deactivating it hides. */
export async function countAvailableVariants(
  { database }: MemberContext,
  { level, id }: ItemReference,
): Promise<number> {
  const activeConditions = Object.values(LEVELS).map(({ table }) => eq(table.active, true));
  const [row] = await database
    .select({ variantCount: count() })
    .from(variants)
    .innerJoin(subProducts, eq(subProducts.id, variants.subProductId))
    .innerJoin(products, eq(products.id, subProducts.productId))
    .innerJoin(productTypes, eq(productTypes.id, products.typeId))
    .where(and(eq(LEVELS[level].table.id, id), ...activeConditions));
  return row?.variantCount ?? 0;
}

/** The most frequent crops of the seasons, each under its most frequent name. */
export async function listSeasonCrops({ database }: MemberContext): Promise<string[]> {
  const rows = await database
    .select({ crop: seasonCycles.crop, cycleCount: count() })
    .from(seasonCycles)
    .where(ne(seasonCycles.crop, ''))
    .groupBy(seasonCycles.crop)
    .orderBy(desc(count()), seasonCycles.crop);
  return [...groupBy(rows, ({ crop }) => getCropKey(crop)).values()]
    .map((cropRows) => ({
      crop: cropRows[0].crop,
      cycleCount: cropRows.reduce((sum, row) => sum + row.cycleCount, 0),
    }))
    .sort((first, second) => second.cycleCount - first.cycleCount)
    .slice(0, MAX_CROP_SUGGESTION_COUNT)
    .map(({ crop }) => crop);
}
