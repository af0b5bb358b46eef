/** The fields that the item sheets share with the product form. Each needs a FormProvider. */
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceChips, TextField } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listProductTypes } from '../queries';

const MAX_TYPE_SUGGESTION_COUNT = 12;

/** Takes an existing type with one tap, or the name of a new one. */
export function TypeNameField(): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<{ typeName: string }>();
  const typeName = useWatch({ control, name: 'typeName' });
  const { data: types = [] } = useLocalQuery(listProductTypes);
  const activeNames = new Set(types.filter((type) => type.active).map((type) => type.name));
  const suggestions = [...activeNames].slice(0, MAX_TYPE_SUGGESTION_COUNT);
  return (
    <View className="gap-1">
      <TextField
        control={control}
        name="typeName"
        label={t('catalog.level.productType')}
        placeholder={t(suggestions.length > 0 ? 'catalog.form.chooseType' : 'catalog.example.type')}
      />
      {suggestions.length > 0 && (
        <ChoiceChips
          accessibilityLabel={t('catalog.form.existingTypes')}
          variant="tint"
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={typeName}
          onChange={(name) =>
            setValue('typeName', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </View>
  );
}

export function PackFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ packSize: string; price: string }>();
  const { currencySymbol } = useFormat();
  return (
    <View className="flex-row gap-2.5">
      <TextField
        control={control}
        name="packSize"
        kind="verbatim"
        className="flex-1"
        label={t('catalog.form.packSize')}
        placeholder={t('catalog.example.packSize')}
      />
      <TextField
        control={control}
        name="price"
        kind="decimal"
        className="flex-1"
        prefix={currencySymbol}
        label={t('catalog.form.price')}
        placeholder={t('common.optional')}
      />
    </View>
  );
}
