import { deleteMemberDatabase } from '@/database/memberDatabase';
import { drafts } from '@/database/tables/drafts';
import type { MemberContext } from '@/database/types';
import type { Services } from '@/services/types';

import { getMemberDirectory } from './mediaFiles';
import { readQueueSummary } from './queueSummary';

/** Counts what only this phone holds: changed records, media transfers and drafts. */
export async function countUnsentWork({ database }: MemberContext): Promise<number> {
  const { pendingCount, failedCount } = await readQueueSummary(database);
  return pendingCount + failedCount + (await database.$count(drafts));
}

/** The member's sync engine must be stopped and their database closed. */
export async function eraseMemberData(services: Services, memberId: string): Promise<void> {
  await deleteMemberDatabase(services.sqlite, memberId);
  await services.files.deleteDirectory(getMemberDirectory(memberId));
  await services.files.clearCache();
}
