import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, ProgressBar } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useSyncState } from '@/session/hooks';

import { getSyncCondition, type SyncCondition } from './syncCondition';

const APPEARANCES: Record<SyncCondition, Pick<ComponentProps<typeof Banner>, 'tone' | 'icon'>> = {
  storage_failed: { tone: 'danger', icon: 'database-alert-outline' },
  no_connection: { tone: 'warning', icon: 'cloud-off-outline' },
  server_error: { tone: 'warning', icon: 'cloud-alert-outline' },
  invalid_reply: { tone: 'warning', icon: 'cloud-alert-outline' },
  firstSync: { tone: 'info', icon: 'cloud-download-outline' },
  syncing: { tone: 'info', icon: 'sync' },
  unsent: { tone: 'info', icon: 'cloud-upload-outline' },
  synced: { tone: 'primary', icon: 'cloud-check-outline' },
};

function PullProgress(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const receivedCount = useSyncState((state) => state.receivedCount);
  const totalCount = useSyncState((state) => state.receivedCount + state.remainingCount);
  if (totalCount === 0) return null;
  const label = t('sync.progress', {
    received: format.formatNumber(receivedCount),
    total: format.formatNumber(totalCount),
  });
  return <ProgressBar value={receivedCount} max={totalCount} accessibilityLabel={label} />;
}

/** States the sync condition and the time of the last sync. */
export function ConnectionBanner(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const condition = useSyncState(getSyncCondition);
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);

  const sentences: string[] = [t(`sync.condition.${condition}.message`)];
  if (lastSyncedAt !== null) {
    const day = format.formatRelativeDays(getLocalDate(lastSyncedAt), today);
    sentences.push(t('sync.lastSynced', { day, time: format.formatTime(lastSyncedAt) }));
  }

  return (
    <View className="gap-2">
      <Banner
        {...APPEARANCES[condition]}
        title={t(`sync.condition.${condition}.title`)}
        message={sentences.join(' ')}
      />
      {condition === 'firstSync' && <PullProgress />}
    </View>
  );
}
