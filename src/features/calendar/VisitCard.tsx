import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, SyncTag, Text } from '@/components';
import { joinParts } from '@/domain/text';
import { VisitStatusTag } from '@/features/visits/VisitStatusTag';
import { useFormat } from '@/hooks/useFormat';

import type { VisitSummary } from './queries';
import { useVisitText } from './useVisitText';

export function VisitCard({ summary }: { summary: VisitSummary }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { visit, farmer } = summary;
  const { farmerName, time, dayNumber, note, accessibilityLabel } = useVisitText(summary);
  const dayText = dayNumber !== null && format.formatDayNumber(dayNumber);
  const subtitles = [joinParts([farmer.village, dayText]), note].filter(Boolean);

  return (
    <Card
      accessibilityLabel={accessibilityLabel}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      className="flex-row items-center gap-3"
    >
      <View className="min-w-12 items-center">
        {/* The digits and the part of the day each take a line, in the language's own order. */}
        {time.split(' ').map((word) =>
          word.includes(':') ? (
            <Text key={word} variant="strong" color="primary">
              {word}
            </Text>
          ) : (
            <Text key={word} variant="secondary">
              {word}
            </Text>
          ),
        )}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {farmerName}
        </Text>
        {subtitles.map((subtitle) => (
          <Text key={subtitle} variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ))}
      </View>
      <View className="max-w-[35%] items-end gap-1">
        <VisitStatusTag status={visit.status} />
        <SyncTag status={visit.syncStatus} />
      </View>
    </Card>
  );
}
