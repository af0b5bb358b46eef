import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GradientFill } from './GradientFill';
import { Text } from './Text';

const SIZES = {
  medium: { className: 'h-11 w-11', textVariant: 'strong' },
  large: { className: 'h-14 w-14', textVariant: 'section' },
  huge: { className: 'h-20 w-20', textVariant: 'title' },
} as const;

/** The first letter of the first and last words, without vowel signs or a plot's name. */
export function getInitials(name: string): string {
  const [personName = ''] = name.split(' · ');
  const letters = personName.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const initials = letters.length > 1 ? [letters[0], letters[letters.length - 1]] : letters;
  return initials.join('').toUpperCase();
}

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  variant?: 'tint' | 'surface' | 'gradient';
}

export function Avatar({ name, size = 'medium', variant = 'tint' }: AvatarProps): ReactElement {
  const background = variant === 'surface' ? 'bg-surface' : 'bg-primary-tint';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${background} ${SIZES[size].className}`}
    >
      {variant === 'gradient' && <GradientFill />}
      <Text
        variant={SIZES[size].textVariant}
        weight="bold"
        color={variant === 'gradient' ? 'inverse' : 'primary'}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
