import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, TextField } from '@/components';
import { canUnitTakeBasis } from '@/domain/doses';
import { APPLICATION_METHODS, DOSE_BASES, DOSE_UNITS } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import type { LineForm } from './lineSchema';

export function DosageFields({ control }: Pick<LineForm, 'control'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <TextField control={control} name="dose" kind="decimal" label={t('schedules.line.dose')} />
      <ChoiceField
        control={control}
        name="unit"
        label={t('schedules.line.unit')}
        options={DOSE_UNITS.map((value) => ({
          value,
          label:
            value === 'per acre' ? t('schedules.line.countUnit') : format.formatDoseUnit(value),
        }))}
      />
      {unit !== null && canUnitTakeBasis(unit) && (
        <ChoiceField
          control={control}
          name="doseBasis"
          label={t('schedules.line.basis')}
          options={[
            ...DOSE_BASES.map((value) => ({ value, label: format.formatDoseBasis(value) })),
            { value: null, label: t('schedules.line.noBasis') },
          ]}
        />
      )}
      <ChoiceField
        control={control}
        name="method"
        label={t('schedules.line.method')}
        options={APPLICATION_METHODS.map((value) => ({ value, label: format.formatMethod(value) }))}
      />
    </>
  );
}
