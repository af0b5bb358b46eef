/** Flattens the sections of Sync status into the rows of one virtualised list. */
import type { QueueItemState } from '@/sync/queueItems';

import type { QueueGroup, ReplacedVersion, SyncStatus } from './queries';

export type SectionName = 'attention' | 'lost' | 'waiting' | 'replaced';

export type StatusRow = { key: string } & (
  | { type: 'header'; section: SectionName; count: number }
  | { type: 'problem' | 'waiting'; group: QueueGroup }
  | { type: 'replaced'; replacedVersion: ReplacedVersion }
);

function createSection(section: SectionName, rows: StatusRow[], count = rows.length): StatusRow[] {
  return rows.length === 0 ? [] : [{ key: section, type: 'header', section, count }, ...rows];
}

export function createStatusRows({ groups, replacedVersions }: SyncStatus): StatusRow[] {
  function createQueueSection(section: SectionName, states: QueueItemState[]): StatusRow[] {
    const type = section === 'waiting' ? 'waiting' : 'problem';
    const sectionGroups = states.flatMap((state) =>
      groups.filter(({ item }) => item.state === state),
    );
    return createSection(
      section,
      sectionGroups.map((group) => ({ key: group.item.key, type, group })),
      // Each photo counts, as it does in the sync indicator.
      sectionGroups.flatMap((group) => group.items).length,
    );
  }

  return [
    ...createQueueSection('attention', ['rejected', 'failed']),
    ...createQueueSection('lost', ['awaitingResend']),
    ...createQueueSection('waiting', ['pending']),
    ...createSection(
      'replaced',
      replacedVersions.map((replacedVersion) => ({
        key: replacedVersion.opId,
        type: 'replaced',
        replacedVersion,
      })),
    ),
  ];
}
