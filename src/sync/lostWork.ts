/**
 * After a restore the phone may hold the only copy of synced work. That work is queued again as
 * rejected ops and uploads, so that nothing is sent until the member chooses Resend.
 */
import type { AnyRecord } from '@/database/entities';
import { convertRowToRecord, findRecord, listRecords } from '@/database/rows';
import { getLogoKey } from '@/database/tables/clinics';
import { syncOps } from '@/database/tables/syncOps';
import type { EntityName } from '@/domain/records';

import { markRejected } from './backoff';
import { getMediaPath } from './mediaFiles';
import { enqueueTransfer, getPhotoKeys, listVisitTransfers } from './mediaQueue';
import { createUpsertOp, enqueueOp, isOpOf, listOps, LOST_IN_RESTORE } from './opQueue';
import type { WriteScope } from './scope';
import type { ServerChange } from './serverChanges';
import { keepServerCopy } from './serverCopies';

const AWAITING_RESEND = markRejected({
  code: LOST_IN_RESTORE,
  field: null,
  message: 'The restored server does not have this version.',
});

const ADMIN_ENTITIES: readonly EntityName[] = [
  'clinic',
  'productType',
  'product',
  'subProduct',
  'variant',
];

async function offerRecord(
  scope: WriteScope,
  localRecord: AnyRecord,
  change: ServerChange,
): Promise<void> {
  const { transaction } = scope;
  const { entity, record: serverRecord } = change;
  const isLost =
    serverRecord === null ||
    (serverRecord.lastOpId !== localRecord.lastOpId &&
      serverRecord.updatedAt <= localRecord.updatedAt);
  if (!isLost) return;
  // A queued upsert already carries the whole record.
  if ((await listOps(transaction, change)).some((op) => op.kind !== 'patch')) return;

  await keepServerCopy(transaction, change);
  await transaction.delete(syncOps).where(isOpOf(change));
  await enqueueOp(scope, {
    ...createUpsertOp(scope, entity, localRecord),
    ...AWAITING_RESEND,
    updatedAt: localRecord.updatedAt,
    baseOpId: serverRecord?.lastOpId ?? null,
  });
}

async function offerPhotos(
  scope: WriteScope,
  localRecord: AnyRecord,
  change: ServerChange,
): Promise<void> {
  const { context, transaction } = scope;
  const serverKeys = getPhotoKeys(change.record);
  for (const mediaKey of getPhotoKeys(localRecord).filter((key) => !serverKeys.includes(key))) {
    const transfers = await listVisitTransfers(transaction, change.entityId);
    if (transfers.some((transfer) => transfer.mediaKey === mediaKey)) continue;
    const path = getMediaPath(context.memberId, mediaKey, 'full');
    if (!(await context.services.files.hasFile(path))) continue;

    await keepServerCopy(transaction, change);
    const transfer = { mediaKey, kind: 'uploadPhoto', visitId: change.entityId } as const;
    await enqueueTransfer(scope, { ...transfer, ...AWAITING_RESEND });
  }
}

/** Needs no Resend: the upload changes nothing until a clinic op, which waits for it, selects it. */
async function requeueLogo(scope: WriteScope, change: ServerChange): Promise<void> {
  const { context, transaction } = scope;
  const clinic = await findRecord(transaction, 'clinic', change.entityId);
  const mediaKey = clinic && getLogoKey(clinic);
  if (mediaKey === null || (await listOps(transaction, change)).length === 0) return;
  if (await context.services.files.hasFile(getMediaPath(context.memberId, mediaKey, 'logo'))) {
    await enqueueTransfer(scope, { mediaKey, kind: 'uploadLogo' });
  }
}

/** Queues what the phone has beyond `changes`. The caller then applies those changes. */
export async function offerLostWork(
  scope: WriteScope,
  entity: EntityName,
  changes: readonly ServerChange[],
): Promise<void> {
  if (entity === 'member') return;
  const member = await findRecord(scope.transaction, 'member', scope.context.memberId);
  const isReadOnly = member?.role === 'consultant' && ADMIN_ENTITIES.includes(entity);
  const changesById = new Map(changes.map((change) => [change.entityId, change]));
  for (const row of await listRecords(scope.transaction, entity, [...changesById.keys()])) {
    const change = changesById.get(row.id);
    if (change === undefined) continue;
    // The server would refuse the edit. A whole lost product stays, because visits may name it.
    if (isReadOnly && change.record !== null) continue;
    const localRecord = convertRowToRecord(entity, row);
    await offerRecord(scope, localRecord, change);
    await offerPhotos(scope, localRecord, change);
    if (entity === 'clinic') await requeueLogo(scope, change);
  }
}
