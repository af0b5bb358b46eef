import { Fragment, useEffect, useState, type ReactElement } from 'react';
import ContentLoader, { Circle, Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors, radii } from '@/theme/tokens';

const HEIGHT = 420;
/** Most local queries finish sooner, and would otherwise flash the skeleton. */
const APPEARANCE_DELAY_MS = 150;

function renderRow(y: number, width: number): ReactElement {
  return (
    <Fragment key={y}>
      <Circle cx={22} cy={y + 34} r={22} />
      <Rect x={56} y={y + 16} width={width * 0.45} height={14} rx={7} />
      <Rect x={56} y={y + 40} width={width * 0.65} height={11} rx={5.5} />
    </Fragment>
  );
}

function renderBlock(y: number, width: number, height: number): ReactElement {
  return <Rect key={y} y={y} width={width} height={height} rx={radii.card} />;
}

const SHAPES = {
  rows: (width: number) => [0, 70, 140, 210, 280, 350].map((y) => renderRow(y, width)),
  cards: (width: number) => [0, 106, 212, 318].map((y) => renderBlock(y, width, 96)),
  form: (width: number) => [24, 112, 200, 288].map((y) => renderBlock(y, width, 50)),
  detail: (width: number) => [
    renderRow(0, width),
    renderBlock(76, width, 130),
    renderBlock(218, width, 80),
    renderRow(310, width),
  ],
};

export type SkeletonShape = keyof typeof SHAPES;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="mx-gutter overflow-hidden"
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {isVisible && width > 0 && (
        <ContentLoader
          animate={!isMotionReduced}
          width={width}
          height={HEIGHT}
          backgroundColor={colors.outline}
          foregroundColor={colors.field}
        >
          {SHAPES[shape](width)}
        </ContentLoader>
      )}
    </View>
  );
}
