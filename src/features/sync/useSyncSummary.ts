import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components';
import { useSyncState } from '@/session/hooks';
import type { Tone } from '@/theme/tones';

import { getSyncCondition } from './syncCondition';

/** Returns the props of a Tag that summarises the sync state. */
export function useSyncSummary(): { label: string; icon: IconName; tone?: Tone } {
  const { t } = useTranslation();
  const condition = useSyncState(getSyncCondition);
  const failedCount = useSyncState((state) => state.failedCount);
  const pendingCount = useSyncState((state) => state.pendingCount);

  if (failedCount > 0) {
    const label = t('sync.indicator.failed', { count: failedCount });
    return { label, icon: 'cloud-alert-outline', tone: 'danger' };
  }
  if (pendingCount > 0) {
    const label = t('sync.indicator.pending', { count: pendingCount });
    return { label, icon: 'cloud-upload-outline' };
  }
  switch (condition) {
    case 'no_connection':
      return { label: t('sync.indicator.offline'), icon: 'cloud-off-outline', tone: 'warning' };
    case 'firstSync':
    case 'syncing':
      return { label: t('sync.indicator.syncing'), icon: 'sync' };
    case 'synced':
      return { label: t('sync.indicator.synced'), icon: 'cloud-check-outline', tone: 'primary' };
    default:
      return { label: t('sync.indicator.stopped'), icon: 'cloud-alert-outline', tone: 'warning' };
  }
}
