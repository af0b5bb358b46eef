import type { ReactElement } from 'react';

import { ListRow, Text } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { joinParts } from '@/domain/text';
import { useToday } from '@/hooks/useToday';

import { formatRecordTitle, summarizeLoss } from '../versions/describeVersions';
import type { FormatContext } from '../versions/valueFormatters';
import type { ReplacedVersion } from './queries';

interface ReplacedRowProps {
  replacedVersion: ReplacedVersion;
  context: FormatContext;
  onView: () => void;
}

export function ReplacedRow({ replacedVersion, context, onView }: ReplacedRowProps): ReactElement {
  const today = useToday();
  const day = context.format.formatRelativeDate(getLocalDate(replacedVersion.lostAt), today);
  return (
    <ListRow
      icon="history"
      title={formatRecordTitle(replacedVersion, context)}
      subtitle={joinParts([day, summarizeLoss(replacedVersion, context)])}
      trailing={
        <Text variant="label" color="primary">
          {context.t('common.view')}
        </Text>
      }
      onPress={onView}
    />
  );
}
