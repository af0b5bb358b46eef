import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components';
import { isVariantAvailable } from '@/domain/catalog';
import { checkPreHarvestInterval } from '@/domain/preHarvest';
import type { Instruction, PrescriptionLine } from '@/domain/records';
import { groupSchedule, type Schedule, type ScheduleDay } from '@/domain/schedule';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import type { Timeline } from '../timeline';
import { useScheduleText } from '../useScheduleText';
import { useVariantPaths } from '../useVariantPaths';
import { EntryRow, type EntryState } from './EntryRow';
import { GroupHeading } from './GroupHeading';

interface ScheduleCardsProps {
  schedule: Schedule;
  timeline: Timeline;
  /** Must keep its identity between renders, or every row renders again. */
  onPressEntry?: (entryId: string) => void;
  getEntryState?: (entry: PrescriptionLine | Instruction) => EntryState;
}

/** One card per day, with its lines grouped by tank and its instructions last. */
export function ScheduleCards({
  schedule,
  timeline,
  onPressEntry,
  getEntryState,
}: ScheduleCardsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatDay, formatNameAndPack, formatPreHarvestCheck } = useScheduleText();
  const paths = useVariantPaths(schedule.lines);
  const days = groupSchedule(schedule);
  if (days.length === 0) return null;

  function renderLine(line: PrescriptionLine): ReactElement {
    const path = paths.data?.[line.variantId];
    const { name, pack } = formatNameAndPack(path);
    const intervals = path?.subProduct.preHarvestIntervals ?? [];
    const check =
      timeline.kind === 'dates' && path !== undefined
        ? checkPreHarvestInterval(line.scheduledDate, intervals, timeline.cycle)
        : null;
    return (
      <EntryRow
        key={line.id}
        entryId={line.id}
        title={name}
        dose={format.formatDose(line)}
        detail={joinParts([
          pack,
          check?.status === 'notChecked' && t('schedules.preHarvest.notChecked'),
        ])}
        note={line.note}
        preHarvestWarning={check?.status === 'inside' ? formatPreHarvestCheck(check) : undefined}
        catalogWarning={
          path && !isVariantAvailable(path) ? t('schedules.line.inactive') : undefined
        }
        onPress={onPressEntry}
        {...getEntryState?.(line)}
      />
    );
  }

  function renderDay({ date, groups, instructions }: ScheduleDay): ReactElement {
    const dayLabel = formatDay(timeline, date);
    return (
      <View key={date} className="rounded-card border border-outline bg-surface px-4 py-2">
        {groups.map(({ method, mixing, lines }, index) => (
          <Fragment key={lines[0]?.id}>
            <GroupHeading {...(index === 0 ? dayLabel : {})} kind={method} mixing={mixing} />
            {lines.map(renderLine)}
          </Fragment>
        ))}
        {instructions.length > 0 && (
          <GroupHeading {...(groups.length === 0 ? dayLabel : {})} kind="instruction" />
        )}
        {instructions.map((instruction) => (
          <EntryRow
            key={instruction.id}
            entryId={instruction.id}
            title={instruction.text}
            onPress={onPressEntry}
            {...getEntryState?.(instruction)}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="gap-2.5">
      {paths.isError && (
        <Banner
          tone="danger"
          message={t('schedules.line.namesFailed')}
          action={{ label: t('common.retry'), onPress: paths.refetch }}
        />
      )}
      {days.map(renderDay)}
    </View>
  );
}
