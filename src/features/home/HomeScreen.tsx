import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Screen, ScrollContent, Skeleton, Text } from '@/components';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { SyncIndicator } from '@/features/sync/SyncIndicator';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import { useToday } from '@/hooks/useToday';
import {
  useClinic,
  useCurrentMember,
  useIsAdmin,
  useSyncEngine,
  useSyncState,
} from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { DraftsSection } from './DraftsSection';
import { DuesCard } from './DuesCard';
import { DueSection } from './DueSection';
import { getTodayVisits } from './queries';
import { QuickActions } from './QuickActions';
import { SectionError } from './SectionError';
import { SetupChecklist } from './SetupChecklist';
import { TodaySection } from './TodaySection';

/** Skips a leading abbreviation, such as "Dr." or an initial. */
function getFirstName(fullName: string): string {
  return fullName.split(/\s+/).find((word) => !word.endsWith('.')) ?? fullName;
}

function Greeting(): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const clinic = useClinic();
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3 pt-2">
      <Avatar name={member.name} size="large" variant="gradient" />
      <View className="flex-1">
        <Text role="heading" variant="section" numberOfLines={2}>
          {t('home.greeting', { name: getFirstName(member.name) })}
        </Text>
        {clinic && (
          <Text variant="secondary" numberOfLines={1}>
            {clinic.name}
          </Text>
        )}
      </View>
      <View className="max-w-[36%]">
        <SyncIndicator />
      </View>
    </View>
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <View className="-mx-gutter">
      <Skeleton shape="detail" />
    </View>
  );
}

function HomeSections(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const isFirstSync = useSyncState((state) => state.isFirstSync);
  const { data, isError, refetch } = useLocalQuery(getTodayVisits, { today });
  if (!data && !isError) return <HomeSkeleton />;

  return (
    <>
      <DraftsSection />
      {isAdmin && !isFirstSync && <SetupChecklist />}
      {data && !isError ? (
        <TodaySection {...data} />
      ) : (
        <SectionError title={t('home.today.title')} onRetry={refetch} />
      )}
      <QuickActions />
      <DuesCard />
      <DueSection />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const engine = useSyncEngine();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  return (
    <Screen>
      <Greeting />
      <ScrollContent onRefresh={engine.syncNow}>
        <SyncBanner />
        {isFirstSyncRunning ? (
          <>
            <QuickActions />
            <HomeSkeleton />
          </>
        ) : (
          <HomeSections />
        )}
      </ScrollContent>
    </Screen>
  );
}
