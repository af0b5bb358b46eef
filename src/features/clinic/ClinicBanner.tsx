import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientFill, Icon, Text, Touchable } from '@/components';
import { createGradient, getTextColorOn } from '@/domain/colors';

import { ClinicLogo } from './ClinicLogo';
import type { ClinicSettings } from './queries';

const LOGO_FRAME_CLASSES = '-mt-11 self-center rounded-sheet border border-outline bg-surface p-1';

interface ClinicBannerProps extends ClinicSettings {
  /** Absent for a member who may not change the logo. */
  onPressLogo?: () => unknown;
}

export function ClinicBanner({
  clinic,
  logoDataUri,
  onPressLogo,
}: ClinicBannerProps): ReactElement {
  const { t } = useTranslation();
  const { name, primaryColor, logoUrl } = clinic;
  const logo = (
    <ClinicLogo name={name} color={primaryColor} logoDataUri={logoDataUri} size="large" />
  );
  return (
    <View>
      <View className="rounded-card border border-outline px-5 pb-16 pt-7">
        <GradientFill shape="card" colors={createGradient(primaryColor)} />
        <Text
          role="heading"
          variant="heading"
          className="text-center"
          style={{ color: getTextColorOn(primaryColor) }}
        >
          {name}
        </Text>
      </View>
      {onPressLogo ? (
        <Touchable
          accessibilityLabel={t(logoUrl === null ? 'clinic.logo.add' : 'clinic.logo.change')}
          onPress={onPressLogo}
          className={LOGO_FRAME_CLASSES}
        >
          {logo}
          <View className="absolute -bottom-1 -right-2 h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-primary-tint">
            <Icon name="camera-outline" size={18} color="primary" />
          </View>
        </Touchable>
      ) : (
        <View className={LOGO_FRAME_CLASSES}>{logo}</View>
      )}
    </View>
  );
}
