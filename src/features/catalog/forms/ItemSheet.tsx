import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { BottomSheet, Button, TextField, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { useDraftForm } from '@/forms/useDraftForm';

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
  const showToast = useToast();
  const { form, handleSave, closeDraft } = useDraftForm({ schema, defaultValues: values });

  function closeSheet(): void {
    closeDraft();
    onClose();
  }

  async function submitItem(input: Output, saveContext: MemberContext): Promise<void> {
    const result = await save(saveContext, input);
    if (result !== 'saved') return setSaveError(form.setError, level, result);
    showToast(t('catalog.saved'));
    closeSheet();
  }

  return (
    <BottomSheet
      isOpen
      onClose={closeSheet}
      isDirty={form.formState.isDirty}
      title={t(isNew ? `catalog.add.${level}` : `catalog.edit.${level}`)}
      subtitle={parentName}
      footer={
        <Button className="flex-1" label={t('common.save')} onPress={handleSave(submitItem)} />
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
