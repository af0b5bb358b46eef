import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { brandSwatches } from '@/theme/tokens';

const SWATCH_NAMES = Object.keys(brandSwatches) as (keyof typeof brandSwatches)[];

interface ColorSwatchesProps {
  value: string | undefined;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('clinic.profile.color')}
      className="flex-row flex-wrap justify-between"
    >
      {SWATCH_NAMES.map((name) => {
        const color = brandSwatches[name];
        const isSelected = color === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={t(`clinic.colors.${name}`)}
            onPress={() => onChange(color)}
            className={`h-touch w-touch rounded-full border-2 p-0.5 ${isSelected ? 'border-foreground' : 'border-transparent'}`}
          >
            <View
              className="flex-1 items-center justify-center rounded-full"
              style={{ backgroundColor: color }}
            >
              {isSelected && <Icon name="check" color="inverse" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
