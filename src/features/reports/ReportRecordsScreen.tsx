import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, StackScreen, Text, useGoBackAction } from '@/components';
import { joinParts } from '@/domain/text';
import { listMembers } from '@/features/team/queries';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { Figure } from './conditions';
import {
  BillList,
  ConsultancyList,
  PaymentList,
  VisitList,
  type RecordListProps,
} from './recordLists';

function RecordList({ figure, ...props }: RecordListProps & { figure: Figure }): ReactElement {
  switch (figure) {
    case 'visits':
      return <VisitList visitType="field" {...props} />;
    case 'calls':
      return <VisitList visitType="call" {...props} />;
    case 'consultancies':
      return <ConsultancyList {...props} />;
    case 'collected':
      return <PaymentList {...props} />;
    default:
      return <BillList figure={figure} {...props} />;
  }
}

/** Lists the records behind one figure of Reports, below the figure's definition. */
export function ReportRecordsScreen({ route }: RootScreenProps<'ReportRecords'>): ReactElement {
  const goBackAction = useGoBackAction();
  const { t } = useTranslation();
  const format = useFormat();
  const { figure, filter } = route.params;
  const { data: members } = useLocalQuery(listMembers);
  const scope = joinParts([
    figure === 'allTimeOutstanding' ? t('reports.allDates') : format.formatDateRange(filter.range),
    members?.find((member) => member.id === filter.memberId)?.name,
  ]);

  return (
    <StackScreen title={t(`reports.figures.${figure}`)}>
      <RecordList
        figure={figure}
        filter={filter}
        header={
          <Card variant="muted" className="mb-2.5">
            <Text variant="strong">{scope}</Text>
            <Text variant="secondary">{t(`reports.definitions.${figure}`)}</Text>
          </Card>
        }
        empty={
          <EmptyState
            illustration="reports"
            title={t('reports.empty.title')}
            message={t('reports.empty.message')}
            action={goBackAction}
          />
        }
      />
    </StackScreen>
  );
}
