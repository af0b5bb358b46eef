import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { colors } from '@/theme/tokens';

interface ProgressProps {
  value: number;
  max: number;
  accessibilityLabel: string;
  color?: 'primary-light' | 'warning' | 'danger' | 'inverse';
}

function getPercent(value: number, max: number): number {
  return max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
}

function getAccessibilityProps(label: string, percent: number) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  } as const;
}

export function ProgressBar({
  value,
  max,
  accessibilityLabel,
  color = 'primary-light',
}: ProgressProps): ReactElement {
  const percent = getPercent(value, max);
  const track = color === 'inverse' ? 'bg-inverse-track' : 'bg-outline';
  return (
    <View
      {...getAccessibilityProps(accessibilityLabel, percent)}
      className={`h-1.5 overflow-hidden rounded-full ${track}`}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}

export function ProgressRing({
  value,
  max,
  accessibilityLabel,
  color = 'primary-light',
  size = 104,
  children,
}: ProgressProps & { size?: number; children: ReactNode }): ReactElement {
  const percent = getPercent(value, max);
  return (
    <View {...getAccessibilityProps(accessibilityLabel, percent)}>
      <CircularProgress
        size={size}
        width={9}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors[color === 'inverse' ? 'inverse-track' : 'outline']}
      >
        {() => children}
      </CircularProgress>
    </View>
  );
}
