import { getDefinition, type AnyRecord } from '@/database/entities';
import type { EntityName, Member, RecordsByEntity, SyncedRecord } from '@/domain/records';
import { createPayload } from '@/sync/apiFormat';

export interface Entry {
  entity: EntityName;
  record: AnyRecord;
  version: number;
}

export function convertToApi({ entity, record }: Pick<Entry, 'entity' | 'record'>): object {
  const { id, updatedAt, lastOpId } = record;
  return { id, updatedAt, lastOpId, ...createPayload(entity, record) };
}

/** One clinic's records, in the app's own types so that the rules of src/domain apply to them. */
export class RecordStore {
  private readonly entries = new Map<string, Entry>();
  private readonly deletedIds = new Set<string>();
  private latestVersion = 0;

  find<E extends EntityName>(entity: E, id: string): RecordsByEntity[E] | undefined {
    const entry = this.entries.get(id);
    return entry?.entity === entity ? (entry.record as unknown as RecordsByEntity[E]) : undefined;
  }

  list<E extends EntityName>(entity: E): RecordsByEntity[E][] {
    return [...this.entries.keys()].flatMap((id) => this.find(entity, id) ?? []);
  }

  has(id: string): boolean {
    return this.entries.has(id);
  }

  isDeleted(id: string): boolean {
    return this.deletedIds.has(id);
  }

  save<R extends SyncedRecord>(entity: EntityName, record: R): void {
    this.latestVersion += 1;
    // Deleting first keeps the map in version order.
    this.entries.delete(record.id);
    this.entries.set(record.id, {
      entity,
      record: record as unknown as AnyRecord,
      version: this.latestVersion,
    });
  }

  /** Also deletes the records under it. */
  delete(id: string): void {
    this.entries.delete(id);
    this.deletedIds.add(id);
    for (const entry of [...this.entries.values()]) {
      if (getOwnerId(entry.entity, entry.record) === id) this.delete(entry.record.id);
    }
  }

  canSee(member: Member, id: string): boolean {
    const entry = this.entries.get(id);
    if (!entry) return false;
    const { entity, record } = entry;
    if (entity === 'scheduleTemplate') return [null, member.id].includes(record.ownerId as string);
    if (entity === 'farmer') return this.canManageFarmer(member, id) || this.isShared(member, id);
    const ownerId = getOwnerId(entity, record);
    return ownerId === undefined || this.canSee(member, ownerId);
  }

  canManageFarmer(member: Member, farmerId: string): boolean {
    return member.role === 'admin' || this.find('farmer', farmerId)?.createdBy === member.id;
  }

  listVisibleEntries(member: Member): Entry[] {
    return [...this.entries.values()].filter(({ record }) => this.canSee(member, record.id));
  }

  private isShared(member: Member, farmerId: string): boolean {
    return this.list('farmerShare').some(
      (share) => share.farmerId === farmerId && share.memberId === member.id,
    );
  }
}

export function getOwnerId(entity: EntityName, record: AnyRecord): string | undefined {
  const { owner } = getDefinition(entity);
  return owner && (record[owner.field] as string);
}
