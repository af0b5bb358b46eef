import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { isAnyOf, matchesSearch } from '@/database/conditions';
import { products } from '@/database/tables/products';
import { productTypes } from '@/database/tables/productTypes';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import type { DatabaseReader, MemberContext } from '@/database/types';
import { groupBy } from '@/domain/groupBy';

import { getItemName, LEVELS, type CatalogItem, type CatalogLevel } from './levels';

export type CatalogRow = CatalogItem & {
  childCount: number;
  isExpanded: boolean;
  /** The name of the highest inactive item above this one, which hides it from new lines. */
  inactiveAncestorName: string | null;
};

interface TreeArgs {
  searchText: string;
  /** The items that the user expanded (true) or collapsed (false), by id. */
  expansion: Record<string, boolean>;
  limit: number;
}

interface TreeNode {
  item: CatalogItem;
  parentId: string;
  childCount: number;
  isExpanded: boolean;
}

/** Matches an item when the search terms occur along a path from a type down through it. */
function matchesAnyPath(
  reader: DatabaseReader,
  level: CatalogLevel,
  searchText: string,
): SQL | undefined {
  const pathColumns = Object.values(LEVELS).map(
    ({ table }) => sql`ifnull(${table.searchText}, '')`,
  );
  const pathCondition = matchesSearch(searchText, ...pathColumns);
  if (pathCondition === undefined) return undefined;
  const { id } = LEVELS[level].table;
  const matchingIds = reader
    .select({ id })
    .from(productTypes)
    .leftJoin(products, eq(products.typeId, productTypes.id))
    .leftJoin(subProducts, eq(subProducts.productId, products.id))
    .leftJoin(variants, eq(variants.subProductId, subProducts.id))
    .where(pathCondition);
  return inArray(id, matchingIds);
}

function countChildren(reader: DatabaseReader, level: CatalogLevel): SQL<number> {
  const { table, childLevel } = LEVELS[level];
  if (childLevel === null) return sql<number>`0`;
  const child = LEVELS[childLevel];
  return reader.$count(child.table, eq(child.parentColumn, table.id));
}

/** Returns the first `limit` nodes of `level` under `parentIds`, and of each level below it. */
async function listNodes(
  reader: DatabaseReader,
  level: CatalogLevel,
  parentIds: string[],
  args: TreeArgs,
): Promise<TreeNode[]> {
  const { table, parentColumn, nameColumns, childLevel } = LEVELS[level];
  const searchCondition = matchesAnyPath(reader, level, args.searchText);
  const rows = await reader
    .select({
      record: table,
      parentId: sql<string>`${parentColumn}`,
      childCount: countChildren(reader, level),
    })
    .from(table)
    .where(and(isAnyOf(parentColumn, parentIds), searchCondition))
    .orderBy(
      sql`instr(${parentIds.join()}, ${parentColumn})`,
      ...nameColumns.map((column) => sql`${column} collate nocase`),
      table.id,
    )
    .limit(args.limit);

  // Only products start collapsed, so one tap reveals a product down to its variants.
  const isExpandedByDefault = level !== 'product' || searchCondition !== undefined;
  const nodes = rows.map(({ record, parentId, childCount }) => ({
    item: { level, record } as CatalogItem,
    parentId,
    childCount,
    isExpanded: childCount > 0 && (args.expansion[record.id] ?? isExpandedByDefault),
  }));
  const expandedIds = nodes.filter((node) => node.isExpanded).map((node) => node.item.record.id);
  if (childLevel === null || expandedIds.length === 0) return nodes;
  return [...nodes, ...(await listNodes(reader, childLevel, expandedIds, args))];
}

/** Returns the first `limit` visible rows of the tree, each parent before its children. */
export async function listCatalogRows(
  { database, clinicId }: MemberContext,
  args: TreeArgs,
): Promise<CatalogRow[]> {
  const nodes = await listNodes(database, 'productType', [clinicId], args);
  const nodesByParent = groupBy(nodes, (node) => node.parentId);

  function flattenChildren(parentId: string, inactiveAncestorName: string | null): CatalogRow[] {
    return (nodesByParent.get(parentId) ?? []).flatMap(({ item, childCount, isExpanded }) => {
      const inactiveName = item.record.active ? null : getItemName(item);
      return [
        { ...item, childCount, isExpanded, inactiveAncestorName },
        ...flattenChildren(item.record.id, inactiveAncestorName ?? inactiveName),
      ];
    });
  }

  return flattenChildren(clinicId, null).slice(0, args.limit);
}
