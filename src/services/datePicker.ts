import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { createRef } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { DatePickerRequest, DatePickerService } from './types';

/** iOS has no imperative picker. DatePickerHost provides one while it is mounted. */
export const datePickerHostRef = createRef<DatePickerService>();

export const datePicker: DatePickerService = {
  async pickDate(request) {
    Keyboard.dismiss();
    const clampedRequest = { ...request, value: clampValue(request) };
    if (Platform.OS === 'android') return openAndroidPicker(clampedRequest);

    if (!datePickerHostRef.current) throw new Error('DatePickerHost is not mounted.');
    return datePickerHostRef.current.pickDate(clampedRequest);
  },
};

function openAndroidPicker(request: DatePickerRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...request,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** iOS shows the nearest allowed date without reporting it, so Done would return another date. */
function clampValue({ value, minimumDate, maximumDate }: DatePickerRequest): Date {
  if (minimumDate && value < minimumDate) return minimumDate;
  if (maximumDate && value > maximumDate) return maximumDate;
  return value;
}
