import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, DateRangeSheet } from '@/components';
import { getPresetRange, RANGE_PRESETS, type DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

interface RangeChipProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Names the range by its preset, or else by its dates. */
export function RangeChip({ range, onChange }: RangeChipProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const selectedPreset = RANGE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });
  const label = selectedPreset
    ? t(`common.dateRange.${selectedPreset}`)
    : format.formatDateRange(range);

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('reports.period', { range: label })}
        icon="calendar-range"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        value={range}
        onChange={onChange}
      />
    </>
  );
}
