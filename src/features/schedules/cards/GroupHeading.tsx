import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag, Text, type IconName } from '@/components';
import type { ApplicationMethod } from '@/domain/records';
import type { LineGroup } from '@/domain/schedule';
import { joinParts } from '@/domain/text';
import type { Tone } from '@/theme/tones';

import type { DayLabel } from '../useScheduleText';

type GroupKind = ApplicationMethod | 'instruction';

const TAG_STYLES: Record<GroupKind, { icon: IconName; tone: Tone }> = {
  spray: { icon: 'spray', tone: 'info' },
  drench: { icon: 'water-outline', tone: 'primary' },
  drip: { icon: 'pipe-leak', tone: 'primary' },
  soil: { icon: 'shovel', tone: 'warning' },
  other: { icon: 'dots-horizontal-circle-outline', tone: 'neutral' },
  instruction: { icon: 'clipboard-text-outline', tone: 'neutral' },
};

interface GroupHeadingProps extends Partial<DayLabel> {
  kind: GroupKind;
  mixing?: LineGroup['mixing'];
}

/** A day's first group carries the day's label. A later group starts with a rule instead. */
export const GroupHeading = memo(function GroupHeading({
  title,
  detail,
  kind,
  mixing,
}: GroupHeadingProps): ReactElement {
  const { t } = useTranslation();
  const label = joinParts([
    kind === 'instruction' ? t('schedules.instruction.label') : t(`format.method.${kind}`),
    mixing && t(`schedules.mixing.${mixing}`),
  ]);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pt-1">
      {title ? (
        <Text role="heading" variant="strong" color="primary">
          {title}
          {detail ? <Text variant="secondary">{` · ${detail}`}</Text> : null}
        </Text>
      ) : (
        <View className="h-px flex-1 bg-outline" />
      )}
      <Tag label={label} {...TAG_STYLES[kind]} />
    </View>
  );
});
