import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components';
import type { MinorUnits } from '@/domain/records';
import { ConsultancyPickerField } from '@/features/consultancies/ConsultancyPickerField';
import { FarmerPickerField } from '@/features/farmers/FarmerPickerField';

import { LineList } from './LineList';
import { TotalsSection } from './TotalsSection';
import type { BillFormState } from './types';

interface BillFieldsProps {
  form: BillFormState;
  paidAmount: MinorUnits;
  /** The farmer that the bill's payments tie it to. */
  lockedFarmerId: string | null;
}

export function BillFields({ form, paidAmount, lockedFarmerId }: BillFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const farmerId = useWatch({ control, name: 'farmerId' });

  function handleFarmerChange(selectedId: string): void {
    if (selectedId !== farmerId) form.setValue('consultancyId', null, { shouldDirty: true });
  }

  return (
    <>
      <FarmerPickerField
        control={control}
        name="farmerId"
        isDisabled={farmerId !== null && farmerId === lockedFarmerId}
        onChange={handleFarmerChange}
      />
      <ConsultancyPickerField control={control} name="consultancyId" farmerId={farmerId} />
      <View className="flex-row gap-2.5">
        <DateField
          control={control}
          name="issueDate"
          className="flex-1"
          label={t('bills.form.issueDate')}
          onChange={() => form.clearErrors('dueDate')}
        />
        <DateField
          control={control}
          name="dueDate"
          className="flex-1"
          label={t('bills.form.dueDate')}
        />
      </View>
      <LineList form={form} />
      <TotalsSection form={form} paidAmount={paidAmount} />
    </>
  );
}
