import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { translateFieldMessage } from './fieldMessage';

/** An inline error whose text is already translated. */
export function ErrorText({ children }: { children: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" className="shrink flex-row gap-1 px-1">
      <View className="pt-0.5">
        <Icon name="alert-circle-outline" size={16} color="danger" />
      </View>
      <Text variant="secondary" color="danger" className="shrink">
        {children}
      </Text>
    </View>
  );
}

interface FieldFrameProps {
  label?: string;
  hint?: string;
  /** A form error's message: a translation key, or the result of formatFieldMessage. */
  errorMessage?: string;
  /** A link beside the error or hint, such as "Forgot password". */
  link?: ReactNode;
  className?: string;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  errorMessage,
  link,
  className = '',
  children,
  ref,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const message = (
    <>
      {errorMessage !== undefined && (
        <ErrorText>{translateFieldMessage(t, errorMessage)}</ErrorText>
      )}
      {errorMessage === undefined && hint ? (
        <Text variant="secondary" className="px-1">
          {hint}
        </Text>
      ) : null}
    </>
  );
  return (
    <View ref={ref} collapsable={false} className={`gap-1 ${className}`}>
      {label ? (
        <Text variant="label" weight="medium" className="px-1">
          {label}
        </Text>
      ) : null}
      {children}
      {link ? (
        <View className="-mt-1 flex-row items-center gap-2 pr-1">
          <View className="flex-1">{message}</View>
          <View className="max-w-[50%]">{link}</View>
        </View>
      ) : (
        message
      )}
    </View>
  );
}

export function getBorderClassName(hasError: boolean, isFocused = false): string {
  if (hasError) return 'border border-danger';
  return isFocused ? 'border border-primary' : 'border border-field';
}
