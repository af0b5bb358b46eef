import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, SyncTag, Tag, Text, Touchable } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import { formatPhone } from '@/domain/phones';
import type { Farmer } from '@/domain/records';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import type { VisitDetail } from '../detailQueries';

/** Shows the phone number, which an iPhone's user looks up in the share sheet. */
export function FarmerHeader({ farmer }: { farmer: Farmer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFarmerDisplayName(farmer);
  const details = joinParts([
    farmer.village,
    farmer.phone ? formatPhone(farmer.phone) : t('visits.share.noPhone'),
  ]);
  return (
    <Touchable
      accessibilityLabel={`${name}, ${details}`}
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('FarmerDetail', { farmerId: farmer.id })}
    >
      <Avatar name={farmer.name} size="large" />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="secondary">{details}</Text>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Touchable>
  );
}

export function VisitSummary({ visit, cycle, consultantName }: VisitDetail): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const date = getLocalDate(visit.scheduledAt);
  const dayNumber = cycle ? getDayNumber(cycle, date) : 0;
  const isCancelled = visit.status === 'cancelled';
  const color = isCancelled ? 'secondary' : 'inverse';
  return (
    <Card variant={isCancelled ? 'outlined' : 'gradient'} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="strong" color={color}>
          {t(`common.visitType.${visit.visitType}`)}
        </Text>
        <View className="flex-row gap-1.5">
          <SyncTag status={visit.syncStatus} />
          <Tag
            tone={isCancelled ? 'neutral' : 'surface'}
            label={t(`common.visitStatus.${visit.status}`)}
          />
        </View>
      </View>
      <Text variant="title" color={color}>
        {format.formatDate(date)}
      </Text>
      {cycle && (
        <Text weight="medium" color={color}>
          {`${format.formatDayNumber(dayNumber)} ${format.formatDayAnchor(dayNumber, cycle.anchorType)}`}
        </Text>
      )}
      <Text variant="secondary" color={color}>
        {joinParts([format.formatTime(visit.scheduledAt), consultantName])}
      </Text>
    </Card>
  );
}
