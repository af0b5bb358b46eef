import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldFrame, IconButton } from '@/components';

interface StepperProps {
  label: string;
  hint?: string;
  onStep: (dayCount: 1 | -1) => void;
  /** A field with a hidden label. */
  children: ReactNode;
}

/** Puts buttons for one day less and one day more beside a field. */
export function Stepper({ label, hint, onStep, children }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame label={label} hint={hint}>
      <View className="flex-row items-start gap-1">
        <View className="mr-1 flex-1">{children}</View>
        <IconButton
          icon="minus"
          variant="tint"
          color="primary"
          accessibilityLabel={t('schedules.stepper.decrease')}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="plus"
          variant="tint"
          color="primary"
          accessibilityLabel={t('schedules.stepper.increase')}
          onPress={() => onStep(1)}
        />
      </View>
    </FieldFrame>
  );
}
