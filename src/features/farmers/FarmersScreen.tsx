import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  FilterChips,
  FloatingButton,
  MenuButton,
  PagedList,
  SearchField,
  Skeleton,
  TabScreen,
} from '@/components';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import type { TabScreenProps } from '@/navigation/routes';
import { useIsAdmin, useSyncEngine } from '@/session/hooks';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';

import { FarmerListRow } from './FarmerListRow';
import { countFarmers, hasAnyFarmer, listFarmers } from './listQueries';

export function FarmersScreen({ navigation }: TabScreenProps<'Farmers'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const engine = useSyncEngine();
  const isFirstSync = useIsFirstSyncRunning();
  const [searchText, setSearchText] = useState('');
  const [isArchived, setIsArchived] = useState(false);
  const farmers = usePagedQuery(listFarmers, { searchText, isArchived });
  const { data: counts } = useLocalQuery(countFarmers, { searchText }, { keepsPreviousData: true });
  const { data: hasFarmers } = useLocalQuery(hasAnyFarmer);

  const newFarmerAction = {
    label: t('farmers.new'),
    icon: 'plus',
    onPress() {
      // The new farmer must be in the list when the form returns to it.
      setSearchText('');
      setIsArchived(false);
      navigation.navigate('FarmerForm', {});
    },
  } as const;
  const importAction = {
    label: t('farmers.import'),
    onPress: () => navigation.navigate('Import', { kind: 'farmers' }),
  };

  function renderEmptyState(): ReactElement {
    if (isFirstSync || hasFarmers === undefined) return <Skeleton shape="rows" />;
    if (!hasFarmers) {
      return (
        <EmptyState
          illustration="farmers"
          title={t('farmers.empty.title')}
          message={t('farmers.empty.message')}
          action={newFarmerAction}
          secondaryAction={isAdmin ? importAction : undefined}
        />
      );
    }
    return (
      <EmptyState
        illustration="farmers"
        title={t(isArchived ? 'farmers.empty.noArchived' : 'farmers.empty.noActive')}
        message={t(isArchived ? 'farmers.empty.noArchivedHint' : 'farmers.empty.noActiveHint')}
      />
    );
  }

  return (
    <TabScreen
      title={t('farmers.title')}
      headerRight={
        hasFarmers && (
          <MenuButton
            title={t('farmers.title')}
            actions={[
              isAdmin && { ...importAction, icon: 'tray-arrow-down' },
              {
                label: t('farmers.export'),
                icon: 'tray-arrow-up',
                onPress: () => navigation.navigate('Export'),
              },
            ]}
          />
        )
      }
    >
      {hasFarmers && (
        <View className="gap-2 px-gutter pb-1">
          <SearchField
            placeholder={t('farmers.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips
            accessibilityLabel={t('common.filter')}
            options={[
              { value: false, label: t('farmers.active'), count: counts?.activeCount },
              { value: true, label: t('farmers.archived'), count: counts?.archivedCount },
            ]}
            value={isArchived}
            onChange={setIsArchived}
          />
        </View>
      )}
      <PagedList
        query={farmers}
        header={<SyncBanner />}
        searchText={hasFarmers ? searchText : ''}
        getKey={(item) => item.id}
        renderItem={(item) => <FarmerListRow {...item} />}
        empty={renderEmptyState()}
        onRefresh={engine.syncNow}
        hasFloatingButton
      />
      {hasFarmers && <FloatingButton {...newFarmerAction} />}
    </TabScreen>
  );
}
