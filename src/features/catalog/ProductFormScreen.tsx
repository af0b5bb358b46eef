import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FormScreen, SectionHeader, Text, TextField, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { useDraftForm } from '@/forms/useDraftForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext } from '@/session/hooks';

import { addProductWithVariant } from './commands';
import { PackFields, TypeNameField } from './forms/fields';
import { IntervalFields } from './forms/IntervalFields';
import { setSaveError } from './forms/saveErrors';
import { newProductSchema, type NewProductInput } from './schemas';

/** Adds a product with its first sub-product and variant. */
export function ProductFormScreen({
  navigation,
  route,
}: RootScreenProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const showToast = useToast();
  const [defaultValues] = useState(() => ({
    id: context.services.createId(),
    name: '',
    typeName: route.params.typeName ?? '',
    subProductName: '',
    label: '',
    packSize: '',
    price: '',
    preHarvestIntervals: [],
  }));
  const { form, handleSave } = useDraftForm({ schema: newProductSchema, defaultValues });

  async function submitProduct(input: NewProductInput, saveContext: MemberContext): Promise<void> {
    const result = await addProductWithVariant(saveContext, input);
    if (result !== 'saved') return setSaveError(form.setError, 'product', result);
    showToast(t('catalog.productAdded', { name: input.name }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('catalog.add.product')}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(submitProduct)} />
      }
    >
      <FormProvider {...form}>
        <TextField
          control={form.control}
          name="name"
          label={t('catalog.form.productName')}
          placeholder={t('catalog.example.product')}
        />
        <TypeNameField />
        <View>
          <SectionHeader title={t('catalog.form.firstVariant')} />
          <Text variant="secondary">{t('catalog.form.firstVariantHint')}</Text>
        </View>
        <TextField
          control={form.control}
          name="subProductName"
          label={t('catalog.level.subProduct')}
          placeholder={t('catalog.example.subProduct')}
        />
        <TextField
          control={form.control}
          name="label"
          label={t('catalog.level.variant')}
          placeholder={t('catalog.example.variant')}
        />
        <PackFields />
        <IntervalFields />
      </FormProvider>
    </FormScreen>
  );
}
