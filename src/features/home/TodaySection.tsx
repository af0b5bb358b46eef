import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Card, Illustration, SectionHeader, Text } from '@/components';
import type { VisitSummary } from '@/features/calendar/queries';
import { useToday } from '@/hooks/useToday';

import type { TodayVisits } from './queries';
import { TodayVisitCard } from './TodayVisitCard';

const CARD_WIDTH = 264;
const CARD_GAP = 12;

function VisitCards({ summaries }: { summaries: VisitSummary[] }): ReactElement {
  const cardStyle = summaries.length === 1 ? { flex: 1 } : { width: CARD_WIDTH };
  const cards = summaries.map((summary, index) => (
    <View key={summary.visit.id} style={cardStyle}>
      <TodayVisitCard
        summary={summary}
        isNext={index === 0 && summary.visit.status === 'planned'}
      />
    </View>
  ));
  if (summaries.length === 1) return <View className="flex-row">{cards}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + CARD_GAP}
      decelerationRate="fast"
      className="-mx-gutter grow-0"
      contentContainerClassName="gap-3 px-gutter"
    >
      {cards}
    </ScrollView>
  );
}

export function TodaySection({ summaries, totalCount }: TodayVisits): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const hasVisits = totalCount > 0;

  return (
    <View className="gap-1">
      <SectionHeader
        title={t('home.today.title')}
        count={hasVisits ? totalCount : undefined}
        action={{
          label: t('common.viewAll'),
          accessibilityLabel: t('home.today.viewAll'),
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Calendar', params: { date: today } }),
        }}
      />
      {hasVisits ? (
        <VisitCards summaries={summaries} />
      ) : (
        <Card className="flex-row items-center gap-4">
          <Illustration name="calendar" size={72} />
          <View className="flex-1">
            <Text variant="strong">{t('home.today.emptyTitle')}</Text>
            <Text variant="secondary">{t('home.today.emptyMessage')}</Text>
          </View>
        </Card>
      )}
    </View>
  );
}
