import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePickerHost } from '@/components/overlays/DatePickerHost';
import '@/i18n';

import { datePicker } from './datePicker';
import type { DatePickerRequest } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MARCH_5 = new Date(2027, 2, 5);
const MARCH_10 = new Date(2027, 2, 10);

describe('on Android', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  test('resolves to the chosen date', async () => {
    openDialog.mockImplementation((dialog) => dialog.onValueChange?.({} as never, MARCH_10));

    expect(await datePicker.pickDate({ mode: 'date', value: MARCH_5 })).toEqual(MARCH_10);
  });

  test('resolves to null when dismissed', async () => {
    openDialog.mockImplementation((dialog) => dialog.onDismiss?.());

    expect(await datePicker.pickDate({ mode: 'date', value: MARCH_5 })).toBeNull();
  });
});

describe('on iOS', () => {
  function openPicker(options: Partial<DatePickerRequest> = {}) {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    render(<DatePickerHost />);
    let result!: Promise<Date | null>;
    act(() => {
      result = datePicker.pickDate({ mode: 'date', value: MARCH_5, ...options });
    });
    platform.restore();
    return result;
  }

  test('Done resolves to the chosen date', async () => {
    const result = openPicker();

    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, MARCH_10);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(await result).toEqual(MARCH_10);
  });

  test('Cancel resolves to null and closes the picker', async () => {
    const result = openPicker();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(await result).toBeNull();
    expect(screen.queryByTestId('date-picker')).toBeNull();
  });

  test('Done never resolves to a date before minimumDate', async () => {
    const result = openPicker({ minimumDate: MARCH_10 });

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(await result).toEqual(MARCH_10);
  });
});
