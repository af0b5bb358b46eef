import type { ReactElement } from 'react';

import { ListRow, SyncTag } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';
import { getCodeMessageKey } from '@/i18n/errorMessages';

import { getEntityView } from '../versions/entityViews';
import type { FormatContext } from '../versions/valueFormatters';
import { formatGroupTitle } from './describeGroup';
import type { QueueGroup } from './queries';

interface WaitingRowProps {
  group: QueueGroup;
  context: FormatContext;
  onView: () => void;
}

export function WaitingRow({ group, context, onView }: WaitingRowProps): ReactElement {
  const { t, format } = context;
  const today = useToday();
  const { item } = group;
  const isRecord = item.type === 'record';

  function getSubtitle(): string {
    if (item.lastError !== null) return t(getCodeMessageKey(item.lastError.code));
    if (!isRecord && item.kind === 'uploadPhoto') return t('sync.sentAfterVisit');
    const isToday = getLocalDate(item.queuedAt) === today;
    const time = isToday ? format.formatTime(item.queuedAt) : format.formatDateTime(item.queuedAt);
    return t(isRecord && item.action === 'delete' ? 'sync.deletedAt' : 'sync.savedAt', { time });
  }

  return (
    <ListRow
      icon={isRecord ? getEntityView(item.entity).icon : 'image-outline'}
      title={formatGroupTitle(group, context)}
      subtitle={getSubtitle()}
      trailing={<SyncTag status="pending" />}
      onPress={isRecord ? onView : undefined}
    />
  );
}
