import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';

const COLLAPSED_LINE_COUNT = 2;

/** Shows the first lines of `notes` until it is pressed. Renders nothing for empty notes. */
export function NotesCard({ notes }: { notes: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes === '') return null;
  return (
    <Card
      variant="muted"
      className="min-h-touch flex-row gap-2.5 py-3"
      accessibilityLabel={`${t('common.notes')}: ${notes}`}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Icon name="note-text-outline" size={20} color="secondary" />
      <View className="flex-1">
        <Text
          variant="secondary"
          color="foreground"
          numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        >
          {notes}
        </Text>
      </View>
    </Card>
  );
}
