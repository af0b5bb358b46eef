import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  FilterChips,
  FloatingButton,
  PagedList,
  SearchField,
  Skeleton,
  StackScreen,
} from '@/components';
import { useIsFirstSyncRunning } from '@/hooks/useIsFirstSyncRunning';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsAdmin, useSyncEngine } from '@/session/hooks';
import { usePagedQuery } from '@/store/useLocalQuery';

import { searchTemplates, type TemplateFilter } from './templates/queries';
import { TemplateCard } from './templates/TemplateCard';

export function TemplatesScreen({ navigation }: RootScreenProps<'Templates'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const isAdmin = useIsAdmin();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<TemplateFilter>('all');
  const templates = usePagedQuery(searchTemplates, { searchText, filter });
  const isReadOnlyList = filter === 'clinic' && !isAdmin;
  const hasFloatingButton = Boolean(templates.data?.length) || searchText.trim() !== '';
  const newAction = {
    label: t('schedules.templates.new'),
    icon: 'plus',
    onPress: () => navigation.navigate('TemplateForm', {}),
  } as const;

  const emptyState = (
    <EmptyState
      illustration="calendar"
      title={t('schedules.templates.emptyTitle')}
      message={t(
        isReadOnlyList ? 'schedules.templates.emptyClinic' : 'schedules.templates.emptyMessage',
      )}
      action={isReadOnlyList ? undefined : newAction}
    />
  );
  return (
    <StackScreen title={t('schedules.templates.title')}>
      {(hasFloatingButton || filter !== 'all') && (
        <View className="gap-2 px-gutter pb-2">
          <SearchField
            placeholder={t('schedules.templates.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <FilterChips<TemplateFilter>
            accessibilityLabel={t('common.filter')}
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'clinic', label: t('schedules.templates.owner.clinic') },
              { value: 'own', label: t('schedules.templates.owner.own') },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <PagedList
        isSpaced
        hasFloatingButton
        query={templates}
        searchText={searchText}
        empty={isFirstSyncRunning ? <Skeleton shape="cards" /> : emptyState}
        getKey={(template) => template.id}
        renderItem={(template) => <TemplateCard template={template} />}
        onRefresh={engine.syncNow}
      />
      {hasFloatingButton && <FloatingButton {...newAction} />}
    </StackScreen>
  );
}
