import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors, type ColorName } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessibility label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
}

export function IconBadge({ name, tone = 'neutral' }: IconBadgeProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={name} color={tone === 'neutral' ? 'foreground' : foreground} />
    </View>
  );
}
