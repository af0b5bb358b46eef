import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, IconButton, SectionHeader, Text, TextField } from '@/components';
import { isSameCrop } from '@/domain/crops';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listSeasonCrops } from '../queries';

/** A sub-product's pre-harvest intervals, one row per crop. It needs a FormProvider. */
export function IntervalFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ preHarvestIntervals: { crop: string; days: string }[] }>();
  const { fields, append, remove } = useFieldArray({ control, name: 'preHarvestIntervals' });
  const intervals = useWatch({ control, name: 'preHarvestIntervals' });
  const { data: seasonCrops = [] } = useLocalQuery(listSeasonCrops);
  const suggestedCrops = seasonCrops.filter(
    (crop) => !intervals.some((interval) => isSameCrop(interval.crop, crop)),
  );

  function addInterval(crop: string): void {
    const focusName = `preHarvestIntervals.${fields.length}.${crop ? 'days' : 'crop'}`;
    append({ crop, days: '' }, { focusName });
  }

  return (
    <View className="gap-2">
      <View>
        <SectionHeader title={t('catalog.intervals.title')} />
        <Text variant="secondary">{t('catalog.intervals.hint')}</Text>
      </View>
      {fields.map(({ id }, index) => (
        <View key={id} className="-mr-2 flex-row items-start gap-2">
          <TextField
            control={control}
            name={`preHarvestIntervals.${index}.crop`}
            kind="name"
            className="flex-1"
            isLabelHidden
            label={t('catalog.intervals.cropLabel', { number: index + 1 })}
            placeholder={t('catalog.intervals.crop')}
          />
          <TextField
            control={control}
            name={`preHarvestIntervals.${index}.days`}
            kind="integer"
            className="w-[116px]"
            isLabelHidden
            label={t('catalog.intervals.daysLabel', { number: index + 1 })}
            suffix={t('catalog.intervals.days')}
          />
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('catalog.intervals.remove', { number: index + 1 })}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestedCrops.map((crop) => (
            <Chip key={crop} icon="plus" label={crop} onPress={() => addInterval(crop)} />
          ))}
          <Chip icon="plus" label={t('catalog.intervals.add')} onPress={() => addInterval('')} />
        </View>
      )}
    </View>
  );
}
