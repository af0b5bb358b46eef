import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button, Card, EmptyState, ScrollContent, SectionHeader, Text } from '@/components';
import { getScheduleRange } from '@/domain/schedule';
import { ScheduleList } from '@/features/schedules/ScheduleList';
import { useContactActions } from '@/hooks/useContactActions';
import { useFormat } from '@/hooks/useFormat';
import { useSyncEngine } from '@/session/hooks';

import type { VisitDetail } from '../detailQueries';
import { isPdfOutdated } from '../revisions';
import type { VisitActions } from './useVisitActions';
import { VisitLinks } from './VisitLinks';
import { VisitPhotos } from './VisitPhotos';
import { FarmerHeader, VisitSummary } from './VisitSummary';

interface VisitContentProps {
  detail: VisitDetail;
  actions: VisitActions;
}

export function VisitContent({ detail, actions }: VisitContentProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const { visit, farmer, cycle } = detail;
  const { openChat } = useContactActions(farmer?.phone ?? '');
  const hasObservations = visit.observations !== '';
  const hasSchedule = getScheduleRange(visit) !== null;
  const hasPhotos = visit.photoKeys.length > 0;

  return (
    <ScrollContent onRefresh={engine.syncNow}>
      {farmer ? (
        <FarmerHeader farmer={farmer} />
      ) : (
        <Banner tone="warning" message={t('visits.detail.unknownFarmer')} />
      )}
      <VisitSummary {...detail} />
      {visit.syncStatus === 'failed' && (
        <Banner
          tone="danger"
          message={t('visits.detail.syncFailed')}
          action={{ label: t('common.view'), onPress: () => navigation.navigate('SyncStatus') }}
        />
      )}
      {isPdfOutdated(visit) && <Banner tone="warning" message={t('visits.detail.pdfOutdated')} />}
      {farmer?.phone ? (
        <View className="flex-row gap-2.5">
          <Button
            variant="outlined"
            size="medium"
            className="shrink grow"
            icon="message-text-outline"
            label={t('visits.share.openChat')}
            onPress={openChat}
          />
          <Button
            variant="outlined"
            size="medium"
            className="shrink grow"
            {...(visit.status === 'planned' ? actions.edit : actions.shareAnotherWay)}
          />
        </View>
      ) : null}

      {hasObservations && (
        <View className="gap-1">
          <SectionHeader title={t('visits.observations')} />
          <Card variant="muted">
            <Text>{visit.observations}</Text>
          </Card>
        </View>
      )}
      {hasSchedule && (
        <View className="gap-1">
          <SectionHeader title={t('visits.detail.schedule')} />
          <ScheduleList schedule={visit} cycle={cycle} />
        </View>
      )}
      {hasPhotos && <VisitPhotos detail={detail} />}
      {!hasObservations && !hasSchedule && !hasPhotos && (
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('visits.detail.emptyTitle')}
          message={t('visits.detail.emptyMessage')}
        />
      )}

      <VisitLinks detail={detail} planNext={actions.planNext} />
      {visit.pdfGeneratedAt !== null && (
        <Text variant="secondary" className="text-center">
          {t('visits.detail.pdfMade', { date: format.formatDateTime(visit.pdfGeneratedAt) })}
        </Text>
      )}
    </ScrollContent>
  );
}
