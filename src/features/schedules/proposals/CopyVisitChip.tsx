import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, EmptyState, PickerSheet } from '@/components';
import { isOtherCrop } from '@/domain/crops';
import { proposeCopiedSchedule } from '@/domain/scheduleShifts';
import { joinParts } from '@/domain/text';
import { FarmerPickerSheet } from '@/features/farmers/FarmerPickerSheet';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';

import { listPastSchedules, type PastSchedule } from '../historyQueries';
import { useEntryCountText } from '../useEntryCountText';
import { ProposalSheet } from './ProposalSheet';
import { getLastSchedule } from './queries';
import type { EditedVisit } from './types';

type CopyStep =
  | { type: 'farmer' }
  | { type: 'visit'; farmerId: string }
  | { type: 'preview'; source: PastSchedule };

interface VisitPickerSheetProps {
  farmerId: string;
  excludedVisitId: string;
  onSelect: (source: PastSchedule) => void;
  onChangeFarmer: () => void;
  onClose: () => void;
}

function VisitPickerSheet(props: VisitPickerSheetProps): ReactElement {
  const { farmerId, excludedVisitId } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const formatEntryCounts = useEntryCountText();
  const today = useToday();
  const query = usePagedQuery(listPastSchedules, { farmerId, excludedVisitId, endDate: today });
  const options = query.data?.map((source) => ({
    source,
    value: source.visitId,
    label: format.formatDate(source.visitDate),
    description: joinParts([source.crop, formatEntryCounts(source)]),
  }));
  return (
    <PickerSheet
      isOpen
      isSearchHidden
      title={t('schedules.copy.chooseVisit')}
      subtitle={query.data?.[0]?.farmerName}
      options={{ ...query, data: options }}
      empty={
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('schedules.copy.noVisitsTitle')}
          message={t('schedules.copy.noVisitsMessage')}
        />
      }
      action={{ label: t('schedules.copy.changeFarmer'), onPress: props.onChangeFarmer }}
      onSelect={(option) => props.onSelect(option.source)}
      onClose={props.onClose}
    />
  );
}

/** Opens the preview of the farmer's last visit, or the farmer picker when there is none. */
export function CopyVisitChip({ visit }: { visit: EditedVisit }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [step, setStep] = useState<CopyStep | null>(null);
  const { data: lastSchedule } = useLocalQuery(getLastSchedule, {
    farmerId: visit.farmerId,
    excludedVisitId: visit.visitId,
    endDate: visit.visitDate,
  });
  if (lastSchedule === undefined) return null;

  const { crop } = visit;
  const closeSheet = (): void => setStep(null);
  const chooseFarmer = (): void => setStep({ type: 'farmer' });

  function renderPreview(source: PastSchedule): ReactElement {
    return (
      <ProposalSheet
        visit={visit}
        title={t('schedules.copy.title', { date: format.formatDate(source.visitDate) })}
        subtitle={joinParts([source.farmerName, source.crop])}
        variantIds={source.lines.map((line) => line.variantId)}
        createProposal={(context) => proposeCopiedSchedule(source, source.visitDate, context)}
        mismatches={
          isOtherCrop(source.crop, crop)
            ? [t('schedules.proposal.otherCrop', { sourceCrop: source.crop, crop })]
            : []
        }
        emptyMessage={t('schedules.copy.emptyMessage')}
        onClose={closeSheet}
      >
        <View className="-my-1 flex-row">
          <Chip icon="swap-horizontal" label={t('schedules.copy.other')} onPress={chooseFarmer} />
        </View>
      </ProposalSheet>
    );
  }

  return (
    <>
      <Chip
        icon="content-copy"
        label={t(lastSchedule ? 'schedules.copy.last' : 'schedules.copy.any')}
        onPress={() =>
          lastSchedule ? setStep({ type: 'preview', source: lastSchedule }) : chooseFarmer()
        }
      />
      {step?.type === 'farmer' && (
        <FarmerPickerSheet
          isOpen
          title={t('schedules.copy.chooseFarmer')}
          onSelect={(farmerId) => setStep({ type: 'visit', farmerId })}
          onClose={closeSheet}
        />
      )}
      {step?.type === 'visit' && (
        <VisitPickerSheet
          farmerId={step.farmerId}
          excludedVisitId={visit.visitId}
          onSelect={(source) => setStep({ type: 'preview', source })}
          onChangeFarmer={chooseFarmer}
          onClose={closeSheet}
        />
      )}
      {step?.type === 'preview' && renderPreview(step.source)}
    </>
  );
}
