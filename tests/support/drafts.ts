import { openMemberDatabase } from '@/database/memberDatabase';
import { listDrafts } from '@/sync/drafts';

import type { TestApp } from './app';
import type { TestAccount } from './clinic';
import { waitUntil } from './waitUntil';

/** Waits until the member's stored drafts match `expectedDrafts`, which are partial FormDrafts. */
export async function waitForStoredDrafts(
  app: TestApp,
  account: TestAccount,
  expectedDrafts: object[],
): Promise<void> {
  const database = await openMemberDatabase(app.device.services.sqlite, account.id);
  await waitUntil(async () =>
    expect(await listDrafts(database)).toMatchObject(expectedDrafts.map((value) => ({ value }))),
  );
}

/** Kills the app once `expectedDraft` is stored, and continues that draft from Home. */
export async function killAndContinueDraft(
  app: TestApp,
  account: TestAccount,
  expectedDraft: object,
): Promise<void> {
  await waitForStoredDrafts(app, account, [expectedDraft]);
  app.restart();
  await app.press(/^Continue: /);
  await app.findByText('Your unsaved work is back');
}
