import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '@/domain/text';
import { colors, type ColorName } from '@/theme/tokens';
import { fontFamilies, textVariants, type FontWeight, type TextVariant } from '@/theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' ? 'secondary' : 'foreground',
  weight,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const fontFamily = weight ? fontFamilies[weight] : textVariants[variant].fontFamily;
  return (
    <NativeText
      style={[{ ...textVariants[variant], fontFamily, color: colors[color] }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
