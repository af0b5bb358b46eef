import { useTranslation } from 'react-i18next';

import { getVariantName, type VariantPath } from '@/domain/catalog';
import type { PreHarvestCheck } from '@/domain/preHarvest';
import type { CalendarDate } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { useFormat } from '@/hooks/useFormat';

import { REFERENCE_CYCLE, type Timeline } from './timeline';

export interface DayLabel {
  /** "Fri 5 Mar", or "Day 42" in a template. */
  title: string;
  /** "Day 42", or "after pruning" in a template. Empty for a visit without a cycle. */
  detail: string;
}

interface ScheduleText {
  formatDay: (timeline: Timeline, date: CalendarDate) => DayLabel;
  /** `path` is undefined while it loads. */
  formatNameAndPack: (path: VariantPath | null | undefined) => { name: string; pack: string };
  formatPreHarvestCheck: (check: PreHarvestCheck) => string;
}

export function useScheduleText(): ScheduleText {
  const { t } = useTranslation();
  const format = useFormat();

  return {
    formatDay(timeline, date) {
      if (timeline.kind === 'dates') {
        const { cycle } = timeline;
        return {
          title: format.formatWeekdayDate(date),
          detail: cycle ? format.formatDayNumber(getDayNumber(cycle, date)) : '',
        };
      }
      const dayNumber = getDayNumber(REFERENCE_CYCLE, date);
      return {
        title: format.formatDayNumber(dayNumber),
        detail: format.formatDayAnchor(dayNumber, timeline.anchorType),
      };
    },
    formatNameAndPack(path) {
      if (path === undefined) return { name: '…', pack: '' };
      if (path === null) return { name: t('schedules.line.unknownProduct'), pack: '' };
      const { label, packSize } = path.variant;
      if (packSize === '') return { name: getVariantName(path), pack: '' };
      // A label such as "25 kg bag" describes the pack. Any other label is a brand.
      if (label.startsWith(packSize)) {
        return { name: getVariantName({ ...path, variant: { label: '', packSize } }), pack: label };
      }
      return { name: getVariantName(path), pack: t('schedules.line.pack', { packSize }) };
    },
    formatPreHarvestCheck(check) {
      if (check.status === 'notChecked') return t(`schedules.preHarvest.${check.reason}`);
      return t(`schedules.preHarvest.${check.status}`, {
        interval: t('schedules.days', { count: check.intervalDays }),
        remaining: t('schedules.days', { count: check.daysToHarvest }),
      });
    },
  };
}
