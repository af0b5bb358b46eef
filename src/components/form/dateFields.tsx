import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { combineDateAndTime, getLocalDate, parseCalendarDate } from '@/domain/dates';
import type { CalendarDate, Instant } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useServices } from '@/services/context';

import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';
import { useField, type FieldProps } from './useField';

interface DateLimits {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

type PickDate = (date?: CalendarDate | null, limits?: DateLimits) => Promise<CalendarDate | null>;

/** Returns a function that opens the date picker on `date`, or on today. Null means cancelled. */
function usePickDate(): PickDate {
  const { datePicker } = useServices();
  const today = useToday();
  return async (date, { minimumDate, maximumDate } = {}) => {
    let initialDate = date || today;
    if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
    if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;
    Keyboard.dismiss();
    const picked = await datePicker.pickDate({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
      maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
    });
    return picked && getLocalDate(picked);
  };
}

interface DateFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, DateLimits {
  placeholder?: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  onChange?: (date: CalendarDate) => void;
}

/** Holds a CalendarDate. */
export function DateField<Values extends FieldValues, Output>(
  props: DateFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const pickDate = usePickDate();
  const field = useField<CalendarDate | null, Values, Output>(props);

  async function handlePress(): Promise<void> {
    const date = await pickDate(field.value, props);
    if (!date) return;
    field.setValue(date);
    props.onChange?.(date);
  }

  return (
    <FieldFrame {...field.frameProps}>
      <SelectBox
        accessibilityLabel={props.label}
        text={field.value ? formatRelativeDate(field.value, today) : undefined}
        placeholder={props.placeholder ?? t('common.selectDate')}
        icon="calendar-outline"
        hasChevron={false}
        hasError={field.hasError}
        isDisabled={props.isDisabled}
        onPress={handlePress}
        onClear={props.isClearable ? () => field.setValue(null) : undefined}
      />
    </FieldFrame>
  );
}

/** Holds an Instant, whose local date and time are picked separately. */
export function DateTimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { onChange?: (instant: Instant) => void },
): ReactElement {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const { formatRelativeDate, formatTime } = useFormat();
  const today = useToday();
  const pickDate = usePickDate();
  const field = useField<Instant, Values, Output>(props);
  const date = getLocalDate(field.value);
  const boxProps = { hasChevron: false, hasError: field.hasError, isDisabled: props.isDisabled };

  function setInstant(instant: Instant): void {
    field.setValue(instant);
    props.onChange?.(instant);
  }

  async function handleDatePress(): Promise<void> {
    const pickedDate = await pickDate(date);
    if (pickedDate) setInstant(combineDateAndTime(pickedDate, field.value));
  }

  async function handleTimePress(): Promise<void> {
    Keyboard.dismiss();
    const pickedTime = await datePicker.pickDate({ mode: 'time', value: new Date(field.value) });
    if (pickedTime) setInstant(combineDateAndTime(date, pickedTime));
  }

  return (
    <FieldFrame {...field.frameProps}>
      <View className="flex-row gap-2.5">
        <View className="flex-1">
          <SelectBox
            {...boxProps}
            accessibilityLabel={t('common.date')}
            text={formatRelativeDate(date, today)}
            icon="calendar-outline"
            onPress={handleDatePress}
          />
        </View>
        <View className="flex-1">
          <SelectBox
            {...boxProps}
            accessibilityLabel={t('common.time')}
            text={formatTime(field.value)}
            icon="clock-outline"
            onPress={handleTimePress}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
