import DateTimePicker from '@react-native-community/datetimepicker';
import { useImperativeHandle, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { datePickerHostRef } from '@/services/datePicker';
import type { DatePickerRequest } from '@/services/types';
import { colors } from '@/theme/tokens';

import { Button } from '../controls/Button';

interface OpenPicker extends DatePickerRequest {
  resolve(date: Date | null): void;
}

/** The iOS date picker. Mounted after App, it covers App's screens and sheets. */
export function DatePickerHost(): ReactElement | null {
  const { t, i18n } = useTranslation();
  const [picker, setPicker] = useState<OpenPicker | null>(null);

  useImperativeHandle(datePickerHostRef, () => ({
    pickDate(request) {
      picker?.resolve(null);
      return new Promise((resolve) => setPicker({ ...request, resolve }));
    },
  }));
  if (!picker) return null;

  const closePicker = (date: Date | null): void => {
    setPicker(null);
    picker.resolve(date);
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={() => closePicker(null)}
      className="absolute inset-0 items-center justify-center"
    >
      <Pressable
        accessible={false}
        onPress={() => closePicker(null)}
        className="absolute inset-0 bg-backdrop"
      />
      <View className="rounded-sheet bg-surface p-3">
        <DateTimePicker
          testID="date-picker"
          mode={picker.mode}
          value={picker.value}
          minimumDate={picker.minimumDate}
          maximumDate={picker.maximumDate}
          display={picker.mode === 'date' ? 'inline' : 'spinner'}
          // Marathi would otherwise show Devanagari digits.
          locale={`${i18n.language}_IN@numbers=latn`}
          themeVariant="light"
          accentColor={colors.primary}
          onValueChange={(_event, value) => setPicker({ ...picker, value })}
        />
        <View className="flex-row justify-end gap-6 px-3">
          <Button variant="link" label={t('common.cancel')} onPress={() => closePicker(null)} />
          <Button
            variant="link"
            label={t('common.done')}
            onPress={() => closePicker(picker.value)}
          />
        </View>
      </View>
    </View>
  );
}
