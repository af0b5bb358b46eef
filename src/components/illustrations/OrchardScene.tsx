import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, illustrationColors } from '@/theme/tokens';

import { Tree } from './Tree';

const WIDTH = 390;
const HEIGHT = 210;
const MIN_HEIGHT = 96;
/** The height that Sign In needs below the drawing, down to its language chips. */
const FORM_HEIGHT = 530;

const LAYER_PROPS = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
  style: StyleSheet.absoluteFill,
} as const;

/** A full-width header whose sky extends behind the status bar. It shrinks on a short phone. */
export function OrchardScene(): ReactElement {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const availableHeight = Math.max(MIN_HEIGHT, window.height - FORM_HEIGHT);
  const height = Math.min((window.width * HEIGHT) / WIDTH, availableHeight);
  return (
    <View aria-hidden className="bg-primary-tint" style={{ paddingTop: insets.top }}>
      {/* The negative margin hides the seam that rounding leaves below the drawing. */}
      <View className="-mb-px" style={{ height }}>
        <Svg {...LAYER_PROPS} preserveAspectRatio="none">
          <Path
            d="M0 126C60 92 130 96 200 118S330 138 390 96V210H0Z"
            fill={illustrationColors.hill}
          />
          <Path
            d="M0 171C80 138 160 142 240 164S360 176 390 152V210H0Z"
            fill={colors['primary-soft']}
          />
          <Path d="M0 205Q195 178 390 205V211H0Z" fill={colors.surface} />
        </Svg>
        <Svg {...LAYER_PROPS}>
          <Circle cx={305} cy={48} r={30} fill={illustrationColors.sun} />
          <Tree x={70} y={152} scale={0.7} />
          <Tree x={318} y={160} scale={0.75} />
          <Tree x={195} y={178} scale={1.27} />
        </Svg>
      </View>
    </View>
  );
}
