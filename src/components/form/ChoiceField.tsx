import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChoiceChips, SegmentedControl, type ChoiceOption } from '../controls/choices';
import { FieldFrame } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output, Value> extends Omit<
  FieldProps<Values, Output>,
  'isDisabled'
> {
  options: readonly ChoiceOption<Value>[];
  variant?: 'chips' | 'segmented';
  onChange?: (value: Value) => void;
}

export function ChoiceField<Values extends FieldValues, Output, Value>(
  props: ChoiceFieldProps<Values, Output, Value>,
): ReactElement {
  const field = useField<Value, Values, Output>(props);
  const Choices = props.variant === 'segmented' ? SegmentedControl : ChoiceChips;
  return (
    <FieldFrame {...field.frameProps}>
      <Choices
        accessibilityLabel={props.label}
        options={props.options}
        value={field.value}
        onChange={(value) => {
          field.setValue(value);
          props.onChange?.(value);
        }}
      />
    </FieldFrame>
  );
}
