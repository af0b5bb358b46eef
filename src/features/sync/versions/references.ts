/** Resolves the ids inside record versions to what the member knows them by. */
import { listRecords } from '@/database/rows';
import type { DatabaseReader } from '@/database/types';
import { getVariantNameWithPack } from '@/domain/catalog';
import type { DateRange } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { EntityName, RecordsByEntity } from '@/domain/records';
import { listVariantPaths } from '@/features/schedules/variantQueries';

/** An id is absent when its record is not on this phone. */
export interface References {
  names: Record<string, string | undefined>;
  /** A consultancy has no name, so its period stands for it. */
  periods: Record<string, DateRange | undefined>;
}

/** Returns the string values of `fieldNames` in `versions`, which may be invalid payloads. */
function collectIds(versions: readonly unknown[], ...fieldNames: string[]): string[] {
  const values = fieldNames.flatMap((name) => versions.map((version) => readField(version, name)));
  return [...new Set(values.filter((value) => typeof value === 'string'))];
}

export function readField(version: unknown, fieldName: string): unknown {
  return (version as Record<string, unknown> | null | undefined)?.[fieldName];
}

export async function readReferences(
  reader: DatabaseReader,
  versions: readonly unknown[],
): Promise<References> {
  const references: References = { names: {}, periods: {} };

  async function addNames<E extends EntityName>(
    entity: E,
    fieldNames: string[],
    getName: (record: RecordsByEntity[E]) => string,
  ): Promise<void> {
    for (const record of await listRecords(reader, entity, collectIds(versions, ...fieldNames))) {
      references.names[record.id] = getName(record);
    }
  }

  await addNames('farmer', ['farmerId'], getFarmerDisplayName);
  await addNames('member', ['memberId', 'recordedBy'], (member) => member.name);
  await addNames('seasonCycle', ['cycleId'], (cycle) => cycle.label);
  await addNames('bill', ['billId'], (bill) => bill.number);
  await addNames('productType', ['typeId'], (productType) => productType.name);
  await addNames('product', ['productId'], (product) => product.name);
  await addNames('subProduct', ['subProductId'], (subProduct) => subProduct.name);

  const lines = versions.flatMap((version) => readField(version, 'lines'));
  for (const [id, path] of await listVariantPaths(reader, collectIds(lines, 'variantId'))) {
    references.names[id] = getVariantNameWithPack(path);
  }

  const consultancyIds = collectIds(versions, 'consultancyId');
  for (const { id, startDate, endDate } of await listRecords(
    reader,
    'consultancy',
    consultancyIds,
  )) {
    references.periods[id] = { startDate, endDate };
  }
  return references;
}
