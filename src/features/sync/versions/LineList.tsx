import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

import { includesLine } from './describeVersions';
import type { ListItemLine, ValueLine } from './valueFormatters';

function ListItem({ item, isChanged }: { item: ListItemLine; isChanged: boolean }): ReactElement {
  const weight = isChanged ? 'bold' : 'regular';
  return (
    <View accessible className={`-mx-2 rounded-lg px-2 py-1.5 ${isChanged ? 'bg-surface' : ''}`}>
      <View className="flex-row gap-3">
        <Text selectable weight={weight} className="flex-1">
          {item.title}
        </Text>
        {item.value ? (
          <Text weight={weight} className="max-w-[45%] text-right">
            {item.value}
          </Text>
        ) : null}
      </View>
      {item.detail ? (
        <Text selectable variant="secondary">
          {item.detail}
        </Text>
      ) : null}
    </View>
  );
}

interface LineListProps {
  lines: ValueLine[];
  /** The other version's lines. Those that it lacks are emphasised. */
  otherLines?: ValueLine[];
}

export function LineList({ lines, otherLines = lines }: LineListProps): ReactElement {
  return (
    <View className="gap-0.5">
      {lines.map((line, index) => {
        const isChanged = !includesLine(otherLines, line);
        return typeof line === 'string' ? (
          <Text key={index} selectable weight={isChanged ? 'bold' : 'regular'}>
            {line}
          </Text>
        ) : (
          <ListItem key={index} item={line} isChanged={isChanged} />
        );
      })}
    </View>
  );
}
