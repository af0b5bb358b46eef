import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField, SectionHeader, TextField } from '@/components';
import { LANGUAGES } from '@/domain/records';

import type { FarmerFormValues, FarmerInput } from './farmerSchema';
import { SharedPhoneWarning } from './SharedPhoneWarning';

interface FieldsProps {
  control: Control<FarmerFormValues, unknown, FarmerInput>;
}

export function PersonFields({
  control,
  plotGroupId,
}: FieldsProps & { plotGroupId: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        kind="name"
        icon="account-outline"
        label={t('farmers.form.name')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        icon="phone-outline"
        label={t('farmers.form.phone')}
        placeholder={t('farmers.form.phonePlaceholder')}
      />
      <SharedPhoneWarning control={control} plotGroupId={plotGroupId} />
      <TextField
        control={control}
        name="village"
        kind="name"
        icon="map-marker-outline"
        label={t('farmers.form.village')}
        placeholder={t('common.optional')}
      />
      <ChoiceField
        control={control}
        name="language"
        label={t('farmers.form.language')}
        options={[
          { value: null, label: t('farmers.form.appLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: t(`common.languageName.${value}`) })),
        ]}
      />
    </>
  );
}

export function OrchardFields({
  control,
  isAddedPlot,
}: FieldsProps & { isAddedPlot: boolean }): ReactElement {
  const { t } = useTranslation();
  const plotNameField = (
    <TextField
      control={control}
      name="plotName"
      icon="map-outline"
      label={t('farmers.form.plotName')}
      hint={t('farmers.form.plotNameHint')}
    />
  );
  return (
    <>
      {isAddedPlot ? plotNameField : <SectionHeader title={t('farmers.form.orchard')} />}
      <TextField
        control={control}
        name="crop"
        icon="sprout-outline"
        label={t('farmers.form.crop')}
        placeholder={t('farmers.form.cropPlaceholder')}
      />
      <View className="flex-row gap-2.5">
        <TextField
          control={control}
          name="areaAcres"
          kind="decimal"
          className="flex-1"
          label={t('farmers.form.area')}
          placeholder={t('common.optional')}
        />
        <TextField
          control={control}
          name="treeCount"
          kind="integer"
          className="flex-1"
          label={t('farmers.form.treeCount')}
          placeholder={t('common.optional')}
        />
      </View>
      {!isAddedPlot && plotNameField}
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
