import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill, Text, Touchable } from '@/components';
import { parseCalendarDate } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

/** The state that the month grid and the week strip share. */
export interface DaySelection {
  selectedDate: CalendarDate;
  visitDates: readonly CalendarDate[];
  onSelect: (date: CalendarDate) => void;
}

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  hasVisits: boolean;
  onPress: () => void;
}

export function DayCell({ date, isSelected, hasVisits, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = date === useToday();
  const unselectedColor = isToday ? 'primary' : 'foreground';
  const accessibilityLabel = [
    isToday && t('common.today'),
    format.formatLongDate(date),
    t(hasVisits ? 'calendar.hasVisits' : 'calendar.hasNoVisits'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
      className="h-touch w-full items-center justify-center"
    >
      <View
        className={`h-11 w-11 items-center justify-center rounded-full ${isToday && !isSelected ? 'border border-primary' : ''}`}
      >
        {isSelected && <GradientFill />}
        <Text
          weight={isSelected || isToday ? 'bold' : 'medium'}
          color={isSelected ? 'inverse' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {parseCalendarDate(date).getDate()}
        </Text>
        {hasVisits && (
          <View
            className={`absolute bottom-1.5 h-[5px] w-[5px] rounded-full ${isSelected ? 'bg-inverse' : 'bg-primary-light'}`}
          />
        )}
      </View>
    </Touchable>
  );
}
