import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, StackScreen, type Action } from '@/components';
import type { RecordKind } from '@/features/farmers/detailQueries';
import { RecordList } from '@/features/farmers/RecordList';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { ConsultancyMenu } from './ConsultancyMenu';
import { ConsultancyOverview } from './ConsultancyOverview';
import { getConsultancyDetail, type ConsultancyDetail } from './queries';
import { useStatusChange } from './useStatusChange';

export function ConsultancyDetailScreen({
  route,
  navigation,
}: RootScreenProps<'ConsultancyDetail'>): ReactElement {
  const { t } = useTranslation();
  const { consultancyId } = route.params;
  const query = useLocalQuery(getConsultancyDetail, { consultancyId });
  const changeStatus = useStatusChange(consultancyId);
  const [kind, setKind] = useState<RecordKind>('visits');

  /** The last action is the primary one. */
  function listFooterActions({ consultancy, unbilledAmount }: ConsultancyDetail): Action[] {
    const { status, farmerId } = consultancy;
    return [
      unbilledAmount > 0 &&
        status !== 'cancelled' && {
          label: t('consultancies.detail.billFee'),
          onPress: () =>
            navigation.navigate('BillForm', { farmerId, consultancyId, billsFee: true }),
        },
      status === 'draft' && {
        label: t('consultancies.setStatus.active'),
        onPress: () => changeStatus('active'),
      },
      status === 'active' && {
        label: t('farmers.detail.newVisit'),
        onPress: () => navigation.navigate('VisitForm', { farmerId, consultancyId }),
      },
    ].filter((action) => action !== false);
  }

  const footerActions = query.data ? listFooterActions(query.data) : [];
  return (
    <StackScreen
      title={t('consultancies.title')}
      headerRight={query.data && <ConsultancyMenu consultancy={query.data.consultancy} />}
      footer={
        footerActions.length > 0 &&
        footerActions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === footerActions.length - 1 ? 'gradient' : 'outlined'}
            className="flex-1"
            {...action}
          />
        ))
      }
    >
      <QueryState query={query}>
        {(detail) => (
          <RecordList
            farmerId={detail.farmer.id}
            consultancyId={consultancyId}
            counts={detail.counts}
            kind={kind}
            onKindChange={setKind}
          >
            <ConsultancyOverview detail={detail} />
          </RecordList>
        )}
      </QueryState>
    </StackScreen>
  );
}
