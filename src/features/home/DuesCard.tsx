import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { getOutstandingSummary } from '@/features/bills/queries';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useLocalQuery } from '@/store/useLocalQuery';

import { SectionError } from './SectionError';

/** Renders nothing while no bill has a balance. */
export function DuesCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const { data, isError, refetch } = useLocalQuery(getOutstandingSummary, { today });
  if (isError) return <SectionError title={t('bills.outstanding')} onRetry={refetch} />;
  if (!data?.balance) return null;

  const { balance, overdueBalance, overdueCount } = data;
  const isOverdue = overdueCount > 0;
  const color = isOverdue ? 'danger' : 'primary';
  const title = isOverdue ? t('home.dues.overdue', { count: overdueCount }) : t('home.dues.none');
  const amountLines = [
    isOverdue && t('home.dues.toCollect', { amount: format.formatMoney(overdueBalance) }),
    balance > overdueBalance && t('home.dues.outstanding', { amount: format.formatMoney(balance) }),
  ].filter(Boolean);

  return (
    <Touchable
      accessibilityLabel={[title, ...amountLines].join(', ')}
      onPress={() =>
        isOverdue
          ? navigation.navigate('CollectDues')
          : navigation.navigate('Tabs', { screen: 'Bills' })
      }
      className={`flex-row items-center gap-3 rounded-card p-3.5 ${isOverdue ? 'bg-danger-tint' : 'bg-canvas'}`}
    >
      <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
        <Icon name={isOverdue ? 'clock-alert-outline' : 'clock-check-outline'} color={color} />
      </View>
      <View className="flex-1">
        <Text variant="strong" color={color}>
          {title}
        </Text>
        <Text variant="secondary">{amountLines.join('\n')}</Text>
      </View>
      <View className="-mr-1 flex-row items-center">
        {isOverdue && (
          <Text variant="label" color={color}>
            {t('home.dues.remind')}
          </Text>
        )}
        <Icon name="chevron-right" color={color} />
      </View>
    </Touchable>
  );
}
