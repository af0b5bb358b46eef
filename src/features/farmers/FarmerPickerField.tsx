import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components';
import { useLocalQuery } from '@/store/useLocalQuery';

import { subscribeToCreatedFarmers } from './createdFarmers';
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

/** Returns a function that opens the Farmer Form. `onCreate` runs if the user saves it. */
function useFarmerCreation(onCreate: (farmerId: string) => void): () => void {
  const navigation = useNavigation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const handleCreate = useEffectEvent(onCreate);

  useEffect(() => navigation.addListener('focus', () => setIsFormOpen(false)), [navigation]);
  useEffect(() => {
    if (!isFormOpen) return undefined;
    return subscribeToCreatedFarmers((farmerId) => handleCreate(farmerId));
  }, [isFormOpen]);

  return () => {
    setIsFormOpen(true);
    navigation.navigate('FarmerForm', {});
  };
}

/** Holds a farmer id or null. */
export function FarmerPickerField<Values extends FieldValues, Output>({
  onChange,
  ...fieldProps
}: FarmerPickerFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { createOption, listProps } = useFarmerPicker();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const selected = useLocalQuery(getFarmerSummary, { farmerId: field.value ?? '' });
  const openFarmerForm = useFarmerCreation((farmerId) => {
    field.onChange(farmerId);
    onChange?.(farmerId);
  });

  return (
    <PickerField
      {...fieldProps}
      {...listProps}
      label={t('common.farmer')}
      placeholder={t('farmers.choose')}
      icon="account-outline"
      selectedOption={selected.data && createOption(selected.data)}
      action={{ label: t('farmers.new'), icon: 'plus', onPress: openFarmerForm }}
      onChange={(option) => option && onChange?.(option.value)}
    />
  );
}
