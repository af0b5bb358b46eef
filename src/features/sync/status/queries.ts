import { and, desc, eq } from 'drizzle-orm';

import { findRecord, listRecords } from '@/database/rows';
import { members } from '@/database/tables/members';
import { payments } from '@/database/tables/payments';
import type { MemberContext } from '@/database/types';
import { getBillBalance } from '@/domain/bills';
import { groupBy } from '@/domain/groupBy';
import type { Instant, MinorUnits } from '@/domain/records';
import { listLosingVersions } from '@/sync/losingVersions';
import { listQueueItems, type QueueItem } from '@/sync/queueItems';

import type { RecordVersions } from '../versions/describeVersions';
import { readReferences, type References } from '../versions/references';

/** A record, or the transfers of one visit that have the same kind and outcome. */
export interface QueueGroup {
  /** The first item, which stands for the group. */
  item: QueueItem;
  items: QueueItem[];
  /** The farmer of the transfers' visit. */
  farmerId: string | null;
}

export interface ReplacedVersion extends RecordVersions {
  opId: string;
  lostAt: Instant;
  isDelete: boolean;
}

export interface SyncStatus {
  groups: QueueGroup[];
  replacedVersions: ReplacedVersion[];
  references: References;
}

function getGroupKey(item: QueueItem): string {
  if (item.type === 'record') return item.key;
  return [item.kind, item.visitId, item.state, item.lastError?.code].join();
}

export async function getSyncStatus({ database }: MemberContext): Promise<SyncStatus> {
  const queueItems = await listQueueItems(database);
  const visitIds = queueItems.flatMap((item) => (item.type === 'media' && item.visitId) || []);
  const visits = await listRecords(database, 'visit', visitIds);
  const farmerIdsByVisit = new Map(visits.map((visit) => [visit.id, visit.farmerId]));

  const groups = [...groupBy(queueItems, getGroupKey).values()].flatMap((items) => {
    const [item] = items;
    if (item === undefined) return [];
    const visitId = item.type === 'media' ? item.visitId : null;
    return { item, items, farmerId: farmerIdsByVisit.get(visitId ?? '') ?? null };
  });

  const replacedVersions = (await listLosingVersions(database)).map(
    ({ record, currentRecord, ...loss }) => ({
      ...loss,
      version: record,
      keptVersion: currentRecord,
    }),
  );

  const references = await readReferences(database, [
    ...visits,
    ...queueItems.flatMap((item) =>
      item.type === 'record' ? [item.record, item.serverRecord] : [],
    ),
    ...replacedVersions.flatMap(({ version, keptVersion }) => [version, keptVersion]),
  ]);
  return { groups, replacedVersions, references };
}

interface PaymentConflict {
  memberName: string;
  amount: MinorUnits;
  balance: MinorUnits;
}

/** Returns the bill's balance and its latest accepted payment, or null when it has none. */
export async function getPaymentConflict(
  { database }: MemberContext,
  { billId }: { billId: string },
): Promise<PaymentConflict | null> {
  const bill = await findRecord(database, 'bill', billId);
  const [payment] = await database
    .select({ memberName: members.name, amount: payments.amount })
    .from(payments)
    .innerJoin(members, eq(members.id, payments.recordedBy))
    .where(and(eq(payments.billId, billId), eq(payments.isRejected, false)))
    .orderBy(desc(payments.updatedAt))
    .limit(1);
  return bill && payment ? { ...payment, balance: getBillBalance(bill) } : null;
}
