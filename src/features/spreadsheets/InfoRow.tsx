import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, Text, type IconName } from '@/components';
import type { Tone } from '@/theme/tones';

interface InfoRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Unlike ListRow, it never truncates its text. */
export function InfoRow({ icon, tone = 'primary', title, message }: InfoRowProps): ReactElement {
  return (
    <View accessible className="flex-row gap-3">
      <IconBadge name={icon} tone={tone} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}
