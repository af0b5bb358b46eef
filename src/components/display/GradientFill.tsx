import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { primaryGradient } from '@/theme/tokens';

const SHAPE_CLASSES = { pill: 'rounded-full', card: 'rounded-card' };

interface GradientFillProps {
  shape?: keyof typeof SHAPE_CLASSES;
  colors?: readonly [string, string];
}

/** Paints a gradient, by default the primary one, behind its later siblings. */
export function GradientFill({
  shape = 'pill',
  colors = primaryGradient,
}: GradientFillProps): ReactElement {
  return (
    <View className={`absolute inset-0 overflow-hidden ${SHAPE_CLASSES[shape]}`}>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0.5 }}
        end={{ x: 1, y: 0.5 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
