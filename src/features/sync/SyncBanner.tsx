import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useNow } from '@/hooks/useNow';
import { useSyncState } from '@/session/hooks';

import { ConnectionBanner } from './ConnectionBanner';
import { getSyncCondition, hasWorkUnsentOverDay } from './syncCondition';

/** Shows the most urgent sync problem or the first sync's progress, and otherwise nothing. */
export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const condition = useSyncState(getSyncCondition);
  const isFirstSync = useSyncState((state) => state.isFirstSync);
  const failedCount = useSyncState((state) => state.failedCount);
  const isUnsentOverDay = useSyncState((state) => hasWorkUnsentOverDay(state, now));
  const action = { label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') };

  if (isFirstSync || condition === 'storage_failed') return <ConnectionBanner />;
  if (failedCount > 0) {
    const message = t('sync.failedCount', { count: failedCount });
    return <Banner tone="danger" icon="cloud-alert-outline" message={message} action={action} />;
  }
  if (isUnsentOverDay) {
    return (
      <Banner
        tone="warning"
        icon="cloud-clock-outline"
        title={t('sync.unsentOverDay.title')}
        message={t('sync.unsentOverDay.message')}
        action={action}
      />
    );
  }
  if (condition === 'no_connection') {
    return <Banner tone="warning" icon="cloud-off-outline" message={t('sync.offline')} />;
  }
  return null;
}
