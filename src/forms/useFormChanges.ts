import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` after each change without a render. `isEdited` compares with the defaults. */
export function useFormChanges<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onChange: (isEdited: boolean) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ isDirty }) => handleChange(isDirty ?? false),
      }),
    [form],
  );
}
