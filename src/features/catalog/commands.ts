import { eq, sql } from 'drizzle-orm';

import { productTypes } from '@/database/tables/productTypes';
import type { MemberContext } from '@/database/types';
import { runAdminWrite } from '@/features/clinic/adminWrite';
import type { Writer } from '@/sync/writer';

import { LEVELS, type CatalogLevel, type ItemReference } from './levels';
import type {
  NewProductInput,
  ProductInput,
  ProductTypeInput,
  SubProductInput,
  VariantInput,
} from './schemas';

/** Nothing is written unless the result is "saved". */
export type SaveResult = 'saved' | 'duplicate_name' | 'type_inactive';

function normalizeName(name: string): string {
  return name.replace(/\s+/g, '').toLowerCase();
}

/** An item may keep a name that it shares, since two offline phones can each add the same one. */
async function isNameTaken(
  writer: Writer,
  level: CatalogLevel,
  item: { id: string; parentId: string; name: string },
): Promise<boolean> {
  const { table, parentColumn, nameColumns } = LEVELS[level];
  const siblings = await writer.reader
    .select({ id: table.id, name: sql<string>`${sql.join(nameColumns, sql` || `)}` })
    .from(table)
    .where(eq(parentColumn, item.parentId));
  const duplicates = siblings.filter(
    ({ name }) => normalizeName(name) === normalizeName(item.name),
  );
  return duplicates.length > 0 && !duplicates.some(({ id }) => id === item.id);
}

/** A form never changes `active`, which another phone may have changed while it was open. */
async function readActive(writer: Writer, level: CatalogLevel, id: string): Promise<boolean> {
  return (await writer.find(level, id))?.active ?? true;
}

export function saveProductType(
  context: MemberContext,
  { id, baseOpId, name }: ProductTypeInput,
): Promise<SaveResult> {
  const { clinicId } = context;
  return runAdminWrite(context, async (writer) => {
    if (await isNameTaken(writer, 'productType', { id, parentId: clinicId, name })) {
      return 'duplicate_name';
    }
    const active = await readActive(writer, 'productType', id);
    await writer.save('productType', { id, clinicId, name, active }, { baseOpId });
    return 'saved';
  });
}

/** Files the product under the type named `typeName`, which it creates when there is none. */
async function writeProduct(
  writer: Writer,
  { clinicId, services }: MemberContext,
  { id, baseOpId, name, typeName }: ProductInput,
): Promise<SaveResult> {
  const stored = await writer.find('product', id);
  const matchingTypes = (await writer.reader.select().from(productTypes)).filter(
    (type) => normalizeName(type.name) === normalizeName(typeName),
  );
  const existingType =
    matchingTypes.find((type) => type.id === stored?.typeId) ??
    matchingTypes.find((type) => type.active);
  if (!existingType && matchingTypes.length > 0) return 'type_inactive';

  const typeId = existingType?.id ?? services.createId();
  if (await isNameTaken(writer, 'product', { id, parentId: typeId, name })) return 'duplicate_name';
  if (!existingType) {
    await writer.save('productType', { id: typeId, clinicId, name: typeName, active: true });
  }
  await writer.save('product', { id, typeId, name, active: stored?.active ?? true }, { baseOpId });
  return 'saved';
}

export function saveProduct(context: MemberContext, input: ProductInput): Promise<SaveResult> {
  return runAdminWrite(context, (writer) => writeProduct(writer, context, input));
}

/** An empty subProductName or label takes the product's name. */
export function addProductWithVariant(
  context: MemberContext,
  input: NewProductInput,
): Promise<SaveResult> {
  const { id, name, typeName, packSize, price, preHarvestIntervals } = input;
  return runAdminWrite(context, async (writer) => {
    if ((await writer.find('product', id)) !== null) return 'saved';
    const result = await writeProduct(writer, context, { id, baseOpId: null, name, typeName });
    if (result !== 'saved') return result;

    const subProductId = context.services.createId();
    await writer.save('subProduct', {
      id: subProductId,
      productId: id,
      name: input.subProductName || name,
      preHarvestIntervals,
      active: true,
    });
    await writer.save('variant', {
      id: context.services.createId(),
      subProductId,
      label: input.label || name,
      packSize,
      price,
      active: true,
    });
    return 'saved';
  });
}

export function saveSubProduct(
  context: MemberContext,
  { baseOpId, ...fields }: SubProductInput,
): Promise<SaveResult> {
  const { id, productId, name } = fields;
  return runAdminWrite(context, async (writer) => {
    if (await isNameTaken(writer, 'subProduct', { id, parentId: productId, name })) {
      return 'duplicate_name';
    }
    const active = await readActive(writer, 'subProduct', id);
    await writer.save('subProduct', { ...fields, active }, { baseOpId });
    return 'saved';
  });
}

export function saveVariant(
  context: MemberContext,
  { baseOpId, ...fields }: VariantInput,
): Promise<SaveResult> {
  const { id, subProductId, label, packSize } = fields;
  return runAdminWrite(context, async (writer) => {
    const name = label + packSize;
    if (await isNameTaken(writer, 'variant', { id, parentId: subProductId, name })) {
      return 'duplicate_name';
    }
    const active = await readActive(writer, 'variant', id);
    await writer.save('variant', { ...fields, active }, { baseOpId });
    return 'saved';
  });
}

/** The items under it keep their own `active`, so reactivating it restores them as they were. */
export function setItemActive(
  context: MemberContext,
  { level, id, active }: ItemReference & { active: boolean },
): Promise<void> {
  return runAdminWrite(context, (writer) => writer.update(level, id, { active }));
}
