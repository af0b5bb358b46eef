import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { Input, UNCORRECTED_TEXT } from './Input';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-field flex-row items-center gap-2.5 rounded-full bg-field pl-4 pr-1">
      <Icon name="magnify" color="secondary" />
      <Input
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        {...UNCORRECTED_TEXT}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          color="secondary"
          accessibilityLabel={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
