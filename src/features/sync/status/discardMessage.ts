import type { DatabaseReader } from '@/database/types';
import { listDependants } from '@/sync/discard';
import type { QueueItem, RecordQueueItem } from '@/sync/queueItems';

import type { FormatContext } from '../versions/valueFormatters';
import { formatGroupTitle } from './describeGroup';
import type { QueueGroup } from './queries';

const MAX_NAMED_DEPENDANTS = 5;

/** Returns the queued records and photos that discarding `discardedItem` also removes. */
async function listDependantGroups(
  reader: DatabaseReader,
  discardedItem: RecordQueueItem,
  groups: QueueGroup[],
): Promise<QueueGroup[]> {
  const dependants = await listDependants(reader, discardedItem);
  const removedIds = new Set([discardedItem, ...dependants].map(({ entityId }) => entityId));
  return groups.filter(({ item }) => {
    const ownerId = item.type === 'record' ? item.entityId : item.visitId;
    return item.key !== discardedItem.key && ownerId !== null && removedIds.has(ownerId);
  });
}

/** Says what discarding `item` loses, and names what goes with it. */
export async function createDiscardMessage(
  reader: DatabaseReader,
  item: QueueItem,
  groups: QueueGroup[],
  context: FormatContext,
): Promise<string> {
  const { t } = context;
  const isOnServer =
    item.type === 'record' ? item.serverRecord !== null : item.kind === 'deletePhoto';
  if (isOnServer) return t('sync.discard.revert');

  const dependants = item.type === 'record' ? await listDependantGroups(reader, item, groups) : [];
  if (dependants.length === 0) return t('sync.discard.remove');

  const lines = dependants
    .slice(0, MAX_NAMED_DEPENDANTS)
    .map((group) => formatGroupTitle(group, context));
  const unnamedCount = dependants.length - lines.length;
  if (unnamedCount > 0) lines.push(t('sync.discard.more', { count: unnamedCount }));
  return [`${t('sync.discard.remove')} ${t('sync.discard.dependants')}`, ...lines].join('\n');
}
