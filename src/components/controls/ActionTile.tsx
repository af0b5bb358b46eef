import type { ReactElement } from 'react';

import { colors } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Touchable, type PressHandler } from './Touchable';

interface ActionTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: PressHandler;
}

/** Tiles in one row share its width equally. */
export function ActionTile({ label, icon, tone, onPress }: ActionTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      className="min-h-[88px] flex-1 justify-between gap-2 rounded-card py-3 pl-3 pr-1.5"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={26} color={foreground} />
      <Text variant="strong">{label}</Text>
    </Touchable>
  );
}
