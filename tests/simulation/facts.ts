/** A fact is one thing that a member saved, as text that a phone and the server both yield. */
import type { AnyRecord } from '@/database/entities';
import type { BillLine, EntityName } from '@/domain/records';
import { getPhotoKeys } from '@/sync/mediaQueue';

import type { SnapshotEntry } from './snapshot';

/** The fields that the steps edit and the server never changes without logging. */
const CONTENT_FIELDS: Record<EntityName, string[]> = {
  clinic: ['address', 'upiId', 'reminderTemplate'],
  member: [],
  productType: ['name', 'active'],
  product: ['name', 'active'],
  subProduct: ['name', 'active'],
  variant: ['label', 'active'],
  scheduleTemplate: ['name'],
  farmer: ['notes', 'archived'],
  farmerShare: ['farmerId', 'memberId'],
  seasonCycle: ['label', 'status'],
  consultancy: ['notes', 'status'],
  visit: ['farmerId', 'observations', 'status'],
  bill: ['farmerId', 'total'],
  payment: ['billId', 'amount', 'reference'],
};

export function listContentFacts({ entity, record }: SnapshotEntry): string[] {
  const values = CONTENT_FIELDS[entity].map((field) => record[field]);
  // Unsharing removes every share of the pair, so the pair identifies a share.
  if (entity === 'farmerShare') return [`share ${values.join(' ')}`];
  if (entity === 'bill') values.push((record.lines as BillLine[])[0]?.description);
  const logoFacts = record.logoUrl ? [`logo ${record.logoUrl}`] : [];
  return [`${record.id} is ${entity} ${JSON.stringify(values)}`, ...logoFacts];
}

export function getPhotoFact(mediaKey: string): string {
  return `photo ${mediaKey}`;
}

export function getDeletionFact(entityId: string): string {
  return `${entityId} is deleted`;
}

/** Returns the facts that one-field payloads carry. */
export function listMarkFacts(record: AnyRecord): string[] {
  const isCancelledBill = 'paidAmount' in record && record.status === 'cancelled';
  return [
    ...(isCancelledBill ? [`${record.id} is cancelled`] : []),
    ...(record.pdfGeneratedAt ? [`${record.id} has a PDF`] : []),
    ...(record.lastRemindedAt ? [`${record.id} is reminded`] : []),
  ];
}

export function listFacts(entry: SnapshotEntry): string[] {
  const photoFacts = getPhotoKeys(entry.record).map(getPhotoFact);
  return [...listContentFacts(entry), ...listMarkFacts(entry.record), ...photoFacts];
}
