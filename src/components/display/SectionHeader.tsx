import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  action?: Action;
}

export function SectionHeader({ title, count, action }: SectionHeaderProps): ReactElement {
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="section" className="flex-1">
        {title}
        {count !== undefined && (
          <Text variant="section" weight="medium" color="secondary">{` (${count})`}</Text>
        )}
      </Text>
      {action && <Button variant="link" className="-my-2" {...action} />}
    </View>
  );
}
