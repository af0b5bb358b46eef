import type { ApiClient } from '@/api/client';
import type { LogEntry } from '@/api/generated/types.gen';
import { zLogPage } from '@/api/generated/zod.gen';
import { isEntityName } from '@/database/entities';
import type { EntityName } from '@/domain/records';
import { convertFromApi } from '@/sync/apiFormat';
import { validateReply } from '@/sync/replies';

import type { RecordVersions } from '../versions/describeVersions';
import { formatVerbatim } from '../versions/valueFormatters';

const PAGE_SIZE = 50;

export interface LoggedVersion
  extends RecordVersions, Pick<LogEntry, 'id' | 'kind' | 'memberName' | 'loggedAt' | 'error'> {
  isDelete: boolean;
}

export interface LoggedVersionPage {
  entries: LoggedVersion[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** Keeps a field with an invalid amount as text, so that it is never read as minor units. */
function convertVersion(entity: EntityName, apiVersion: object): object {
  const entries = Object.entries(apiVersion).map(([name, value]) => {
    try {
      return [name, convertFromApi(entity, { [name]: value })[name]];
    } catch {
      return [name, formatVerbatim(value)];
    }
  });
  return Object.fromEntries(entries);
}

/** Skips an entity that only a newer app knows. */
function convertEntry(entry: LogEntry): LoggedVersion[] {
  const { id, kind, entity, op, memberName, loggedAt, error, losingVersion, winningRecord } = entry;
  if (!isEntityName(entity)) return [];
  const keptVersion = winningRecord && convertVersion(entity, winningRecord);
  const isDelete = op === 'delete' && kind !== 'removed_payment';
  // A delete has no payload, so its entry shows the record that stayed.
  const version = isDelete ? (keptVersion ?? {}) : convertVersion(entity, losingVersion);
  return [{ id, kind, entity, memberName, loggedAt, error, isDelete, version, keptVersion }];
}

export async function fetchLogPage(
  api: ApiClient,
  cursor: string | null,
): Promise<LoggedVersionPage> {
  const reply = await api.get('/sync/log', { params: { cursor, limit: PAGE_SIZE } });
  const page = validateReply(zLogPage, reply.data);
  return {
    entries: page.entries.flatMap(convertEntry),
    nextCursor: page.hasMore ? page.cursor : null,
  };
}
