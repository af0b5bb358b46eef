import type { EntityName, RecordsByEntity } from '@/domain/records';

/** The sample clinic's members. */

export type MemberKey = 'admin' | 'consultant' | 'colleague';

/** A record's fields in the wire format, where an amount is a decimal string. */
export type Payload<Entity extends EntityName> = Partial<
  Record<keyof RecordsByEntity[Entity], unknown>
>;

export interface Upsert {
  entity: EntityName;
  entityId: string;
  payload: object;
}

export interface SampleOp extends Upsert {
  author: MemberKey;
}

export function createOp<Entity extends EntityName>(
  author: MemberKey,
  entity: Entity,
  entityId: string,
  payload: Payload<Entity>,
): SampleOp {
  return { author, entity, entityId, payload };
}

/** Object.fromEntries(Object.entries(object).map(...)) that keeps the type of the keys. */
export function mapValues<Key extends string, Value, Result>(
  object: Record<Key, Value>,
  mapValue: (value: Value, key: Key, index: number) => Result,
): Record<Key, Result> {
  const entries = Object.entries(object) as [Key, Value][];
  const results = entries.map(([key, value], index) => [key, mapValue(value, key, index)]);
  return Object.fromEntries(results) as Record<Key, Result>;
}
