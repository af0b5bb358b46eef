import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { Touchable, type PressHandler } from '../controls/Touchable';
import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon's tone. "danger" also colours the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Tags and figures, stacked at the right inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own, outside the pressable area so that screen readers reach it. */
  action?: ReactNode;
  hasChevron?: boolean;
  hasDivider?: boolean;
  onPress?: PressHandler;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  hasChevron = false,
  hasDivider = true,
  onPress,
  accessibilityLabel = subtitle ? `${title}, ${subtitle}` : title,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconBadge name={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text variant="strong" color={tone === 'danger' ? 'danger' : undefined} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View className="max-w-[45%] items-end gap-0.5">{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </>
  );
  return (
    <View className={`flex-row items-center gap-2 ${hasDivider ? 'border-b border-outline' : ''}`}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel}
          onPress={onPress}
          className={CONTENT_CLASSES}
        >
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {action}
    </View>
  );
}
