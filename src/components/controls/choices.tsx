import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { LANGUAGES, type Language } from '@/domain/records';

import { GradientFill } from '../display/GradientFill';
import type { IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Chip } from './Chip';
import { Touchable } from './Touchable';

const SELECTED_CHIP_INSET = 130;

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface ChoicesProps<Value> {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

function renderChips<Value>(
  { options, value, onChange }: ChoicesProps<Value>,
  variant?: 'gradient' | 'tint',
): ReactElement[] {
  return options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={String(optionValue)}
      {...option}
      variant={variant}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));
}

/** One scrolling row. It extends through its parent's gutter to the edges of the screen. */
export function FilterChips<Value>(props: ChoicesProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);
  const selectedIndex = props.options.findIndex((option) => option.value === props.value);

  // A half-hidden chip comes into view when it is selected, and so does the chip after it.
  useEffect(() => {
    const offset = chipOffsets.current[selectedIndex] ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" aria-label={props.accessibilityLabel} className="-mx-gutter">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-gutter"
      >
        {renderChips(props).map((chip, index) => (
          <View
            key={chip.key}
            onLayout={(event) => (chipOffsets.current[index] = event.nativeEvent.layout.x)}
          >
            {chip}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

export function ChoiceChips<Value>(
  props: ChoicesProps<Value> & { variant?: 'gradient' | 'tint' },
): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={props.accessibilityLabel}
      className="flex-row flex-wrap gap-x-2"
    >
      {renderChips(props, props.variant)}
    </View>
  );
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className="min-h-field flex-row rounded-full bg-field px-0.5"
    >
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLabel={option.label}
          onPress={() => onChange(option.value)}
          className="min-w-touch shrink grow px-0.5 py-1"
        >
          <View className="grow items-center justify-center px-3">
            {option.value === value && <GradientFill />}
            <Text
              variant="label"
              color={option.value === value ? 'inverse' : 'foreground'}
              className="text-center"
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function LanguageChips(
  props: Pick<ChoicesProps<Language>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChips
      accessibilityLabel={t('common.language')}
      variant="tint"
      options={LANGUAGES.map((value) => ({ value, label: t(`common.languageName.${value}`) }))}
      {...props}
    />
  );
}
