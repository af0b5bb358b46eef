import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState, Screen } from '@/components';

interface FailureScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => unknown;
}

export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          illustration="error"
          title={t(`errors.failure.${cause}.title`)}
          message={t(`errors.failure.${cause}.message`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollView>
    </Screen>
  );
}
