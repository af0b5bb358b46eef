import type { AnyRecord } from '@/database/entities';
import type { Database, MemberContext } from '@/database/types';
import type { SyncedRecord } from '@/domain/records';
import { discardItem } from '@/sync/queueActions';
import type { QueueItem } from '@/sync/queueItems';

import { getDeletionFact, getPhotoFact, listFacts } from './facts';
import { readEntries, type SnapshotEntry } from './snapshot';

type RecordChanges = (before: SnapshotEntry[], after: SnapshotEntry[]) => void;

function observeTransactions(context: MemberContext, onChange: RecordChanges): MemberContext {
  const transaction: Database['transaction'] = (work) =>
    context.database.transaction(async (openTransaction) => {
      const before = await readEntries(openTransaction);
      const result = await work(openTransaction);
      onChange(before, await readEntries(openTransaction));
      return result;
    });
  return { ...context, database: Object.assign(Object.create(context.database), { transaction }) };
}

/** What members saved, taken from the rows that their screens read and not from the op queue. */
export class Ledger {
  /** Each fact with the record that first held it. */
  readonly savedFacts = new Map<string, SnapshotEntry>();
  /** Facts that a member replaced, removed or discarded while their phone showed them. */
  readonly withdrawnFacts = new Set<string>();
  readonly deletedIds = new Set<string>();
  /** Farmers whose delete a member retried after being told of a colleague's changes. */
  readonly forciblyDeletedIds = new Set<string>();

  /** `getFormRecord` returns the version that the open form shows, which may be outdated. */
  observeWrites(context: MemberContext, getFormRecord: () => SyncedRecord | null): MemberContext {
    return observeTransactions(context, (before, after) => {
      const formRecord = getFormRecord() as AnyRecord | null;
      const shown = before.map((entry) =>
        entry.record.id === formRecord?.id ? { ...entry, record: formRecord } : entry,
      );
      this.recordAdditions(before, after);
      this.recordDeletions(before, after);
      this.recordWithdrawals(shown, after);
    });
  }

  discardItem(context: MemberContext, item: QueueItem): Promise<void> {
    const observedContext = observeTransactions(context, (before, after) => {
      this.recordWithdrawals(before, after);
      if (item.type === 'media') this.withdrawnFacts.add(getPhotoFact(item.mediaKey));
      else if (item.action === 'delete') this.withdrawnFacts.add(getDeletionFact(item.entityId));
    });
    return discardItem(observedContext, item);
  }

  private recordAdditions(before: SnapshotEntry[], after: SnapshotEntry[]): void {
    const earlierFacts = new Set(before.flatMap(listFacts));
    for (const entry of after) {
      const addedFacts = listFacts(entry).filter((fact) => !earlierFacts.has(fact));
      for (const fact of addedFacts) this.savedFacts.set(fact, entry);
    }
  }

  /** Leaves out a record that goes with its farmer, and a rejected one, which is discarded. */
  private recordDeletions(before: SnapshotEntry[], after: SnapshotEntry[]): void {
    const remainingIds = new Set(after.map(({ record }) => record.id));
    const removedEntries = before.filter(({ record }) => !remainingIds.has(record.id));
    const farmerEntries = removedEntries.filter(({ entity }) => entity === 'farmer');
    for (const { record } of farmerEntries.length > 0 ? farmerEntries : removedEntries) {
      if (!record.isRejected) this.deletedIds.add(record.id);
    }
  }

  private recordWithdrawals(shown: SnapshotEntry[], after: SnapshotEntry[]): void {
    const remainingFacts = new Set(after.flatMap(listFacts));
    for (const fact of shown.flatMap(listFacts)) {
      if (!remainingFacts.has(fact)) this.withdrawnFacts.add(fact);
    }
  }
}
