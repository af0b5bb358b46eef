import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, DayTag, IconButton, SyncTag, Text, Touchable } from '@/components';
import { joinParts } from '@/domain/text';
import type { VisitSummary } from '@/features/calendar/queries';
import { useVisitText } from '@/features/calendar/useVisitText';
import { VisitStatusTag } from '@/features/visits/VisitStatusTag';
import { useContactActions } from '@/hooks/useContactActions';

interface TodayVisitCardProps {
  summary: VisitSummary;
  isNext: boolean;
}

export function TodayVisitCard({ summary, isNext }: TodayVisitCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visit, farmer } = summary;
  const { farmerName, time, dayNumber, note, accessibilityLabel } = useVisitText(summary);
  const { startCall, openChat } = useContactActions(farmer.phone);

  return (
    <Card variant={isNext ? 'highlighted' : 'outlined'} className="grow pb-2.5">
      <Touchable
        accessibilityLabel={accessibilityLabel}
        onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        className="-mx-4 -mt-4 grow px-4 pt-3.5"
      >
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="strong" color="primary" className="shrink">
            {time}
          </Text>
          <VisitStatusTag status={visit.status} />
        </View>
        <Text variant="section" numberOfLines={2}>
          {farmerName}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {joinParts([farmer.village, farmer.crop, note])}
        </Text>
      </Touchable>
      <View className="-mr-1 flex-row items-center gap-1 pt-1">
        <View className="flex-1 flex-row flex-wrap gap-1">
          {dayNumber !== null && <DayTag dayNumber={dayNumber} />}
          <SyncTag status={visit.syncStatus} />
        </View>
        {farmer.phone ? (
          <>
            <IconButton
              icon="phone-outline"
              accessibilityLabel={t('home.today.call', { name: farmerName })}
              onPress={startCall}
            />
            <IconButton
              icon="whatsapp"
              accessibilityLabel={t('home.today.chat', { name: farmerName })}
              onPress={openChat}
            />
          </>
        ) : null}
      </View>
    </Card>
  );
}
