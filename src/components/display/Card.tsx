import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable, type PressHandler } from '../controls/Touchable';
import { GradientFill } from './GradientFill';

const VARIANT_CLASSES = {
  outlined: 'border border-outline bg-surface',
  highlighted: 'border border-primary bg-surface',
  danger: 'border border-danger-soft bg-surface',
  muted: 'bg-field',
  gradient: 'bg-primary',
};

type CardProps = {
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
  children: ReactNode;
} & (
  | { onPress: PressHandler; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: string }
);

export function Card(props: CardProps): ReactElement {
  const { variant = 'outlined', className = '', children } = props;
  const cardClassName = `rounded-card p-4 ${VARIANT_CLASSES[variant]} ${className}`;
  const content = (
    <>
      {variant === 'gradient' && <GradientFill shape="card" />}
      {children}
    </>
  );
  if (!props.onPress) return <View className={cardClassName}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={props.accessibilityLabel}
      onPress={props.onPress}
      className={cardClassName}
    >
      {content}
    </Touchable>
  );
}
