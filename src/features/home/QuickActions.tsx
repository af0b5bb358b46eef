import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components';

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2.5 pt-1">
      <ActionTile
        label={t('visits.new')}
        icon="clipboard-plus-outline"
        tone="primary"
        onPress={() => navigation.navigate('VisitForm', {})}
      />
      <ActionTile
        label={t('bills.new')}
        icon="file-plus-outline"
        tone="warning"
        onPress={() => navigation.navigate('BillForm', {})}
      />
      <ActionTile
        label={t('farmers.new')}
        icon="account-plus-outline"
        tone="info"
        onPress={() => navigation.navigate('FarmerForm', {})}
      />
    </View>
  );
}
