import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MenuButton, ScreenLoader, StackScreen } from '@/components';
import { getScheduleRange } from '@/domain/schedule';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { useVisitActions } from './detail/useVisitActions';
import { VisitContent } from './detail/VisitContent';
import { getVisitDetail, type VisitDetail } from './detailQueries';

function LoadedVisitDetail({ detail }: { detail: VisitDetail }): ReactElement {
  const { t } = useTranslation();
  const actions = useVisitActions(detail);
  const { visit, farmer } = detail;
  const isPlanned = visit.status === 'planned';
  const secondaryAction = isPlanned ? actions.markDone : actions.edit;
  // A template counts its days from a cycle.
  const canSaveAsTemplate = visit.cycleId !== null && getScheduleRange(visit) !== null;

  return (
    <StackScreen
      title={t('visits.title')}
      headerRight={
        <MenuButton
          title={t('visits.title')}
          actions={[
            isPlanned && actions.edit,
            isPlanned && actions.sharePdf,
            isPlanned && Boolean(farmer?.phone) && actions.shareAnotherWay,
            actions.planNext,
            canSaveAsTemplate && actions.saveAsTemplate,
            visit.status !== 'cancelled' && actions.cancel,
            actions.delete,
          ]}
        />
      }
      footer={
        <>
          <Button
            variant="outlined"
            className="min-w-[34%] shrink"
            label={secondaryAction.label}
            onPress={secondaryAction.onPress}
          />
          <Button className="flex-1" {...(isPlanned ? actions.start : actions.sharePdf)} />
        </>
      }
    >
      <VisitContent detail={detail} actions={actions} />
    </StackScreen>
  );
}

export function VisitDetailScreen({ route }: RootScreenProps<'VisitDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getVisitDetail, { visitId: route.params.visitId });
  return (
    <ScreenLoader title={t('visits.title')} query={query}>
      {(detail) => <LoadedVisitDetail detail={detail} />}
    </ScreenLoader>
  );
}
