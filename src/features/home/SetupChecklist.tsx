import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ListRow, ProgressBar, Text } from '@/components';
import { useClinic } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { getSetupProgress } from './queries';

/** A new admin's first steps. Renders nothing once all are complete. */
export function SetupChecklist(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clinic = useClinic();
  const { data: progress } = useLocalQuery(getSetupProgress);
  if (!clinic || !progress) return null;

  const steps = [
    {
      name: 'clinic',
      icon: 'store-outline',
      isDone: clinic.address !== '' || clinic.phone !== '',
      onPress: () => navigation.navigate('ClinicSettings'),
    },
    {
      name: 'catalog',
      icon: 'bottle-tonic-outline',
      isDone: progress.hasCatalog,
      onPress: () => navigation.navigate('Catalog'),
    },
    {
      name: 'farmer',
      icon: 'account-plus-outline',
      isDone: progress.hasFarmer,
      onPress: () => navigation.navigate('Tabs', { screen: 'Farmers' }),
    },
  ] as const;
  const doneCount = steps.filter((step) => step.isDone).length;
  if (doneCount === steps.length) return null;
  const progressText = t('home.setup.progress', { doneCount, stepCount: steps.length });

  return (
    <Card variant="highlighted" className="pb-1">
      <View className="gap-2 pb-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text role="heading" variant="section">
            {t('home.setup.title')}
          </Text>
          <Text variant="secondary">{progressText}</Text>
        </View>
        <ProgressBar value={doneCount} max={steps.length} accessibilityLabel={progressText} />
      </View>
      {steps.map(({ name, icon, isDone, onPress }, index) => {
        const title = t(`home.setup.${name}.title`);
        const subtitle = isDone ? t('common.done') : t(`home.setup.${name}.hint`);
        return (
          <ListRow
            key={name}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'primary' : 'neutral'}
            title={title}
            subtitle={subtitle}
            hasChevron
            hasDivider={index < steps.length - 1}
            onPress={onPress}
          />
        );
      })}
    </Card>
  );
}
