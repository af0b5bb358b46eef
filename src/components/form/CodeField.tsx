import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { Text } from '../display/Text';
import { FieldFrame, getBorderClassName } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface CodeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  length: number;
  kind?: 'digits' | 'alphanumeric';
  autoFocus?: boolean;
  /** Shown beside the error or hint. */
  link?: ReactNode;
}

/** One transparent input covers the boxes, so that pasting and autofill work. */
export function CodeField<Values extends FieldValues, Output>(
  props: CodeFieldProps<Values, Output>,
): ReactElement {
  const { length, kind = 'digits' } = props;
  const inputRef = useRef<TextInput>(null);
  const field = useField<string, Values, Output>(props, inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(field.value.length, length - 1);

  function handleChangeText(text: string): void {
    const ignoredCharacters = kind === 'digits' ? /\D/g : /[^A-Z\d]/g;
    field.setValue(text.toUpperCase().replace(ignoredCharacters, '').slice(0, length));
  }

  return (
    <FieldFrame {...field.frameProps} link={props.link}>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-xl bg-field ${getBorderClassName(field.hasError, isFocused && index === activeIndex)}`}
            >
              <Text variant="heading">{field.value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={inputRef}
          accessibilityLabel={props.label}
          value={field.value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={props.autoFocus}
          readOnly={props.isDisabled}
          keyboardType={kind === 'digits' ? 'number-pad' : 'default'}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          caretHidden
          // iOS delivers no touches to a view whose opacity is 0.01 or less.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
    </FieldFrame>
  );
}
