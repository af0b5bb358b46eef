import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { RecordRow } from '@/database/entities';
import { products } from '@/database/tables/products';
import { productTypes } from '@/database/tables/productTypes';
import { subProducts } from '@/database/tables/subProducts';
import { variants } from '@/database/tables/variants';
import { containsWords } from '@/domain/catalog';

export type CatalogLevel = 'productType' | 'product' | 'subProduct' | 'variant';

export type CatalogItem = {
  [Level in CatalogLevel]: { level: Level; record: RecordRow<Level> };
}[CatalogLevel];

export interface ItemReference {
  level: CatalogLevel;
  id: string;
}

interface LevelDefinition {
  table: typeof productTypes | typeof products | typeof subProducts | typeof variants;
  /** The clinic is the parent of the product types. */
  parentColumn: SQLiteColumn;
  /** The columns that order siblings and tell them apart. */
  nameColumns: SQLiteColumn[];
  childLevel: CatalogLevel | null;
}

export const LEVELS: Record<CatalogLevel, LevelDefinition> = {
  productType: {
    table: productTypes,
    parentColumn: productTypes.clinicId,
    nameColumns: [productTypes.name],
    childLevel: 'product',
  },
  product: {
    table: products,
    parentColumn: products.typeId,
    nameColumns: [products.name],
    childLevel: 'subProduct',
  },
  subProduct: {
    table: subProducts,
    parentColumn: subProducts.productId,
    nameColumns: [subProducts.name],
    childLevel: 'variant',
  },
  variant: {
    table: variants,
    parentColumn: variants.subProductId,
    nameColumns: [variants.label, variants.packSize],
    childLevel: null,
  },
};

export function getItemReference({ level, record }: CatalogItem): ItemReference {
  return { level, id: record.id };
}

export function getItemName(item: CatalogItem): string {
  return item.level === 'variant' ? item.record.label : item.record.name;
}

/** A variant's pack size, unless its label already states it. Empty for the other levels. */
export function getDistinctPackSize({ level, record }: CatalogItem): string {
  return level === 'variant' && !containsWords(record.label, record.packSize)
    ? record.packSize
    : '';
}
