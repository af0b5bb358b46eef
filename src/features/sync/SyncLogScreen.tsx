import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  EmptyState,
  ListRow,
  PagedList,
  Skeleton,
  StackScreen,
  Tag,
  Text,
  useGoBackAction,
} from '@/components';
import { joinParts } from '@/domain/text';
import { useSyncState } from '@/session/hooks';

import type { LoggedVersion } from './log/requests';
import { useSyncLog } from './log/useSyncLog';
import { formatRecordTitle, summarizeLoss } from './versions/describeVersions';
import { getEntityView } from './versions/entityViews';
import { formatSyncError } from './versions/formatSyncError';
import { useFormatContext } from './versions/useFormatContext';
import type { FormatContext } from './versions/valueFormatters';
import { VersionSheet } from './versions/VersionSheet';

const KIND_TONES = {
  losing_version: 'warning',
  rejected: 'danger',
  removed_payment: 'info',
} as const;

function formatAuthorship(
  { memberName, loggedAt }: LoggedVersion,
  { format }: FormatContext,
): string {
  return joinParts([memberName, format.formatDateTime(loggedAt)]);
}

function explainEntry(entry: LoggedVersion, context: FormatContext): string {
  if (entry.error) return formatSyncError(entry.error, entry.entity, context);
  if (entry.kind !== 'removed_payment') return summarizeLoss(entry, context);
  return context.t('sync.log.removedBy', {
    name: entry.memberName ?? context.t('sync.entities.member'),
  });
}

export function SyncLogScreen(): ReactElement {
  const { t } = useTranslation();
  const goBackAction = useGoBackAction();
  const isOnline = useSyncState((state) => state.isOnline);
  const { entries, references, isIncomplete, isLoadingMore } = useSyncLog();
  const context = useFormatContext(references);
  const [viewedEntry, setViewedEntry] = useState<LoggedVersion | null>(null);

  function renderEntry(entry: LoggedVersion): ReactElement {
    const title = formatRecordTitle(entry, context);
    const subtitle = formatAuthorship(entry, context);
    const kind = t(`sync.log.kinds.${entry.kind}`);
    return (
      <ListRow
        icon={getEntityView(entry.entity).icon}
        title={title}
        subtitle={subtitle}
        accessibilityLabel={`${title}, ${kind}, ${subtitle}`}
        trailing={<Tag label={kind} tone={KIND_TONES[entry.kind]} />}
        onPress={() => setViewedEntry(entry)}
      />
    );
  }

  function renderListFooter(): ReactElement | undefined {
    if (!isIncomplete && !isLoadingMore) return undefined;
    const action = { label: t('common.retry'), onPress: () => entries.refetch?.() };
    return isLoadingMore ? (
      <View className="-mx-gutter">
        <Skeleton shape="rows" />
      </View>
    ) : (
      <View className="pt-3">
        <Banner tone="warning" message={t('sync.log.moreFailed')} action={action} />
      </View>
    );
  }

  return (
    <StackScreen title={t('sync.log.title')}>
      {!isOnline && entries.data === undefined ? (
        <EmptyState
          illustration="error"
          title={t('errors.codes.no_connection')}
          message={t('sync.log.offline')}
          action={goBackAction}
        />
      ) : (
        <PagedList
          query={entries}
          getKey={(entry) => entry.id}
          renderItem={renderEntry}
          onRefresh={entries.refetch}
          header={
            isOnline ? (
              <Text variant="secondary" className="pb-1">
                {t('sync.log.intro')}
              </Text>
            ) : (
              <Banner tone="warning" icon="cloud-off-outline" message={t('sync.log.offline')} />
            )
          }
          footer={renderListFooter()}
          empty={
            <EmptyState
              illustration="done"
              title={t('sync.log.empty.title')}
              message={t('sync.log.empty.message')}
            />
          }
        />
      )}
      {viewedEntry && (
        <VersionSheet
          versions={viewedEntry}
          context={context}
          subtitle={formatAuthorship(viewedEntry, context)}
          versionLabel={t(`sync.log.kinds.${viewedEntry.kind}`)}
          keptLabel={t('sync.version.kept')}
          banner={
            <Banner
              tone={viewedEntry.error ? 'danger' : 'info'}
              message={explainEntry(viewedEntry, context)}
            />
          }
          onClose={() => setViewedEntry(null)}
        />
      )}
    </StackScreen>
  );
}
