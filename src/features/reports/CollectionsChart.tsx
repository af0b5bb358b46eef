import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card, Illustration, Text, Touchable } from '@/components';
import { getMonthRange, type CalendarMonth } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { colors, sizes } from '@/theme/tokens';

import type { Report } from './queries';

const MAX_MONTH_COUNT = 36;
const BAR_WIDTH = 36;
const PLOT_HEIGHT = 96;
/** Keeps an empty month visible. */
const MIN_BAR_HEIGHT = 2;
const LABEL_HEIGHT = 24;

/** The chart library draws the bars. A row of buttons over them has the labels and takes presses. */
function MonthlyBars({ filter, monthlyCollections }: Report): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const scrollView = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);

  const months = monthlyCollections.slice(-MAX_MONTH_COUNT);
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));
  const bars = months.map(({ month, amount }) => ({
    month,
    amount,
    value: Math.max(MIN_BAR_HEIGHT, Math.round((amount * PLOT_HEIGHT) / maxAmount)),
  }));
  const latestIndex = months.filter(({ month }) => month <= today).length - 1;
  const columnWidth = Math.max(sizes.touch, viewportWidth / months.length);
  const latestMonthOffset = Math.max(0, (latestIndex + 1) * columnWidth - viewportWidth);
  const spacing = columnWidth - BAR_WIDTH;

  function openPayments(month: CalendarMonth): void {
    const { startDate, endDate } = getMonthRange(month);
    const range = {
      startDate: startDate > filter.range.startDate ? startDate : filter.range.startDate,
      endDate: endDate < filter.range.endDate ? endDate : filter.range.endDate,
    };
    navigation.navigate('ReportRecords', { figure: 'collected', filter: { ...filter, range } });
  }

  function scrollToLatestMonth(): void {
    scrollView.current?.scrollTo({ x: latestMonthOffset, animated: false });
  }

  // The viewport's width and the content's size arrive in either order.
  useEffect(scrollToLatestMonth, [latestMonthOffset]);

  return (
    <>
      <Text variant="secondary">
        {months.length < monthlyCollections.length
          ? t('reports.latestMonths', { monthCount: MAX_MONTH_COUNT })
          : format.formatDateRange(filter.range)}
      </Text>
      <ScrollView
        ref={scrollView}
        horizontal
        persistentScrollbar
        className="-mx-2 -mb-2 mt-1"
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={scrollToLatestMonth}
      >
        <View
          className="flex-row overflow-hidden"
          style={{ height: PLOT_HEIGHT + 2 * LABEL_HEIGHT }}
        >
          <View
            aria-hidden
            className="absolute right-0"
            style={{ top: LABEL_HEIGHT, left: spacing / 2 }}
          >
            <BarChart
              data={bars.map(({ value }, index) => ({
                value,
                frontColor: colors[index === latestIndex ? 'primary' : 'primary-soft'],
              }))}
              width={columnWidth * bars.length}
              height={PLOT_HEIGHT}
              maxValue={PLOT_HEIGHT}
              yAxisExtraHeight={0}
              barWidth={BAR_WIDTH}
              spacing={spacing}
              initialSpacing={0}
              endSpacing={0}
              barBorderTopLeftRadius={8}
              barBorderTopRightRadius={8}
              yAxisLabelWidth={0}
              yAxisThickness={0}
              xAxisThickness={0}
              hideAxesAndRules
              disableScroll
              disablePress
            />
          </View>
          {bars.map(({ month, amount, value }) => (
            <Touchable
              key={month}
              accessibilityLabel={`${format.formatMonth(month)}, ${format.formatMoney(amount)}`}
              onPress={() => openPayments(month)}
              className="items-center justify-end"
              style={{ width: columnWidth }}
            >
              <ColumnLabel text={format.formatCompactMoney(amount)} />
              <View style={{ height: value }} />
              <ColumnLabel text={format.formatShortMonth(month)} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </>
  );
}

export function CollectionsChart(report: Report): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('reports.collectionsPerMonth')}
      </Text>
      {report.monthlyCollections.some(({ amount }) => amount > 0) ? (
        <MonthlyBars {...report} />
      ) : (
        <View className="items-center gap-2 pt-3">
          <Illustration name="reports" size={104} />
          <Text variant="secondary" className="text-center">
            {t('reports.noCollections')}
          </Text>
        </View>
      )}
    </Card>
  );
}

function ColumnLabel({ text }: { text: string }): ReactElement {
  return (
    <View className="justify-center" style={{ height: LABEL_HEIGHT }}>
      <Text
        variant="caption"
        weight="medium"
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {text}
      </Text>
    </View>
  );
}
