import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DayCell, type DaySelection } from './DayCell';
import { listWeekDates } from './weeks';

export function WeekStrip({ selectedDate, visitDates, onSelect }: DaySelection): ReactElement {
  return (
    <View className="flex-row bg-canvas px-3">
      {listWeekDates(selectedDate).map((date) => (
        <View key={date} className="flex-1">
          <DayCell
            date={date}
            isSelected={date === selectedDate}
            hasVisits={visitDates.includes(date)}
            onPress={() => onSelect(date)}
          />
        </View>
      ))}
    </View>
  );
}
