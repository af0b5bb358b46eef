import { and, eq, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, matchesSearch } from '@/database/conditions';
import { products } from '@/database/tables/products';
import { productTypes } from '@/database/tables/productTypes';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import type { DatabaseReader, MemberContext } from '@/database/types';
import type { VariantPath } from '@/domain/catalog';

export type VariantPathsById = Record<string, VariantPath | undefined>;

const SQLITE_NO_LIMIT = -1;

function selectVariantPaths(
  reader: DatabaseReader,
  condition: SQL | undefined,
  order: SQL[] = [],
  limit = SQLITE_NO_LIMIT,
): Promise<VariantPath[]> {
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
    .innerJoin(productTypes, eq(productTypes.id, products.typeId))
    .where(condition)
    .orderBy(...order)
    .limit(limit);
}

/** Includes inactive variants. Omits the ids that this phone's catalog lacks. */
export async function listVariantPaths(
  reader: DatabaseReader,
  variantIds: readonly string[],
): Promise<Map<string, VariantPath>> {
  const paths = await selectVariantPaths(reader, isAnyOf(variants.id, variantIds));
  return new Map(paths.map((path) => [path.variant.id, path]));
}

/** listVariantPaths as JSON data, which useLocalQuery requires. */
export async function getVariantPathsById(
  context: MemberContext,
  { variantIds }: { variantIds: string[] },
): Promise<VariantPathsById> {
  return Object.fromEntries(await listVariantPaths(context.database, variantIds));
}

export interface VariantSearch {
  searchText: string;
  /** These come first, in this order. The rest follow by name. */
  recentVariantIds: string[];
  limit: number;
}

/** Returns only the variants that a new line may use. */
export function searchAvailableVariants(
  context: MemberContext,
  { searchText, recentVariantIds, limit }: VariantSearch,
): Promise<VariantPath[]> {
  const levels = [productTypes, products, subProducts, variants];
  const recencyIndex = sql`nullif(instr(${recentVariantIds.join()}, ${variants.id}), 0)`;
  return selectVariantPaths(
    context.database,
    and(
      ...levels.map((level) => eq(level.active, true)),
      matchesSearch(searchText, ...levels.map((level) => level.searchText)),
    ),
    [
      sql`${recencyIndex} nulls last`,
      sql`${products.name} collate nocase`,
      sql`${subProducts.name} collate nocase`,
      sql`${variants.label} collate nocase`,
      sql`${variants.id}`,
    ],
    limit,
  );
}
