import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useConfirm, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { useMemberContext } from '@/session/hooks';
import { discardDraft, readDraft, saveDraft } from '@/sync/drafts';

import { getDraftKey, parseFormDraft, type FormDraft } from './formDrafts';

interface DraftFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** JSON data, read once. It includes the record's id and baseOpId, so a draft keeps both. */
  defaultValues: NoInfer<Input>;
}

/** Pass `saveContext` to the command, whose transaction then deletes the draft too. */
export type SaveHandler<Output, Result = void> = (
  values: Output,
  saveContext: MemberContext,
) => Promise<Result>;

export interface DraftForm<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  draftKey: string;
  /** Stores the current values even when they are unedited, as before opening the camera. */
  storeDraft: () => Promise<void>;
  /** Returns a press handler. `save` leaves the screen when it succeeds, with no question asked. */
  handleSave: (save: SaveHandler<Output>) => () => Promise<void>;
}

/**
 * The state of a full-screen form. Each edit is stored as a draft, which the form restores after
 * a kill. Leaving an edited form asks first, and saving or leaving deletes the draft.
 */
export function useDraftForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: DraftFormOptions<Input, Output>): DraftForm<Input, Output> {
  const { t } = useTranslation();
  const context = useMemberContext();
  const navigation = useNavigation();
  const { name: routeName, params = {} } = useRoute();
  const confirm = useConfirm();
  const showToast = useToast();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema) as Resolver<Input, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const draftKey = getDraftKey(routeName, params);
  const progress = useRef({ isEdited: false, hasDraft: false, isSaving: false, hasLeft: false });

  async function storeDraft(): Promise<void> {
    if (progress.current.hasLeft) return;
    progress.current.hasDraft = true;
    const draft: FormDraft = { routeName, params: { ...params }, values: form.getValues() };
    await saveDraft(context, draftKey, draft);
  }

  const handleChange = useEffectEvent((isEdited: boolean) => {
    progress.current.isEdited = isEdited;
    if (progress.current.isSaving || !(isEdited || progress.current.hasDraft)) return;
    storeDraft().catch(() => showToast(t('errors.draftNotStored'), 'danger'));
  });

  const restoreDraft = useEffectEvent((storedValue: unknown) => {
    const draft = parseFormDraft(storedValue);
    if (draft === null || progress.current.isEdited) return;
    // An older app's draft may lack a field, which then keeps its default.
    form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
    progress.current.isEdited = true;
    progress.current.hasDraft = true;
    showToast(t('errors.draftRestored'), 'info');
  });

  const confirmDiscard = useEffectEvent(() =>
    confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }),
  );

  useEffect(() => {
    readDraft(context.database, draftKey).then((value) => restoreDraft(value), console.error);
  }, [context, draftKey]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ isDirty }) => handleChange(isDirty ?? false),
      }),
    [form],
  );

  useEffect(() => {
    function closeDraft(): void {
      progress.current.hasLeft = true;
      if (progress.current.hasDraft) discardDraft(context, draftKey).catch(console.error);
    }

    return navigation.addListener('beforeRemove', (event) => {
      const { isEdited, isSaving, hasLeft } = progress.current;
      if (hasLeft) return;
      if (isSaving || !isEdited) return closeDraft();
      event.preventDefault();
      void confirmDiscard().then((isConfirmed) => {
        if (!isConfirmed) return;
        closeDraft();
        navigation.dispatch(event.data.action);
      });
    });
  }, [context, draftKey, navigation]);

  function handleSave(save: SaveHandler<Output>): () => Promise<void> {
    return () =>
      form.handleSubmit(async (values) => {
        if (progress.current.isSaving || progress.current.hasLeft) return;
        progress.current.isSaving = true;
        try {
          await save(values, { ...context, draftKey });
        } finally {
          progress.current.isSaving = false;
        }
      })();
  }

  return { form, draftKey, storeDraft, handleSave };
}
