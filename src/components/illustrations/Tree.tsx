import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/theme/tokens';

const FRUIT_POSITIONS = [
  [-11, -80],
  [15, -66],
  [-26, -50],
  [28, -45],
] as const;

interface TreeProps {
  /** The position of the trunk's base. */
  x: number;
  y: number;
  scale?: number;
}

/** A pomegranate tree, 92 wide and 106 high at scale 1. */
export function Tree({ x, y, scale = 1 }: TreeProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Rect x={-4.5} y={-50} width={9} height={50} rx={4} fill={illustrationColors.trunk} />
      <Circle cy={-72} r={34} fill={colors['primary-light']} />
      <Circle cx={-23} cy={-53} r={23} fill={colors.primary} />
      <Circle cx={23} cy={-53} r={23} fill={illustrationColors.leaf} />
      {FRUIT_POSITIONS.map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={5.8} fill={illustrationColors.fruit} />
      ))}
    </G>
  );
}
