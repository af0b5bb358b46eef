import { findRecord } from '@/database/rows';
import type { DatabaseReader } from '@/database/types';
import type { Actor } from '@/domain/permissions';

/** A member whose row has not arrived yet, as during the first sync, counts as a consultant. */
export async function readActor(reader: DatabaseReader, memberId: string): Promise<Actor> {
  return (await findRecord(reader, 'member', memberId)) ?? { id: memberId, role: 'consultant' };
}
