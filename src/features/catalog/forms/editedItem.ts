import type { z } from 'zod';

import { formatAmountInput } from '@/domain/money';
import type { ProductType } from '@/domain/records';

import { getItemName, type CatalogItem, type ItemReference } from '../levels';
import type { productSchema, productTypeSchema, subProductSchema, variantSchema } from '../schemas';

export interface ItemSheetParams {
  editedItem?: ItemReference;
  /** A null parent adds a product type. */
  newItem?: { parent: ItemReference | null };
}

/** The item that a sheet edits or creates, with the values that its fields start from. */
export type EditedItem = { isNew: boolean; parentName?: string } & (
  | { level: 'productType'; values: z.input<typeof productTypeSchema> }
  | { level: 'product'; values: z.input<typeof productSchema> }
  | { level: 'subProduct'; values: z.input<typeof subProductSchema> }
  | { level: 'variant'; values: z.input<typeof variantSchema> }
);

export function createNewType(id: string): EditedItem {
  return { isNew: true, level: 'productType', values: { id, baseOpId: null, name: '' } };
}

/** A sub-product under a product, or a variant under a sub-product. */
export function createNewChild(parent: CatalogItem, id: string): EditedItem {
  const options = { isNew: true, parentName: getItemName(parent) };
  const identity = { id, baseOpId: null };
  const parentId = parent.record.id;
  if (parent.level === 'product') {
    const values = { ...identity, productId: parentId, name: '', preHarvestIntervals: [] };
    return { ...options, level: 'subProduct', values };
  }
  const values = { ...identity, subProductId: parentId, label: '', packSize: '', price: '' };
  return { ...options, level: 'variant', values };
}

export function createStoredItem(item: CatalogItem, types: readonly ProductType[]): EditedItem {
  const { level, record } = item;
  const identity = { id: record.id, baseOpId: record.lastOpId };
  switch (level) {
    case 'productType':
      return { isNew: false, level, values: { ...identity, name: record.name } };
    case 'product': {
      const typeName = types.find((type) => type.id === record.typeId)?.name ?? '';
      return { isNew: false, level, values: { ...identity, name: record.name, typeName } };
    }
    case 'subProduct': {
      const { productId, name } = record;
      const preHarvestIntervals = record.preHarvestIntervals.map(({ crop, days }) => ({
        crop,
        days: String(days),
      }));
      return { isNew: false, level, values: { ...identity, productId, name, preHarvestIntervals } };
    }
    case 'variant': {
      const { subProductId, label, packSize } = record;
      const price = record.price === null ? '' : formatAmountInput(record.price);
      return { isNew: false, level, values: { ...identity, subProductId, label, packSize, price } };
    }
  }
}
