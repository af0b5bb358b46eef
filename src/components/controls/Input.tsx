import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors } from '@/theme/tokens';
import { textVariants } from '@/theme/typography';

/**
 * For names and searches. On Android, `autoCorrect: false` also hides the suggestions, from which
 * a transliterating keyboard offers Devanagari. Unset, it suggests without correcting.
 */
export const UNCORRECTED_TEXT: TextInputProps = Platform.select({
  android: {},
  default: { autoCorrect: false },
});

interface InputProps extends TextInputProps {
  accessibilityLabel: string;
  variant?: 'body' | 'title';
  ref?: Ref<TextInput>;
}

/** A borderless text input in the app's typeface. Its parent draws the box and the focus ring. */
export function Input({ variant = 'body', ...inputProps }: InputProps): ReactElement {
  // A lineHeight would push a single line of text off centre on iOS.
  const { fontFamily, fontSize } = textVariants[variant];
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.primary}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={`min-w-0 flex-1 px-0 ${inputProps.multiline ? 'min-h-24 py-3' : 'min-h-touch py-0'}`}
      style={{
        fontFamily,
        fontSize,
        color: colors.foreground,
        outlineStyle: 'solid',
        outlineWidth: 0,
      }}
      {...inputProps}
    />
  );
}
