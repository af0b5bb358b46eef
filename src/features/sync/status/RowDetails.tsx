import type { ReactElement } from 'react';

import { Banner, Button } from '@/components';
import { useMemberContext } from '@/session/hooks';
import { dismissLosingVersion } from '@/sync/losingVersions';

import { summarizeLoss } from '../versions/describeVersions';
import type { FormatContext } from '../versions/valueFormatters';
import { VersionSheet } from '../versions/VersionSheet';
import { getItemVersions } from './describeGroup';
import type { StatusRow } from './statusRows';

interface RowDetailsProps {
  row: StatusRow;
  context: FormatContext;
  onClose: () => void;
}

/** The field view of a queued record or a replaced version. */
export function RowDetails({ row, context, onClose }: RowDetailsProps): ReactElement | null {
  const { t, format } = context;
  const memberContext = useMemberContext();
  const sheetProps = { context, onClose, versionLabel: t('sync.version.yours') };

  if (row.type === 'replaced') {
    const { replacedVersion } = row;
    const { opId, lostAt, isDelete, keptVersion } = replacedVersion;
    return (
      <VersionSheet
        {...sheetProps}
        versions={replacedVersion}
        subtitle={format.formatDateTime(lostAt)}
        keptLabel={t('sync.version.kept')}
        banner={
          (isDelete || keptVersion === null) && (
            <Banner tone="info" message={summarizeLoss(replacedVersion, context)} />
          )
        }
        footer={
          <Button
            variant="outlined"
            className="flex-1"
            label={t('sync.version.dismiss')}
            onPress={() => dismissLosingVersion(memberContext, opId).then(onClose)}
          />
        }
      />
    );
  }

  if (row.type === 'header' || row.group.item.type !== 'record') return null;
  const { item } = row.group;
  const time = format.formatDateTime(item.queuedAt);
  return (
    <VersionSheet
      {...sheetProps}
      versions={getItemVersions(item)}
      subtitle={t(item.action === 'delete' ? 'sync.deletedAt' : 'sync.savedAt', { time })}
      keptLabel={t('sync.version.server')}
    />
  );
}
