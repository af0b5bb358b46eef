import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Touchable, type PressHandler } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { getBorderClassName } from './FieldFrame';

interface SelectBoxProps {
  accessibilityLabel: string;
  /** The selected value as text. Undefined shows the placeholder. */
  text: string | undefined;
  description?: string;
  placeholder?: string;
  icon?: IconName;
  leading?: ReactNode;
  hasChevron?: boolean;
  hasError?: boolean;
  isDisabled?: boolean;
  onPress: PressHandler;
  /** Adds a clear button while a value is selected. */
  onClear?: () => void;
}

/** A field-shaped button that shows a value and opens its picker. */
export function SelectBox({
  accessibilityLabel,
  text,
  description,
  placeholder,
  icon,
  leading,
  hasChevron = true,
  hasError = false,
  isDisabled = false,
  onPress,
  onClear,
}: SelectBoxProps): ReactElement {
  const { t } = useTranslation();
  const canClear = onClear !== undefined && text !== undefined && !isDisabled;
  return (
    <View
      className={`flex-row items-center rounded-[30px] bg-field ${getBorderClassName(hasError)}`}
    >
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={text}
        disabled={isDisabled}
        // A locked value must stay readable, so a lock icon replaces the fade of a disabled control.
        style={isDisabled ? { opacity: 1 } : undefined}
        onPress={onPress}
        className={`min-h-touch flex-1 flex-row items-center gap-2 py-1.5 ${leading ? 'pl-2' : 'pl-4'} ${canClear ? '' : 'pr-3.5'}`}
      >
        {leading ?? (icon && <Icon name={icon} />)}
        <View className="flex-1">
          <Text
            variant={description ? 'strong' : 'body'}
            color={text === undefined ? 'secondary' : 'foreground'}
            numberOfLines={2}
          >
            {text ?? placeholder ?? t('common.select')}
          </Text>
          {description ? (
            <Text variant="secondary" numberOfLines={1}>
              {description}
            </Text>
          ) : null}
        </View>
        {hasChevron && !canClear && !isDisabled && <Icon name="chevron-down" />}
        {isDisabled && <Icon name="lock-outline" color="secondary" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="secondary"
          accessibilityLabel={t('common.clearField', { label: accessibilityLabel })}
          onPress={onClear}
        />
      )}
    </View>
  );
}
