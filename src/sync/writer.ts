/** The API through which every command writes. */
import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import type { DatabaseReader, MemberContext } from '@/database/types';
import type { EntityName, RecordsByEntity } from '@/domain/records';
import type { LocalFile } from '@/services/types';

import { deleteDraft } from './drafts';
import { deleteRecord, patchRecord, saveRecord } from './localWrites';
import { addLogo, addPhotos, removePhotos } from './mediaWrites';
import { getCurrentInstant, runInScope, type WriteScope } from './scope';

export type WritableEntity = Exclude<EntityName, 'member'>;
export type DeletableEntity = 'farmer' | 'farmerShare' | 'visit' | 'payment' | 'scheduleTemplate';
export type RecordInput<E extends EntityName> = Omit<RecordsByEntity[E], 'updatedAt' | 'lastOpId'>;

export interface SaveOptions {
  /** The record's lastOpId when its form opened. The default is its current lastOpId. */
  baseOpId?: string | null;
}

export interface Writer {
  /** Reads inside the transaction. A query on `context.database` would deadlock here. */
  reader: DatabaseReader;
  find<E extends EntityName>(entity: E, id: string): Promise<RecordRow<E> | null>;
  /**
   * Creates or replaces a record; an unchanged record queues nothing. An existing record keeps
   * the fields that the server owns, a visit's photoKeys change only through addPhotos and
   * removePhotos, and a bill's paidAmount and status follow its payments.
   */
  save<E extends WritableEntity>(
    entity: E,
    record: RecordInput<E>,
    options?: SaveOptions,
  ): Promise<void>;
  /** Saves the stored record with `changes`. Throws when the record is gone. */
  update<E extends WritableEntity>(
    entity: E,
    id: string,
    changes: Partial<RecordInput<E>>,
    options?: SaveOptions,
  ): Promise<void>;
  /** Also removes the records under it. Does nothing when the record is gone. */
  delete(entity: DeletableEntity, id: string): Promise<void>;
  cancelBill(billId: string): Promise<void>;
  markPdfGenerated(visitId: string): Promise<void>;
  markReminded(farmerId: string): Promise<void>;
  /** Takes keys from addDraftPhoto, after the visit is saved. Skips keys that the visit has. */
  addPhotos(visitId: string, mediaKeys: readonly string[]): Promise<void>;
  removePhotos(visitId: string, mediaKeys: readonly string[]): Promise<void>;
  /** Queues a logo's upload and returns the logoUrl to save on the clinic. */
  addLogo(file: LocalFile): Promise<string>;
}

function createWriter(scope: WriteScope, onSave: () => void): Writer {
  const { context, transaction } = scope;
  const save: Writer['save'] = (entity, record, options) => {
    onSave();
    return saveRecord(scope, entity, record, options?.baseOpId);
  };
  return {
    reader: transaction,
    find: (entity, id) => findRecord(transaction, entity, id),
    save,
    async update(entity, id, changes, options) {
      const row = await findRecord(transaction, entity, id);
      if (row === null) throw new Error(`No ${entity} has id ${id}.`);
      await save(entity, { ...row, ...changes, id }, options);
    },
    delete: (entity, id) => deleteRecord(scope, { entity, entityId: id }),
    cancelBill: (billId) =>
      patchRecord(scope, { entity: 'bill', entityId: billId }, { status: 'cancelled' }),
    markPdfGenerated: (visitId) =>
      patchRecord(
        scope,
        { entity: 'visit', entityId: visitId },
        { pdfGeneratedAt: getCurrentInstant(context) },
      ),
    markReminded: (farmerId) =>
      patchRecord(
        scope,
        { entity: 'farmer', entityId: farmerId },
        { lastRemindedAt: getCurrentInstant(context) },
      ),
    addPhotos: (visitId, mediaKeys) => addPhotos(scope, visitId, mediaKeys),
    removePhotos: (visitId, mediaKeys) => removePhotos(scope, visitId, mediaKeys),
    addLogo: (file) => addLogo(scope, file),
  };
}

/**
 * Commits the rows and ops that `work` writes together, or nothing when it throws. When `work`
 * saves a record, the same transaction deletes the draft that `context.draftKey` names: a draft
 * that outlived its save would overwrite the record when restored.
 */
export function runWrite<T>(
  context: MemberContext,
  work: (writer: Writer) => Promise<T>,
): Promise<T> {
  return runInScope(context, async (scope) => {
    let hasSaved = false;
    const result = await work(createWriter(scope, () => (hasSaved = true)));
    if (hasSaved && context.draftKey !== undefined) await deleteDraft(scope, context.draftKey);
    return result;
  });
}
