import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  useRoute,
  type EventArg,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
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

import { getDraftKey, parseFormDraft, type FormDraft, type SheetDraft } from './formDrafts';
import type { OpenSheet, SheetHost } from './formSheets';
import { useFormChanges } from './useFormChanges';

type BeforeRemoveEvent = EventArg<'beforeRemove', true, { action: NavigationAction }>;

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
  /** Deletes the draft and stores no more. A sheet calls it as it closes, since its screen stays. */
  closeDraft: () => void;
  /** The value of SheetHostContext, for a form that edits some of its values in sheets. */
  sheetHost: SheetHost;
}

/**
 * The state of a form that saves a record: a screen, or a sheet that its screen's params open.
 * Each edit is stored as a draft, which the form restores after a kill. Leaving an edited form
 * asks first, and saving or leaving deletes the draft.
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
  const progress = useRef({ isEdited: false, hasValues: false, isSaving: false, isClosed: false });
  const sheetDraft = useRef<SheetDraft | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  function hasDraft(): boolean {
    return progress.current.hasValues || sheetDraft.current !== null;
  }

  async function writeDraft(): Promise<void> {
    if (progress.current.isClosed) return;
    if (!hasDraft()) return discardDraft(context, draftKey);
    const values = form.getValues();
    const draft: FormDraft = {
      routeName,
      params: { ...params },
      values,
      sheet: sheetDraft.current,
    };
    await saveDraft(context, draftKey, draft);
  }

  function reportWriteFailure(): void {
    showToast(t('errors.draftNotStored'), 'danger');
  }

  function storeDraft(): Promise<void> {
    progress.current.hasValues = true;
    return writeDraft();
  }

  function storeSheet(sheet: SheetDraft | null): void {
    if (sheet === null && sheetDraft.current === null) return;
    sheetDraft.current = sheet;
    writeDraft().catch(reportWriteFailure);
  }

  function closeDraft(): void {
    progress.current.isClosed = true;
    if (hasDraft()) discardDraft(context, draftKey).catch(console.error);
  }

  useFormChanges(form, (isEdited) => {
    progress.current.isEdited = isEdited;
    if (progress.current.isSaving || !(isEdited || progress.current.hasValues)) return;
    storeDraft().catch(reportWriteFailure);
  });

  const restoreDraft = useEffectEvent((storedValue: unknown) => {
    const draft = parseFormDraft(storedValue);
    if (draft === null || progress.current.isEdited || sheetDraft.current !== null) return;
    // The reset below stores the draft again, so sheetDraft is set first.
    sheetDraft.current = draft.sheet ?? null;
    setOpenSheet(sheetDraft.current);
    // An older app's draft may lack a field, which then keeps its default.
    form.reset({ ...form.getValues(), ...draft.values }, { keepDefaultValues: true });
    progress.current.isEdited = true;
    progress.current.hasValues = true;
    showToast(t('errors.draftRestored'), 'info');
  });

  const handleBeforeRemove = useEffectEvent((event: BeforeRemoveEvent) => {
    const { isEdited, isSaving, isClosed } = progress.current;
    if (isClosed) return;
    if (isSaving || !isEdited) return closeDraft();
    event.preventDefault();
    void confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      closeDraft();
      navigation.dispatch(event.data.action);
    });
  });

  useEffect(() => {
    readDraft(context.database, draftKey).then((value) => restoreDraft(value), console.error);
  }, [context, draftKey]);

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleBeforeRemove(event)),
    [navigation],
  );

  function handleSave(save: SaveHandler<Output>): () => Promise<void> {
    return () =>
      form.handleSubmit(async (values) => {
        if (progress.current.isSaving || progress.current.isClosed) return;
        progress.current.isSaving = true;
        try {
          await save(values, { ...context, draftKey });
        } finally {
          progress.current.isSaving = false;
        }
      })();
  }

  const sheetHost = { openSheet, setOpenSheet, storeSheet };
  return { form, draftKey, storeDraft, handleSave, closeDraft, sheetHost };
}
