import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  QueryState,
  ScrollContent,
  Skeleton,
  StackScreen,
  SyncTag,
  Tag,
} from '@/components';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useIsAdmin, useSyncEngine, useSyncState } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { ClinicBanner } from './ClinicBanner';
import { EditableBanner } from './EditableBanner';
import { getClinicSettings, type ClinicSettings } from './queries';
import { BillingSection, ProfileSection, ReminderSection } from './SettingsSections';

function MissingClinicState(): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isSyncing = useSyncState((state) => state.isSyncing);
  if (isSyncing) return <Skeleton shape="detail" />;
  return (
    <EmptyState
      illustration="error"
      title={t('clinic.missing.title')}
      message={t('clinic.missing.message')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: engine.syncNow }}
    />
  );
}

function SettingsContent(settings: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const engine = useSyncEngine();
  const { syncStatus } = settings.clinic;
  return (
    <ScrollContent onRefresh={engine.syncNow}>
      <SyncBanner />
      {isAdmin ? <EditableBanner {...settings} /> : <ClinicBanner {...settings} />}
      {(!isAdmin || syncStatus !== 'synced') && (
        <View className="items-center gap-1">
          {!isAdmin && <Tag icon="lock-outline" label={t('clinic.readOnly')} />}
          <SyncTag status={syncStatus} />
        </View>
      )}
      <ProfileSection {...settings} />
      <BillingSection {...settings} />
      <ReminderSection {...settings} />
    </ScrollContent>
  );
}

export function ClinicSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getClinicSettings);
  return (
    <StackScreen title={t('clinic.title')}>
      {query.data === null ? (
        <MissingClinicState />
      ) : (
        <QueryState<ClinicSettings> query={query}>
          {(settings) => <SettingsContent {...settings} />}
        </QueryState>
      )}
    </StackScreen>
  );
}
