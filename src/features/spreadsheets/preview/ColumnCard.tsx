import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportColumn } from '@/api/generated/types.gen';
import { Card, Icon, Text } from '@/components';

import { getFieldLabel } from '../messages';

interface ColumnCardProps {
  column: ImportColumn;
  onPress: () => void;
}

export function ColumnCard({ column, onPress }: ColumnCardProps): ReactElement {
  const { t } = useTranslation();
  const columnName = t('spreadsheets.preview.column', { letter: column.letter });
  const isMapped = column.field !== null;
  const fieldLabel = isMapped ? getFieldLabel(t, column.field) : t('spreadsheets.preview.unmapped');
  const color = isMapped ? 'primary' : 'warning';

  return (
    <Card
      className="flex-row items-center gap-3"
      accessibilityLabel={[columnName, column.heading, fieldLabel].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <View className="min-w-8 items-center rounded-lg bg-field px-1 py-1">
        <Text variant="label" color="secondary">
          {column.letter}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {column.heading || columnName}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {column.sample || t('spreadsheets.preview.emptyColumn')}
        </Text>
      </View>
      <View className="max-w-[45%] flex-row items-center gap-0.5">
        <Text variant="label" color={color} className="shrink text-right">
          {fieldLabel}
        </Text>
        <Icon name="chevron-down" color={color} />
      </View>
    </Card>
  );
}
