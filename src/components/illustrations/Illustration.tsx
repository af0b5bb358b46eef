import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors, illustrationColors } from '@/theme/tokens';

import { Tree } from './Tree';

const { fruit, hill, leaf, sun, trunk } = illustrationColors;
const { primary, surface, 'primary-light': primaryLight, 'primary-soft': primarySoft } = colors;
const stroke = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const SCENES = {
  farmers: (
    <G>
      <Circle cx={140} cy={47} r={14} fill={sun} />
      <Tree x={90} y={144} scale={1.03} />
    </G>
  ),
  calendar: (
    <G>
      <Rect x={36} y={46} width={84} height={96} rx={10} fill={surface} />
      <Path d="M36 70V56a10 10 0 0 1 10-10h64a10 10 0 0 1 10 10v14Z" fill={primaryLight} />
      <Path d="M56 39v14M100 39v14" stroke={primary} strokeWidth={6} {...stroke} />
      {[87, 106, 125].flatMap((cy) =>
        [55, 78, 101].map((cx) => <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={5} fill={hill} />),
      )}
      <Circle cx={78} cy={106} r={8} fill={fruit} />
      <Tree x={132} y={146} scale={0.6} />
    </G>
  ),
  bills: (
    <G>
      <Path
        d="M42 44a8 8 0 0 1 8-8h60a8 8 0 0 1 8 8v100l-13-7-12 7-13-7-13 7-12-7-13 7Z"
        fill={surface}
      />
      <Circle cx={80} cy={68} r={20} fill={sun} />
      <Path
        d="M72 58h16M72 65h16M75 58c11 0 11 14-2 14l11 8"
        stroke={trunk}
        strokeWidth={2.6}
        {...stroke}
      />
      <Path d="M56 104h46M56 118h30" stroke={hill} strokeWidth={6} {...stroke} />
      <Tree x={132} y={146} scale={0.6} />
    </G>
  ),
  reports: (
    <G>
      <Circle cx={52} cy={56} r={13} fill={sun} />
      <Rect x={38} y={112} width={26} height={33} rx={6} fill={primarySoft} />
      <Rect x={71} y={88} width={26} height={57} rx={6} fill={leaf} />
      <Tree x={124} y={146} scale={0.95} />
    </G>
  ),
  catalog: (
    <G>
      <Rect x={57} y={44} width={26} height={16} rx={4} fill={primary} />
      <Rect x={42} y={57} width={56} height={88} rx={14} fill={primaryLight} />
      <Rect x={42} y={82} width={56} height={42} fill={surface} />
      <Path d="M59 114c-2-16 8-22 23-22 0 15-7 24-23 22Z" fill={leaf} />
      <Tree x={127} y={146} scale={0.62} />
    </G>
  ),
  search: (
    <G>
      <Path d="M112 108l26 28" stroke={trunk} strokeWidth={12} {...stroke} />
      <Circle cx={82} cy={78} r={42} fill={surface} stroke={primaryLight} strokeWidth={8} />
      <Tree x={82} y={105} scale={0.5} />
    </G>
  ),
  done: (
    <G>
      <Tree x={82} y={144} />
      <Circle cx={130} cy={120} r={20} fill={primary} stroke={surface} strokeWidth={4} />
      <Path d="M121 120l7 7 12-13" stroke={surface} strokeWidth={4.5} {...stroke} />
    </G>
  ),
  error: (
    <G>
      <Tree x={72} y={145} scale={0.82} />
      <Path d="M106 74a13 13 0 0 1-1-26 19 19 0 0 1 36 2 12 12 0 0 1-1 24Z" fill={surface} />
      <Path d="M126 62l-13 24h10l-4 20 19-28h-11l8-16Z" fill={sun} />
      <Circle cx={118} cy={141} r={5.5} fill={fruit} />
    </G>
  ),
  removed: (
    <G>
      <Circle cx={134} cy={52} r={14} fill={sun} />
      <Path
        d="M88 142V58M88 112 62 88V72M88 96l24-20M62 88H50"
        stroke={trunk}
        strokeWidth={8}
        {...stroke}
      />
      <Path d="M120 116c0-12 8-17 19-16 0 11-7 18-19 16Z" fill={leaf} />
      <Path d="M46 142c7-9 16-9 24-2-7 7-16 8-24 2Z" fill={primaryLight} />
    </G>
  ),
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={90} fill={colors['primary-tint']} />
        <Ellipse cx={90} cy={145} rx={62} ry={9} fill={hill} />
        {SCENES[name]}
      </Svg>
    </View>
  );
}
