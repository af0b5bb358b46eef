import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, SyncTag, Text } from '@/components';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { ConsultancyStatusTag } from './ConsultancyStatusTag';
import type { ConsultancySummary } from './queries';
import { useConsultancyText } from './useConsultancyText';

export function ConsultancyCard({ summary }: { summary: ConsultancySummary }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { formatTitle, formatAllowance } = useConsultancyText();
  const { consultancy, cycleLabel, allowance } = summary;
  const figures = joinParts([formatAllowance(allowance), format.formatShortMoney(consultancy.fee)]);
  const statusLabel = t(`common.consultancyStatus.${consultancy.status}`);

  return (
    <Card
      variant={consultancy.status === 'active' ? 'highlighted' : 'outlined'}
      accessibilityLabel={`${formatTitle(summary)}, ${statusLabel}, ${figures}`}
      onPress={() => navigation.navigate('ConsultancyDetail', { consultancyId: consultancy.id })}
    >
      <View className="flex-row items-start justify-between gap-3">
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {formatTitle(summary)}
        </Text>
        <ConsultancyStatusTag status={consultancy.status} />
      </View>
      {cycleLabel ? <Text variant="secondary">{format.formatDateRange(consultancy)}</Text> : null}
      <View className="mt-1 flex-row items-center justify-between gap-3">
        <Text variant="label" className="flex-1">
          {figures}
        </Text>
        <SyncTag status={consultancy.syncStatus} />
      </View>
    </Card>
  );
}
