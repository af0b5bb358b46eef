import {
  createTestServerControls,
  type Mail,
  type TestAccount,
} from '../../dev/scripts/testServerControls';
import { callTool } from './callTool';

/** Returns the URL of the run's Django server, which the first call starts. */
export function getApiUrl(): Promise<string> {
  return callTool('getApiUrl');
}

/** Returns the mail delivered to `email`, oldest first. */
export async function readMail(email: string): Promise<Mail[]> {
  return createTestServerControls(await getApiUrl()).readMail(email);
}

/** Returns the six-digit code in the latest mail to `email`. */
export async function readMailedCode(email: string): Promise<string> {
  const code = (await readMail(email)).at(-1)?.body.match(/^\s*(\d{6})\s*$/m)?.[1];
  if (!code) throw new Error(`No code was mailed to ${email}.`);
  return code;
}

export function expireAccessTokens(account: TestAccount): Promise<void> {
  return createTestServerControls(account.apiUrl).expireAccessTokens(account.id);
}

export function endSessions(account: TestAccount): Promise<void> {
  return createTestServerControls(account.apiUrl).endSessions(account.id);
}

export function replaceSyncEpoch(account: TestAccount): Promise<void> {
  return createTestServerControls(account.apiUrl).replaceSyncEpoch(account.clinicId);
}
