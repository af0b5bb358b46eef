import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components';
import { useLocalQuery } from '@/store/useLocalQuery';

import { getFarmerSummary } from './listQueries';
import { useFarmerPicker } from './useFarmerPicker';

interface FarmerPickerFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  hint?: string;
  isDisabled?: boolean;
  isLabelHidden?: boolean;
  onChange?: (farmerId: string) => unknown;
}

/** Holds a farmer id or null. */
export function FarmerPickerField<Values extends FieldValues, Output>({
  onChange,
  ...fieldProps
}: FarmerPickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { createOption, newFarmerAction, listProps } = useFarmerPicker();
  const farmerId: string | null = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const selected = useLocalQuery(getFarmerSummary, { farmerId: farmerId ?? '' });
  return (
    <PickerField
      {...fieldProps}
      {...listProps}
      label={t('common.farmer')}
      placeholder={t('farmers.choose')}
      icon="account-outline"
      selectedOption={selected.data && createOption(selected.data)}
      action={newFarmerAction}
      onChange={(option) => option && onChange?.(option.value)}
    />
  );
}
