import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme/tokens';

/** Shows while a session closes or reopens. At launch the splash screen covers it. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center bg-surface">
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={colors.primary}
      />
    </View>
  );
}
