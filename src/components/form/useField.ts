import { useContext, useImperativeHandle, useRef, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { FieldGroupContext } from './FieldGroup';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  isDisabled?: boolean;
  /** Layout only, such as "flex-1". */
  className?: string;
}

interface FieldState<Value> {
  value: Value;
  setValue: (value: Value) => void;
  markTouched: () => void;
  hasError: boolean;
  /** The props for FieldFrame. */
  frameProps: {
    ref: RefObject<View | null>;
    label?: string;
    hint?: string;
    errorMessage?: string;
    className?: string;
  };
}

/** Binds a field to its form. The form reveals and focuses the first invalid field on submit. */
export function useField<Value, Values extends FieldValues, Output>(
  { control, name, label, isLabelHidden, hint, className }: FieldProps<Values, Output>,
  inputRef?: RefObject<TextInput | null>,
): FieldState<Value> {
  const { field, fieldState } = useController({ control, name });
  const group = useContext(FieldGroupContext);
  const frameRef = useRef<View>(null);

  useImperativeHandle(field.ref, () => ({
    focus() {
      if (frameRef.current) group?.revealView(frameRef.current);
      inputRef?.current?.focus();
    },
  }));

  return {
    value: field.value,
    setValue: field.onChange,
    markTouched: field.onBlur,
    hasError: fieldState.invalid,
    frameProps: {
      ref: frameRef,
      label: isLabelHidden ? undefined : label,
      hint,
      errorMessage: fieldState.error && (fieldState.error.message ?? ''),
      className,
    },
  };
}
