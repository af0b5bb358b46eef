import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';
import { tones, type Tone } from '@/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    // The outer row keeps the pill from stretching across a column.
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-[3px]"
        style={{ backgroundColor: colors[background] }}
      >
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text variant="caption" color={foreground} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

type SyncStatus = 'pending' | 'failed' | 'synced' | null | undefined;

/** The text of a SyncTag, for the accessibility label of its row. Null without an unsent change. */
export function useSyncTagLabel(status: SyncStatus): string | null {
  const { t } = useTranslation();
  if (status === 'pending') return t('common.pending');
  return status === 'failed' ? t('common.syncFailed') : null;
}

/** Renders nothing for a record that has no unsent change. */
export function SyncTag({ status }: { status: SyncStatus }): ReactElement | null {
  const label = useSyncTagLabel(status);
  if (label === null) return null;
  if (status === 'failed') return <Tag label={label} tone="danger" icon="cloud-alert-outline" />;
  return <Tag label={label} icon="cloud-upload-outline" />;
}

export function DayTag({ dayNumber }: { dayNumber: number }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t('common.dayNumber', { dayNumber })} tone="primary" icon="leaf" />;
}
