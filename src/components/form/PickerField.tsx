import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Avatar } from '../display/Avatar';
import type { IconName } from '../display/Icon';
import { PickerSheet, type PickerListProps, type PickerOption } from '../overlays/PickerSheet';
import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { useField, type FieldProps } from './useField';

interface PickerFieldProps<Values extends FieldValues, Output, Option extends PickerOption>
  extends FieldProps<Values, Output>, PickerListProps<Option> {
  /** The option for the field's value, where `options` is paged or searched and may lack it. */
  selectedOption?: PickerOption | null;
  placeholder?: string;
  icon?: IconName;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  onChange?: (option: Option | null) => void;
}

export function PickerField<Values extends FieldValues, Output, Option extends PickerOption>(
  props: PickerFieldProps<Values, Output, Option>,
): ReactElement {
  const { label, options } = props;
  const field = useField<string | null, Values, Output>(props);
  const [isOpen, setIsOpen] = useState(false);
  const loadedOptions = 'length' in options ? options : (options.data ?? []);
  const selected = [props.selectedOption, ...loadedOptions].find(
    (option) => option && option.value === field.value,
  );

  function handleSelect(option: Option | null): void {
    if (option?.value === field.value) return;
    field.setValue(option?.value ?? null);
    props.onChange?.(option);
  }

  return (
    <FieldFrame {...field.frameProps}>
      <SelectBox
        accessibilityLabel={label}
        text={selected?.label}
        description={selected?.description}
        placeholder={props.placeholder}
        icon={props.icon}
        leading={
          props.hasAvatars && selected ? <Avatar name={selected.label} variant="surface" /> : null
        }
        hasError={field.hasError}
        isDisabled={props.isDisabled}
        onPress={() => setIsOpen(true)}
        onClear={props.isClearable ? () => handleSelect(null) : undefined}
      />
      <PickerSheet
        {...props}
        isOpen={isOpen}
        title={label}
        selectedValue={field.value}
        onSelect={handleSelect}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
