import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Farmer } from '@/domain/records';

import { listLinkedPlots } from './detailQueries';

/** The fields that describe the person, and are therefore normally equal on all their plots. */
const PERSON_FIELDS = ['name', 'phone', 'language'] as const;

type Person = Pick<Farmer, (typeof PERSON_FIELDS)[number]>;

export function getPersonChanges(stored: Person, edited: Person): Partial<Person> {
  const changedFields = PERSON_FIELDS.filter((field) => stored[field] !== edited[field]);
  return Object.fromEntries(changedFields.map((field) => [field, edited[field]]));
}

/** Counts the linked plots that lack a name, phone or language that `edited` changes. */
export async function countOutdatedPlots(
  { database }: MemberContext,
  edited: Person & Pick<Farmer, 'id'>,
): Promise<number> {
  const stored = await findRecord(database, 'farmer', edited.id);
  if (stored === null) return 0;
  const changes = getPersonChanges(stored, edited);
  const plots = await listLinkedPlots(database, stored);
  return plots.filter((plot) =>
    PERSON_FIELDS.some((field) => field in changes && changes[field] !== plot[field]),
  ).length;
}
