import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag, Touchable } from '@/components';

import { useSyncSummary } from './useSyncSummary';

/** A pill that summarises the sync state and opens Sync status. */
export function SyncIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useSyncSummary();
  return (
    <Touchable
      accessibilityLabel={t('sync.indicator.label', { status: summary.label })}
      onPress={() => navigation.navigate('SyncStatus')}
      className="min-h-touch justify-center"
    >
      <Tag {...summary} />
    </Touchable>
  );
}
