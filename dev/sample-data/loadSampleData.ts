import { signInMember, type Credentials } from './client';
import { TYPICAL_DATASET } from './datasets';
import { fillClinic } from './fillClinic';

interface LoadOptions {
  apiUrl: string;
  /** The clinic's admin, then its two consultants. */
  accounts: Credentials[];
}

/** Fills the accounts' clinic with the sample season, unless it already has a farmer. */
export async function loadSampleData({ apiUrl, accounts }: LoadOptions): Promise<void> {
  const [admin, consultant, colleague] = await Promise.all(
    accounts.map((account) => signInMember(apiUrl, account)),
  );
  if (!admin || !consultant || !colleague) {
    throw new Error(`accounts must have 3 entries, but has ${accounts.length}.`);
  }

  const { data } = await admin.http.get<{ changes: { entity: string }[] }>('/sync/changes', {
    params: { limit: 2000 },
  });
  if (data.changes.some((change) => change.entity === 'farmer')) return;

  await fillClinic({ admin, consultant, colleague }, TYPICAL_DATASET);
}
