/** The queue as Sync status shows it: one item per record and one per media transfer. */
import { and, eq, getTableColumns } from 'drizzle-orm';

import type { SyncError } from '@/database/queueColumns';
import {
  mediaTransfers,
  type MediaTransfer,
  type TransferKind,
} from '@/database/tables/mediaTransfers';
import { serverCopies } from '@/database/tables/serverCopies';
import { syncOps, type SyncOp } from '@/database/tables/syncOps';
import type { DatabaseReader } from '@/database/types';
import type { EntityName, Instant, RecordsByEntity, SyncedRecord } from '@/domain/records';

import { hasFailed, type QueueEntry } from './backoff';
import { isRefused, LOST_IN_RESTORE } from './opQueue';

/** "failed" used up its attempts, and is sent again on the next reconnection. */
export type QueueItemState = 'pending' | 'failed' | 'rejected' | 'awaitingResend';

interface QueueItemStatus {
  /** Unique in the list. */
  key: string;
  state: QueueItemState;
  attempts: number;
  lastError: SyncError | null;
  queuedAt: Instant;
  /** False while the server may have applied the item, which is also when Edit only appends. */
  canDiscard: boolean;
}

export type RecordQueueItem = {
  [E in EntityName]: QueueItemStatus & {
    type: 'record';
    entity: E;
    entityId: string;
    action: 'create' | 'update' | 'delete';
    /** The local version. For a delete, the record as it was. */
    record: RecordsByEntity[E];
    serverRecord: RecordsByEntity[E] | null;
  };
}[EntityName];

export interface MediaQueueItem extends QueueItemStatus {
  type: 'media';
  mediaKey: string;
  kind: TransferKind;
  visitId: string | null;
}

export type QueueItem = RecordQueueItem | MediaQueueItem;

type OpWithCopy = SyncOp & { serverRecord: SyncedRecord | null };

function getState(entry: QueueEntry): QueueItemState {
  if (!entry.isRejected) return hasFailed(entry) ? 'failed' : 'pending';
  return entry.lastError?.code === LOST_IN_RESTORE ? 'awaitingResend' : 'rejected';
}

function createStatus(key: string, entry: QueueEntry, queuedAt: Instant): QueueItemStatus {
  const { attempts, lastError } = entry;
  const state = getState(entry);
  return { key, state, attempts, lastError, queuedAt, canDiscard: isRefused(entry) };
}

function createRecordItem(ops: [OpWithCopy, ...OpWithCopy[]]): RecordQueueItem {
  const [firstOp] = ops;
  const { entity, entityId, kind, record, serverRecord } = ops[ops.length - 1] ?? firstOp;
  const shownOp = ops.find((op) => op.isRejected) ?? ops.find(hasFailed) ?? firstOp;
  const writeAction = serverRecord === null ? 'create' : 'update';
  return {
    ...createStatus(`${entity}:${entityId}`, shownOp, firstOp.queuedAt),
    type: 'record',
    entity,
    entityId,
    action: kind === 'delete' ? 'delete' : writeAction,
    record,
    serverRecord,
  } as RecordQueueItem;
}

function createMediaItem(transfer: MediaTransfer): MediaQueueItem {
  const { mediaKey, kind, visitId, queuedAt } = transfer;
  const status = createStatus(`media:${mediaKey}`, transfer, queuedAt);
  return { ...status, type: 'media', mediaKey, kind, visitId };
}

/** Returns the records in sending order, then the media transfers. */
export async function listQueueItems(reader: DatabaseReader): Promise<QueueItem[]> {
  const ops = await reader
    .select({ ...getTableColumns(syncOps), serverRecord: serverCopies.record })
    .from(syncOps)
    .leftJoin(
      serverCopies,
      and(eq(serverCopies.entity, syncOps.entity), eq(serverCopies.entityId, syncOps.entityId)),
    )
    .orderBy(syncOps.sequence);
  const opsByRecord = new Map<string, [OpWithCopy, ...OpWithCopy[]]>();
  for (const op of ops) {
    const earlierOps = opsByRecord.get(op.entityId);
    opsByRecord.set(op.entityId, earlierOps ? [...earlierOps, op] : [op]);
  }

  const transfers = await reader.select().from(mediaTransfers).orderBy(mediaTransfers.sequence);
  return [...[...opsByRecord.values()].map(createRecordItem), ...transfers.map(createMediaItem)];
}
