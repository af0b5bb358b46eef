import type { ZodType } from 'zod';

import type { EntityName, SyncedRecord } from '@/domain/records';

import type { RecordTable } from './columns';

type Field<R> = keyof R & string;
/** A field, or "list.field" for a field of each item of a list. */
type FieldPath<R> = Field<R> | `${Field<R>}.${string}`;

/** What the sync layer needs to know about one entity. */
export interface EntityDefinition<R extends SyncedRecord> {
  table: RecordTable & { $inferSelect: R };
  /** The generated schema of the API's record. */
  apiSchema: ZodType<SyncedRecord>;
  /** The record that this one is deleted with. */
  owner?: { entity: EntityName; field: Field<R> };
  /** The ids, besides the owner's, that must reach the server before this record. */
  getReferencedIds?: (record: R) => (string | null)[];
  /** Fields that the server owns, which an edit never changes. */
  serverFields?: Field<R>[];
  /** Fields that have their own one-field payload and that an edit never changes. */
  forwardOnlyFields?: Field<R>[];
  /** Fields that the server may change unseen, and that a payload holds only once edited. */
  getEditOnlyFields?: (record: R) => Field<R>[];
  /** Minor units in the table, decimal strings in the API. */
  amountFields?: FieldPath<R>[];
  /** Columns computed from the record on every write. */
  derivedColumns?: Record<string, (record: R) => string | null>;
}
