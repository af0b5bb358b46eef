import {
  useContext,
  useEffect,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput, type TextInputProps } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Input, UNCORRECTED_TEXT } from '../controls/Input';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldFrame, getBorderClassName } from './FieldFrame';
import { FieldGroupContext } from './FieldGroup';
import { useField, type FieldProps } from './useField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: { autoCapitalize: 'sentences' },
  multiline: { autoCapitalize: 'sentences', multiline: true },
  name: { ...UNCORRECTED_TEXT, autoCapitalize: 'words' },
  verbatim: VERBATIM,
  uppercase: { ...VERBATIM, autoCapitalize: 'characters' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  phone: { keyboardType: 'phone-pad' },
  integer: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // The numeric keypads of iOS have no minus sign.
  signed: {
    ...VERBATIM,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  'new-password': { ...VERBATIM, autoComplete: 'new-password' },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<TextInputProps, 'placeholder' | 'maxLength' | 'autoFocus' | 'onSelectionChange'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  prefix?: string;
  /** A unit as text, or a control such as a link button. */
  suffix?: ReactNode;
  /** Shown beside the error or hint. */
  link?: ReactNode;
  isLarge?: boolean;
  /** Runs on the return key instead of moving to the next field. */
  onSubmit?: () => unknown;
  onChange?: (text: string) => void;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { kind = 'text', icon, prefix, suffix, isLarge, isDisabled, onSubmit } = props;
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const field = useField<string | null | undefined, Values, Output>(props, inputRef);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  const id = useId();
  const { addInput, inputs = [] } = useContext(FieldGroupContext) ?? {};
  useEffect(
    () => (isDisabled ? undefined : addInput?.({ id, input: inputRef.current })),
    [addInput, id, isDisabled],
  );
  const nextIndex = inputs.findIndex((entry) => entry.id === id) + 1;
  const nextInput = onSubmit ? undefined : inputs[nextIndex]?.input;

  const isPassword = kind === 'password' || kind === 'new-password';
  const variant = isLarge ? 'title' : 'body';
  const returnKeyProps: TextInputProps = {
    returnKeyType: nextInput ? 'next' : 'done',
    submitBehavior: nextInput ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: () => (nextInput ? nextInput.focus() : void onSubmit?.()),
  };

  return (
    <FieldFrame {...field.frameProps} link={props.link}>
      <View
        className={`flex-row items-center gap-2 bg-field pl-4 ${isPassword ? 'pr-1' : 'pr-4'} ${
          kind === 'multiline' ? 'rounded-card' : 'rounded-full'
        } ${isLarge ? 'min-h-[58px]' : 'min-h-field'} ${isDisabled ? 'opacity-60' : ''} ${getBorderClassName(field.hasError, isFocused)}`}
      >
        {icon && <Icon name={icon} />}
        {prefix ? <Text variant={variant}>{prefix}</Text> : null}
        <Input
          ref={inputRef}
          {...KINDS[kind]}
          {...(kind === 'multiline' ? {} : returnKeyProps)}
          accessibilityLabel={props.label}
          variant={variant}
          placeholder={props.placeholder}
          maxLength={props.maxLength}
          autoFocus={props.autoFocus}
          readOnly={isDisabled}
          secureTextEntry={isPassword && !isPasswordVisible}
          value={field.value ?? ''}
          onChangeText={(text) => {
            field.setValue(text);
            props.onChange?.(text);
          }}
          onSelectionChange={props.onSelectionChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.markTouched();
          }}
        />
        {typeof suffix === 'string' ? <Text color="secondary">{suffix}</Text> : suffix}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={t(
              isPasswordVisible ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
