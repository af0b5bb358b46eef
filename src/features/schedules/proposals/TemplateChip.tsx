import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, EmptyState, PickerSheet, type Action } from '@/components';
import { isOtherCrop } from '@/domain/crops';
import { addDays } from '@/domain/dates';
import { proposeTemplateSchedule } from '@/domain/scheduleShifts';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/store/useLocalQuery';

import { searchTemplates, type TemplateRow } from '../templates/queries';
import type { ScheduleCycle } from '../timeline';
import { useDayCountField } from '../useDayCountField';
import { useEntryCountText } from '../useEntryCountText';
import { ProposalSheet } from './ProposalSheet';
import type { EditedVisit } from './types';

const DEFAULT_SPAN_DAY_COUNT = 15;
const MAX_SPAN_DAY_COUNT = 365;

interface TemplatePickerProps {
  crop: string;
  onSelect: (template: TemplateRow) => void;
  onClose: () => void;
}

function TemplatePicker({ crop, onSelect, onClose }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatEntryCounts = useEntryCountText();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(searchTemplates, {
    searchText,
    filter: 'all',
    preferredCrop: crop,
  });
  const options = query.data?.map((template) => ({
    template,
    value: template.id,
    label: template.name,
    description: joinParts([
      template.crop,
      t(`common.anchorType.${template.anchorType}`),
      formatEntryCounts(template),
    ]),
  }));
  return (
    <PickerSheet
      isOpen
      title={t('schedules.useTemplate.choose')}
      searchPlaceholder={t('schedules.templates.search')}
      options={{ ...query, data: options }}
      empty={
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('schedules.templates.emptyTitle')}
          message={t('schedules.useTemplate.noTemplates')}
        />
      }
      onSearchChange={setSearchText}
      onSelect={(option) => onSelect(option.template)}
      onClose={onClose}
    />
  );
}

interface TemplatePreviewProps {
  visit: EditedVisit;
  cycle: ScheduleCycle;
  template: TemplateRow;
  onClose: () => void;
}

function TemplatePreview({ visit, cycle, template, onClose }: TemplatePreviewProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayCount, field } = useDayCountField({
    label: t('schedules.useTemplate.span'),
    initialDayCount: DEFAULT_SPAN_DAY_COUNT,
    min: 1,
    max: MAX_SPAN_DAY_COUNT,
  });
  const startDate = visit.visitDate;
  const endDate = addDays(startDate, (dayCount ?? 1) - 1);
  const dayNumbers = [...template.lines, ...template.instructions].map((entry) => entry.dayNumber);

  const mismatches: string[] = [];
  if (isOtherCrop(template.crop, visit.crop)) {
    mismatches.push(
      t('schedules.proposal.otherCrop', { sourceCrop: template.crop, crop: visit.crop }),
    );
  }
  if (template.anchorType !== cycle.anchorType) {
    mismatches.push(t(`schedules.useTemplate.otherAnchor.${template.anchorType}`));
  }

  return (
    <ProposalSheet
      visit={visit}
      title={template.name}
      subtitle={joinParts([
        format.formatDateRange({ startDate, endDate }),
        t('schedules.dayRange', {
          first: getDayNumber(cycle, startDate),
          last: getDayNumber(cycle, endDate),
        }),
      ])}
      variantIds={template.lines.map((line) => line.variantId)}
      createProposal={(context) =>
        dayCount === null ? null : proposeTemplateSchedule(template, cycle, dayCount, context)
      }
      mismatches={mismatches}
      emptyMessage={
        dayNumbers.length === 0
          ? ''
          : t('schedules.useTemplate.emptyMessage', {
              first: Math.min(...dayNumbers),
              last: Math.max(...dayNumbers),
            })
      }
      onClose={onClose}
    >
      {field}
    </ProposalSheet>
  );
}

export function TemplateChip({ visit }: { visit: EditedVisit }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [template, setTemplate] = useState<TemplateRow | null>(null);
  const navigation = useNavigation();
  const { cycle, farmerId } = visit;
  const reason = farmerId === null ? 'noFarmer' : 'noCycle';
  const closeSheet = (): void => setIsOpen(false);
  const createSeasonAction = (id: string): Action => ({
    label: t('seasons.add'),
    icon: 'plus',
    onPress: () => {
      closeSheet();
      navigation.navigate('CycleForm', { farmerId: id });
    },
  });
  return (
    <>
      <Chip
        icon="playlist-check"
        label={t('schedules.useTemplate.title')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen && !cycle}
        title={t('schedules.useTemplate.title')}
        onClose={closeSheet}
      >
        <EmptyState
          isCompact
          illustration="calendar"
          title={t(`schedules.useTemplate.${reason}.title`)}
          message={t(`schedules.useTemplate.${reason}.message`)}
          action={farmerId === null ? undefined : createSeasonAction(farmerId)}
        />
      </BottomSheet>
      {isOpen && cycle && (
        <TemplatePicker crop={visit.crop} onSelect={setTemplate} onClose={closeSheet} />
      )}
      {template && cycle && (
        <TemplatePreview
          visit={visit}
          cycle={cycle}
          template={template}
          onClose={() => setTemplate(null)}
        />
      )}
    </>
  );
}
