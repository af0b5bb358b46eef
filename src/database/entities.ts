import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { EntityName, RecordsByEntity, SyncedRecord } from '@/domain/records';

import type { SyncColumns } from './columns';
import type { EntityDefinition } from './entityDefinition';
import { billEntity } from './tables/bills';
import { clinicEntity } from './tables/clinics';
import { consultancyEntity } from './tables/consultancies';
import { farmerEntity } from './tables/farmers';
import { farmerShareEntity } from './tables/farmerShares';
import { memberEntity } from './tables/members';
import { paymentEntity } from './tables/payments';
import { productEntity } from './tables/products';
import { productTypeEntity } from './tables/productTypes';
import { scheduleTemplateEntity } from './tables/scheduleTemplates';
import { seasonCycleEntity } from './tables/seasonCycles';
import { subProductEntity } from './tables/subProducts';
import { variantEntity } from './tables/variants';
import { visitEntity } from './tables/visits';

/** Every synced entity, each after the entities that it references. */
const definitions: { [E in EntityName]: EntityDefinition<RecordsByEntity[E]> } = {
  clinic: clinicEntity,
  member: memberEntity,
  productType: productTypeEntity,
  product: productEntity,
  subProduct: subProductEntity,
  variant: variantEntity,
  scheduleTemplate: scheduleTemplateEntity,
  farmer: farmerEntity,
  farmerShare: farmerShareEntity,
  seasonCycle: seasonCycleEntity,
  consultancy: consultancyEntity,
  visit: visitEntity,
  bill: billEntity,
  payment: paymentEntity,
};

export const ENTITY_NAMES = Object.keys(definitions) as EntityName[];

export type RecordRow<E extends EntityName> = RecordsByEntity[E] & SyncColumns;

/** A record of any entity, for code that addresses its fields by name. */
export type AnyRecord = SyncedRecord & Record<string, unknown>;

export interface RecordReference {
  entity: EntityName;
  entityId: string;
}

export function isEntityName(name: string): name is EntityName {
  return ENTITY_NAMES.some((entity) => entity === name);
}

export function getDefinition(entity: EntityName): EntityDefinition<AnyRecord> {
  return definitions[entity] as unknown as EntityDefinition<AnyRecord>;
}

export interface ChildEntity {
  entity: EntityName;
  ownerColumn: SQLiteColumn;
}

/** Returns the entities whose records are deleted with a record of `ownerEntity`. */
export function getChildEntities(ownerEntity: EntityName): ChildEntity[] {
  return ENTITY_NAMES.flatMap((entity) => {
    const { owner, table } = getDefinition(entity);
    const ownerColumn = owner?.entity === ownerEntity && getTableColumns(table)[owner.field];
    return ownerColumn ? [{ entity, ownerColumn }] : [];
  });
}

/** Returns the names of the record's own fields: the columns that are not computed locally. */
export function getRecordFields(entity: EntityName): string[] {
  const { table, derivedColumns = {} } = getDefinition(entity);
  return Object.keys(getTableColumns(table)).filter(
    (name) => name !== 'syncStatus' && name !== 'isRejected' && !(name in derivedColumns),
  );
}
