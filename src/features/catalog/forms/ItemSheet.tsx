import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm, type FieldValues, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { BottomSheet, Button, TextField, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { useMemberContext } from '@/session/hooks';

import type { SaveResult } from '../commands';
import type { EditedItem } from './editedItem';
import { setSaveError } from './saveErrors';

interface ItemSheetProps<Output> {
  item: EditedItem;
  onClose: () => void;
  schema: z.ZodType<Output, FieldValues>;
  save: (context: MemberContext, input: Output) => Promise<SaveResult>;
  /** The level's fields below the name. */
  children?: ReactNode;
}

/** The form of one catalog item. */
export function ItemSheet<Output>({
  item: { level, values, isNew, parentName },
  schema,
  save,
  onClose,
  children,
}: ItemSheetProps<Output>): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const showToast = useToast();
  const form = useForm<FieldValues, unknown, Output>({
    resolver: zodResolver(schema) as Resolver<FieldValues, unknown, Output>,
    defaultValues: values,
  });

  async function submitItem(input: Output): Promise<void> {
    const result = await save(context, input);
    if (result !== 'saved') return setSaveError(form.setError, level, result);
    showToast(t('catalog.saved'));
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      isDirty={form.formState.isDirty}
      title={t(isNew ? `catalog.add.${level}` : `catalog.edit.${level}`)}
      subtitle={parentName}
      footer={
        <Button
          className="flex-1"
          label={t('common.save')}
          onPress={form.handleSubmit(submitItem)}
        />
      }
    >
      <TextField
        control={form.control}
        name={level === 'variant' ? 'label' : 'name'}
        label={t('catalog.form.name')}
        hint={isNew || level === 'productType' ? undefined : t('catalog.form.renameHint')}
        autoFocus={isNew}
      />
      <FormProvider {...form}>{children}</FormProvider>
    </BottomSheet>
  );
}
