import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components';
import { useToday } from '@/hooks/useToday';
import { useLocalQuery } from '@/store/useLocalQuery';

import { DueFarmerRow } from './DueFarmerRow';
import { listDueFarmers } from './dueQueries';
import { SectionError } from './SectionError';

const ROW_COUNT = 3;

export function DueSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data, isError, refetch } = useLocalQuery(listDueFarmers, { today, limit: ROW_COUNT });
  if (isError) return <SectionError title={t('home.due.title')} onRetry={refetch} />;
  if (!data?.length) return null;

  return (
    <View>
      <SectionHeader
        title={t('home.due.title')}
        action={{
          label: t('common.viewAll'),
          accessibilityLabel: t('home.due.viewAll'),
          onPress: () => navigation.navigate('DueVisits'),
        }}
      />
      {data.map((item) => (
        <DueFarmerRow key={item.farmer.id} {...item} />
      ))}
    </View>
  );
}
