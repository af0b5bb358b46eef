import { and, eq, not, sql } from 'drizzle-orm';

import { isAnyOf, matchesSearch } from '@/database/conditions';
import { products } from '@/database/tables/products';
import { productTypes } from '@/database/tables/productTypes';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import type { DatabaseReader, MemberContext } from '@/database/types';
import type { VariantPath } from '@/domain/catalog';

import { listRecentVariantIds } from './historyQueries';

/** Null marks an id that this phone's catalog lacks. Undefined marks one that was not requested. */
export type VariantPathsById = Record<string, VariantPath | null | undefined>;

function selectVariantPaths(reader: DatabaseReader) {
  return reader
    .select({
      productType: productTypes,
      product: products,
      subProduct: subProducts,
      variant: variants,
    })
    .from(variants)
    .innerJoin(subProducts, eq(subProducts.id, variants.subProductId))
    .innerJoin(products, eq(products.id, subProducts.productId))
    .innerJoin(productTypes, eq(productTypes.id, products.typeId));
}

/** Includes inactive variants. Omits the ids that this phone's catalog lacks. */
export async function listVariantPaths(
  reader: DatabaseReader,
  variantIds: readonly string[],
): Promise<Map<string, VariantPath>> {
  const paths = await selectVariantPaths(reader).where(isAnyOf(variants.id, variantIds));
  return new Map(paths.map((path) => [path.variant.id, path]));
}

/** listVariantPaths as JSON data, which useLocalQuery requires. */
export async function getVariantPathsById(
  context: MemberContext,
  { variantIds }: { variantIds: string[] },
): Promise<VariantPathsById> {
  const paths = await listVariantPaths(context.database, variantIds);
  return Object.fromEntries(variantIds.map((id) => [id, paths.get(id) ?? null]));
}

/** Returns the variants that a new line may use: the recently prescribed first, then by name. */
export async function searchAvailableVariants(
  context: MemberContext,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<{ path: VariantPath; isRecent: boolean }[]> {
  const recentIds = await listRecentVariantIds(context);
  const levels = [productTypes, products, subProducts, variants];
  const condition = and(
    ...levels.map((level) => eq(level.active, true)),
    matchesSearch(searchText, ...levels.map((level) => level.searchText)),
  );
  const recentPaths = await selectVariantPaths(context.database)
    .innerJoin(
      sql`json_each(${JSON.stringify(recentIds)}) as recent`,
      eq(variants.id, sql`recent.value`),
    )
    .where(condition)
    .orderBy(sql`recent.rowid`)
    .limit(limit);
  const recentItems = recentPaths.map((path) => ({ path, isRecent: true }));
  // Ordering by name reads the whole catalog, which a page of recent variants does not need.
  if (recentItems.length === limit) return recentItems;

  const otherPaths = await selectVariantPaths(context.database)
    .where(and(condition, not(isAnyOf(variants.id, recentIds))))
    .orderBy(
      sql`${products.name} collate nocase`,
      sql`${subProducts.name} collate nocase`,
      sql`${variants.label} collate nocase`,
      variants.id,
    )
    .limit(limit - recentItems.length);
  return [...recentItems, ...otherPaths.map((path) => ({ path, isRecent: false }))];
}
