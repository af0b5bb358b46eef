import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';

import type { ListItemLine, ValueLine } from './valueFormatters';

interface LineListProps {
  lines: ValueLine[];
  isEmphasized?: boolean;
}

export function LineList({ lines, isEmphasized = false }: LineListProps): ReactElement {
  return (
    <View>
      {lines.map((line, index) => {
        const { title, value, detail }: ListItemLine =
          typeof line === 'string' ? { title: line } : line;
        return (
          <View
            key={index}
            accessible
            className={index > 0 ? 'mt-2 border-t border-outline pt-2' : ''}
          >
            {/* A value that does not fit beside the title moves below it whole. */}
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text
                selectable
                weight={isEmphasized && !value ? 'semibold' : 'regular'}
                className="shrink"
              >
                {title}
              </Text>
              {value ? (
                <Text variant="strong" className="shrink">
                  {value}
                </Text>
              ) : null}
            </View>
            {detail ? (
              <Text selectable variant="secondary">
                {detail}
              </Text>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
