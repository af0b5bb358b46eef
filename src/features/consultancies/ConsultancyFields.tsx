import type { ReactElement } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, DateField, PickerField, TextField } from '@/components';
import { joinParts } from '@/domain/text';
import { FarmerPickerField } from '@/features/farmers/FarmerPickerField';
import { listCycles } from '@/features/seasons/queries';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { ConsultancyFormValues, ConsultancyInput } from './consultancySchema';

const INITIAL_STATUSES = ['draft', 'active'] as const;

function CyclePickerField({
  control,
}: {
  control: Control<ConsultancyFormValues, unknown, ConsultancyInput>;
}): ReactElement | null {
  const { t } = useTranslation();
  const [farmerId, cycleId] = useWatch({ control, name: ['farmerId', 'cycleId'] });
  const { data: cycles = [] } = useLocalQuery(listCycles, { farmerId: farmerId ?? '' });
  if (cycles.length === 0 && cycleId === null) return null;
  return (
    <PickerField
      control={control}
      name="cycleId"
      icon="leaf"
      isClearable
      label={t('consultancies.form.cycle')}
      placeholder={t('consultancies.form.noCycle')}
      options={cycles.map((cycle) => ({
        value: cycle.id,
        label: cycle.label,
        description: joinParts([cycle.crop, t(`common.cycleStatus.${cycle.status}`)]),
      }))}
    />
  );
}

interface ConsultancyFieldsProps {
  form: UseFormReturn<ConsultancyFormValues, unknown, ConsultancyInput>;
  isNew: boolean;
}

export function ConsultancyFields({ form, isNew }: ConsultancyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { currencySymbol } = useFormat();
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  return (
    <>
      <FarmerPickerField
        control={control}
        name="farmerId"
        isDisabled={!isNew}
        onChange={() => form.setValue('cycleId', null, { shouldDirty: true })}
      />
      <CyclePickerField control={control} />
      <View className="flex-row gap-2.5">
        <DateField
          control={control}
          name="startDate"
          className="flex-1"
          label={t('consultancies.form.startDate')}
        />
        <DateField
          control={control}
          name="endDate"
          className="flex-1"
          label={t('consultancies.form.endDate')}
          placeholder={t('common.select')}
          minimumDate={startDate ?? undefined}
        />
      </View>
      <View className="flex-row gap-2.5">
        <TextField
          control={control}
          name="fee"
          kind="decimal"
          className="flex-1"
          prefix={currencySymbol}
          label={t('consultancies.fee')}
        />
        <TextField
          control={control}
          name="visitsIncluded"
          kind="integer"
          className="flex-1"
          label={t('consultancies.form.visitsIncluded')}
          placeholder={t('consultancies.noLimit')}
        />
      </View>
      {isNew && (
        <ChoiceField
          control={control}
          name="status"
          variant="segmented"
          label={t('common.status')}
          options={INITIAL_STATUSES.map((value) => ({
            value,
            label: t(`common.consultancyStatus.${value}`),
          }))}
        />
      )}
      <TextField
        control={control}
        name="notes"
        kind="multiline"
        label={t('common.notes')}
        placeholder={t('common.optional')}
      />
    </>
  );
}
