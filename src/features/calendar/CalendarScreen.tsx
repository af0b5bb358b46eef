import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, TabScreen, Text } from '@/components';
import { addMonths, getMonthRange } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { TabScreenProps } from '@/navigation/routes';

import { MonthAgenda } from './MonthAgenda';
import { FIRST_WEEKDAY } from './weeks';

/** Hidden from screen readers, because each day's label names its weekday. */
function WeekdayNames(): ReactElement {
  const { shortWeekdayNames: names } = useFormat();
  return (
    <View aria-hidden className="flex-row px-3">
      {[...names.slice(FIRST_WEEKDAY), ...names.slice(0, FIRST_WEEKDAY)].map((name) => (
        <Text
          key={name}
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

export function CalendarScreen({ navigation, route }: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [memberId, setMemberId] = useState<string | null>(null);
  const selectedDate = route.params?.date ?? today;

  function selectDate(date: CalendarDate): void {
    navigation.setParams({ date });
  }

  return (
    <TabScreen
      title={format.formatMonth(selectedDate)}
      background="canvas"
      headerRight={
        <View className="flex-row">
          <IconButton
            icon="chevron-left"
            variant="surface"
            accessibilityLabel={t('calendar.previousMonth')}
            onPress={() => selectDate(addMonths(selectedDate, -1))}
          />
          <IconButton
            icon="chevron-right"
            variant="surface"
            accessibilityLabel={t('calendar.nextMonth')}
            onPress={() => selectDate(addMonths(selectedDate, 1))}
          />
        </View>
      }
    >
      <WeekdayNames />
      {/* The key opens each month expanded, at the top of its list. */}
      <MonthAgenda
        key={getMonthRange(selectedDate).startDate}
        selectedDate={selectedDate}
        onSelect={selectDate}
        memberId={memberId}
        onMemberChange={setMemberId}
      />
    </TabScreen>
  );
}
