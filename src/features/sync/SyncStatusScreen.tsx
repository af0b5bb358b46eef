import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  PagedList,
  SectionHeader,
  StackScreen,
  useConfirm,
  useToast,
} from '@/components';
import { useMemberContext, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';
import { discardItem, resendAll } from '@/sync/queueActions';

import { ConnectionBanner } from './ConnectionBanner';
import { formatGroupTitle } from './status/describeGroup';
import { createDiscardMessage } from './status/discardMessage';
import { ProblemCard } from './status/ProblemCard';
import { getSyncStatus, type QueueGroup } from './status/queries';
import { ReplacedRow } from './status/ReplacedRow';
import { RowDetails } from './status/RowDetails';
import { createStatusRows, type StatusRow } from './status/statusRows';
import { WaitingRow } from './status/WaitingRow';
import { useFormatContext } from './versions/useFormatContext';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const memberContext = useMemberContext();
  const engine = useSyncEngine();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useLocalQuery(getSyncStatus);
  const context = useFormatContext(query.data?.references);
  const [viewedRow, setViewedRow] = useState<StatusRow | null>(null);

  async function discardGroup(group: QueueGroup): Promise<void> {
    const groups = query.data?.groups ?? [];
    const isConfirmed = await confirm({
      title: t('sync.discard.title', { title: formatGroupTitle(group, context) }),
      message: await createDiscardMessage(memberContext.database, group.item, groups, context),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    for (const item of group.items) await discardItem(memberContext, item);
    showToast(t('sync.discard.done'));
  }

  async function syncNow(): Promise<void> {
    await engine.syncNow();
    if (!engine.getState().isOnline) showToast(t('errors.codes.no_connection'), 'info');
  }

  function renderRow(row: StatusRow): ReactElement {
    const rowProps = { context, onView: () => setViewedRow(row) };
    switch (row.type) {
      case 'header': {
        const resendAction = {
          label: t('sync.resendAll'),
          onPress: () => resendAll(memberContext),
        };
        return (
          <View className="pb-1 pt-3">
            <SectionHeader
              title={t(`sync.sections.${row.section}`)}
              count={row.count}
              action={row.section === 'lost' ? resendAction : undefined}
            />
          </View>
        );
      }
      case 'problem':
        return (
          <ProblemCard {...rowProps} group={row.group} onDiscard={() => discardGroup(row.group)} />
        );
      case 'waiting':
        return <WaitingRow {...rowProps} group={row.group} />;
      case 'replaced':
        return <ReplacedRow {...rowProps} replacedVersion={row.replacedVersion} />;
    }
  }

  return (
    <StackScreen
      title={t('sync.title')}
      footer={<Button className="flex-1" icon="sync" label={t('sync.syncNow')} onPress={syncNow} />}
    >
      <PagedList
        query={{ ...query, data: query.data && createStatusRows(query.data) }}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        onRefresh={syncNow}
        header={<ConnectionBanner />}
        empty={
          <EmptyState
            illustration="done"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
      {viewedRow && (
        <RowDetails row={viewedRow} context={context} onClose={() => setViewedRow(null)} />
      )}
    </StackScreen>
  );
}
