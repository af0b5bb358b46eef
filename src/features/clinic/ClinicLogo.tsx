import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Text } from '@/components';
import { getMonogram } from '@/documents/page';
import { getTextColorOn } from '@/domain/colors';

const SIZES = {
  small: { className: 'h-11 w-11 rounded-[10px]', textVariant: 'section' },
  large: { className: 'h-20 w-20 rounded-[20px]', textVariant: 'display' },
} as const;

interface ClinicLogoProps {
  name: string;
  color: string;
  logoDataUri: string | null;
  size: keyof typeof SIZES;
}

/** The logo, or the monogram that PDFs print without one. */
export function ClinicLogo({ name, color, logoDataUri, size }: ClinicLogoProps): ReactElement {
  const { t } = useTranslation();
  const { className, textVariant } = SIZES[size];
  if (logoDataUri !== null) {
    return (
      <Image
        accessible
        accessibilityLabel={t('clinic.logo.title')}
        source={{ uri: logoDataUri }}
        resizeMode="contain"
        className={className}
      />
    );
  }
  return (
    <View
      aria-hidden
      className={`items-center justify-center border border-outline ${className}`}
      style={{ backgroundColor: color }}
    >
      <Text variant={textVariant} allowFontScaling={false} style={{ color: getTextColorOn(color) }}>
        {getMonogram(name)}
      </Text>
    </View>
  );
}
