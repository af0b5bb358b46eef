import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, DateField, TextField } from '@/components';
import { ANCHOR_TYPES, CYCLE_STATUSES } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { useToday } from '@/hooks/useToday';

import type { CycleFormValues, CycleInput } from './cycleSchema';
import { PreHarvestWarning } from './PreHarvestWarning';

interface CycleFieldsProps {
  control: Control<CycleFormValues, unknown, CycleInput>;
}

function DateFields({ control }: CycleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [id, farmerId, crop, anchorType, defoliationDate, expectedHarvestDate] = useWatch({
    control,
    name: ['id', 'farmerId', 'crop', 'anchorType', 'defoliationDate', 'expectedHarvestDate'],
  });
  const dayNumber = defoliationDate ? getDayNumber({ defoliationDate }, today) : null;
  return (
    <>
      <DateField
        control={control}
        name="defoliationDate"
        label={t(`seasons.form.anchorDate.${anchorType}`)}
        hint={dayNumber === null ? undefined : t('seasons.form.todayIs', { dayNumber })}
      />
      <DateField
        control={control}
        name="expectedHarvestDate"
        label={t('seasons.form.harvestDate')}
        hint={t('seasons.form.harvestHint')}
        minimumDate={defoliationDate ?? undefined}
        isClearable
      />
      {expectedHarvestDate ? (
        <PreHarvestWarning
          cycle={{ id, farmerId, crop, expectedHarvestDate }}
          showsUncheckedCount
        />
      ) : null}
    </>
  );
}

export function CycleFields({ control }: CycleFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="label"
        icon="leaf"
        label={t('seasons.form.label')}
        placeholder={t('seasons.form.labelPlaceholder')}
      />
      <TextField
        control={control}
        name="crop"
        icon="sprout-outline"
        label={t('farmers.form.crop')}
      />
      <ChoiceField
        control={control}
        name="anchorType"
        variant="segmented"
        label={t('seasons.form.anchorType')}
        options={ANCHOR_TYPES.map((value) => ({ value, label: t(`common.anchorType.${value}`) }))}
      />
      <DateFields control={control} />
      <ChoiceField
        control={control}
        name="status"
        variant="segmented"
        label={t('common.status')}
        options={CYCLE_STATUSES.map((value) => ({
          value,
          label: t(`common.cycleStatus.${value}`),
        }))}
      />
    </>
  );
}
