import { joinParts } from '@/domain/text';
import type { RecordQueueItem } from '@/sync/queueItems';

import { formatRecordTitle, type RecordVersions } from '../versions/describeVersions';
import type { FormatContext } from '../versions/valueFormatters';
import type { QueueGroup } from './queries';

export function getItemVersions({ entity, record, serverRecord }: RecordQueueItem): RecordVersions {
  return { entity, version: record, keptVersion: serverRecord };
}

export function formatGroupTitle(
  { item, items, farmerId }: QueueGroup,
  context: FormatContext,
): string {
  const { t, references } = context;
  if (item.type === 'record') {
    const title = formatRecordTitle(getItemVersions(item), context);
    return item.action === 'delete' ? t('sync.deletion', { title }) : title;
  }
  if (item.kind === 'uploadLogo') return t('sync.media.uploadLogo');
  return joinParts([
    t(`sync.media.${item.kind}`, { count: items.length }),
    farmerId && references.names[farmerId],
  ]);
}
