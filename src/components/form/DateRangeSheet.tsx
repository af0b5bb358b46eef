import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { getPresetRange, RANGE_PRESETS, type DateRange } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Text } from '../display/Text';
import { BottomSheet } from '../overlays/BottomSheet';
import { DateField } from './dateFields';

const rangeSchema = z
  .object({ startDate: z.string(), endDate: z.string() })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'common.dateRange.endBeforeStart',
  });

interface DateRangeSheetProps {
  isOpen: boolean;
  onClose: () => void;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function OpenDateRangeSheet({ onClose, value, onChange }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { control, handleSubmit } = useForm<DateRange>({
    resolver: zodResolver(rangeSchema),
    defaultValues: value,
  });

  function selectRange(range: DateRange): void {
    onClose();
    onChange(range);
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('common.dateRange.title')}
      footer={
        <Button className="flex-1" label={t('common.apply')} onPress={handleSubmit(selectRange)} />
      }
    >
      <View>
        {RANGE_PRESETS.map((preset) => {
          const range = getPresetRange(preset, today);
          const isSelected = range.startDate === value.startDate && range.endDate === value.endDate;
          return (
            <ListRow
              key={preset}
              title={t(`common.dateRange.${preset}`)}
              subtitle={format.formatDateRange(range)}
              trailing={isSelected && <Icon name="check" color="primary" />}
              onPress={() => selectRange(range)}
            />
          );
        })}
      </View>
      <Text variant="strong">{t('common.dateRange.custom')}</Text>
      <View className="flex-row gap-2.5">
        <DateField
          control={control}
          name="startDate"
          className="flex-1"
          label={t('common.dateRange.startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          className="flex-1"
          label={t('common.dateRange.endDate')}
        />
      </View>
    </BottomSheet>
  );
}

/** Offers the presets and a custom range. It closes itself, then reports the range. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactElement | null {
  return props.isOpen ? <OpenDateRangeSheet {...props} /> : null;
}
