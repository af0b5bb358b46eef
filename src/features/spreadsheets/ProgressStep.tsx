import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card, Icon, ProgressRing, ScrollContent, StackScreen, Text } from '@/components';
import { useSyncState } from '@/session/hooks';
import { colors } from '@/theme/tokens';

import type { ImportKind } from './importFields';
import type { ImportProgress } from './useImport';

const PHASES = ['uploading', 'saving', 'syncing'] as const;

function PhaseIcon({ offset }: { offset: number }): ReactElement {
  if (offset === 0) return <ActivityIndicator color={colors.primary} />;
  return offset < 0 ? (
    <Icon name="check-circle" color="primary" />
  ) : (
    <Icon name="circle-outline" color="secondary" />
  );
}

interface ProgressStepProps {
  kind: ImportKind;
  progress: ImportProgress;
}

export function ProgressStep({ kind, progress }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const pulledFraction = useSyncState(({ receivedCount, remainingCount }) =>
    remainingCount === 0 ? 0 : receivedCount / (receivedCount + remainingCount),
  );
  const phaseIndex = PHASES.indexOf(progress.phase);
  let phaseFraction = 0;
  if (progress.phase === 'uploading') phaseFraction = progress.fraction;
  if (progress.phase === 'syncing') phaseFraction = pulledFraction;
  const percent = Math.round(((phaseIndex + phaseFraction) / PHASES.length) * 100);

  return (
    <StackScreen title={t(`spreadsheets.${kind}.title`)}>
      <ScrollContent>
        <View className="items-center gap-3 py-8">
          <ProgressRing
            value={percent}
            max={100}
            size={132}
            accessibilityLabel={t('spreadsheets.progress.title')}
          >
            <Text variant="title">{`${percent}%`}</Text>
          </ProgressRing>
          <Text role="heading" variant="heading" className="text-center">
            {t('spreadsheets.progress.title')}
          </Text>
        </View>
        <Card className="gap-4">
          {PHASES.map((phase, index) => (
            <View key={phase} className="flex-row items-center gap-3">
              <View className="w-6 items-center">
                <PhaseIcon offset={index - phaseIndex} />
              </View>
              <Text
                variant={index === phaseIndex ? 'strong' : 'body'}
                color={index > phaseIndex ? 'secondary' : 'foreground'}
                className="flex-1"
              >
                {t(`spreadsheets.progress.${phase}`)}
              </Text>
            </View>
          ))}
        </Card>
        <Text variant="secondary" className="text-center">
          {t('spreadsheets.progress.keepOpen')}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
