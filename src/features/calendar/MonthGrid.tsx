import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addMonths } from '@/domain/dates';
import { colors } from '@/theme/tokens';

import { DayCell, type DaySelection } from './DayCell';
import { FIRST_WEEKDAY } from './weeks';

const SWIPE_DISTANCE = 40;
const SCROLL_DISTANCE = 12;
const THEME = { calendarBackground: colors.canvas, weekVerticalMargin: 0 };
const STYLE = { paddingLeft: 0, paddingRight: 0 };

type DayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

function GridDay({ date, marking, onPress }: DayProps): ReactElement | null {
  if (!date) return null;
  return (
    <DayCell
      date={date.dateString}
      isSelected={marking?.selected ?? false}
      hasVisits={marking?.marked ?? false}
      onPress={() => onPress?.(date)}
    />
  );
}

/** The screen draws the month's name and the weekdays, which stay while the grid scrolls away. */
function EmptyHeader(): null {
  return null;
}

/** Shows the month that `selectedDate` has on mount. A horizontal swipe selects another month. */
export function MonthGrid({ selectedDate, visitDates, onSelect }: DaySelection): ReactElement {
  const markedDates = {
    ...Object.fromEntries(visitDates.map((date) => [date, { marked: true }])),
    [selectedDate]: { selected: true, marked: visitDates.includes(selectedDate) },
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const isForward = translationX + velocityX < 0;
      if (isSuccessful) onSelect(addMonths(selectedDate, isForward ? 1 : -1));
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} className="bg-canvas px-3">
        <Calendar
          current={selectedDate}
          firstDay={FIRST_WEEKDAY}
          hideExtraDays
          disableMonthChange
          markedDates={markedDates}
          dayComponent={GridDay}
          customHeader={EmptyHeader}
          theme={THEME}
          style={STYLE}
          onDayPress={(day) => onSelect(day.dateString)}
        />
      </View>
    </GestureDetector>
  );
}
