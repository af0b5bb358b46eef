import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, SyncTag, useSyncTagLabel } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { VisitListItem } from './listQueries';
import { VisitStatusTag } from './VisitStatusTag';

/** A row in the visits of one farmer or consultancy. It opens Visit Detail. */
export function VisitRow({ visit, cycle }: VisitListItem): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const syncLabel = useSyncTagLabel(visit.syncStatus);
  const today = useToday();
  const navigation = useNavigation();
  const date = getLocalDate(visit.scheduledAt);
  const title = joinParts([
    format.formatRelativeDate(date, today),
    cycle && format.formatDayNumber(getDayNumber(cycle, date)),
  ]);
  const summary = joinParts([
    visit.visitType === 'call' && t('common.visitType.call'),
    visit.lines.length > 0 && t('schedules.productCount', { count: visit.lines.length }),
    visit.observations.split('\n', 1)[0],
  ]);
  const subtitle = summary || format.formatTime(visit.scheduledAt);

  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinParts([
        title,
        subtitle,
        t(`common.visitStatus.${visit.status}`),
        syncLabel,
      ])}
      trailing={
        <>
          <VisitStatusTag status={visit.status} />
          <SyncTag status={visit.syncStatus} />
        </>
      }
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    />
  );
}
