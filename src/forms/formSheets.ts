/**
 * A sheet that edits part of a form, such as one product line. Its values are stored in the form's
 * draft but apart from the form's values, so only the sheet's own button confirms them.
 */
import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, use, useCallback, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Mode,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { SheetDraft } from './formDrafts';
import { useFormChanges } from './useFormChanges';

/** `values` is present only when the sheet was restored from a draft. */
export type OpenSheet = Pick<SheetDraft, 'target'> & Partial<SheetDraft>;

export interface SheetHost {
  openSheet: OpenSheet | null;
  setOpenSheet: (sheet: OpenSheet | null) => void;
  /** Null removes the sheet from the form's draft. */
  storeSheet: (sheet: SheetDraft | null) => void;
}

/** A form that has sheets provides the `sheetHost` of its useDraftForm. */
export const SheetHostContext = createContext<SheetHost | null>(null);

function useSheetHost(): SheetHost {
  const host = use(SheetHostContext);
  if (!host) throw new Error('The sheet of a form must be rendered inside SheetHostContext');
  return host;
}

interface SheetState<Target> {
  /** Null when no sheet is open, or when the open one belongs to another component. */
  target: Target | null;
  openSheet: (target: Target) => void;
  /** Also removes the sheet's values from the draft. */
  closeSheet: () => void;
}

/** Holds which sheet is open. A target is the JSON data that reopens that sheet after a kill. */
export function useSheetState<Target extends SheetDraft['target']>(
  targetSchema: z.ZodType<Target>,
): SheetState<Target> {
  const { openSheet, setOpenSheet, storeSheet } = useSheetHost();
  return {
    target: targetSchema.safeParse(openSheet?.target).data ?? null,
    openSheet: useCallback((target) => setOpenSheet({ target }), [setOpenSheet]),
    closeSheet() {
      setOpenSheet(null);
      storeSheet(null);
    },
  };
}

interface SheetFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  /** JSON data. */
  defaultValues: NoInfer<Input>;
  mode?: Mode;
}

/** useForm for the sheet that useSheetState opened. It stores each edit and restores the last. */
export function useSheetForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  mode = 'onSubmit',
}: SheetFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> {
  const { openSheet, storeSheet } = useSheetHost();
  // An older app's draft may lack a field, which then keeps its default.
  const [restoredValues] = useState(
    () => openSheet?.values && { ...defaultValues, ...openSheet.values },
  );
  const form = useForm<Input, unknown, Output>({
    mode,
    resolver: zodResolver(schema) as Resolver<Input, unknown, Output>,
    defaultValues: defaultValues as DefaultValues<Input>,
    values: restoredValues,
    resetOptions: { keepDefaultValues: true },
  });
  useFormChanges(form, (isEdited) => {
    if (openSheet === null) return;
    storeSheet(isEdited ? { target: openSheet.target, values: form.getValues() } : null);
  });
  return form;
}
