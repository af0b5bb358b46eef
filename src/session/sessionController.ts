import { hasMemberDatabase } from '@/database/memberDatabase';
import { restoreLanguage } from '@/i18n/language';
import type { Services, Unsubscribe } from '@/services/types';

import { readCredentials, saveCredentials, type Credentials } from './credentials';
import { openMemberSession, type MemberSession } from './memberSession';

export type SessionState =
  | { status: 'loading' }
  /** The phone's storage failed, as on a full disk or in a migration. Nothing was erased. */
  | { status: 'failed' }
  /** expiredEmail is set when the server ended that member's session. */
  | { status: 'signedOut'; expiredEmail?: string }
  | { status: 'signedIn'; session: MemberSession };

export interface SessionController {
  getState(): SessionState;
  subscribe(listener: () => void): Unsubscribe;
  /** Reopens the stored session without waiting for the network. */
  restore(): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signOut(): Promise<void>;
  close(): Promise<void>;
}

export function createSessionController(services: Services): SessionController {
  const listeners = new Set<() => void>();
  let state: SessionState = { status: 'loading' };

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  async function changeState(getNextState: () => Promise<SessionState>): Promise<void> {
    try {
      setState(await getNextState());
    } catch (error) {
      console.error(error);
      setState({ status: 'failed' });
    }
  }

  async function endSession(end: (session: MemberSession) => Promise<SessionState>): Promise<void> {
    if (state.status !== 'signedIn') return;
    const { session } = state;
    // The screens unmount first, so that none of them queries the closed database.
    setState({ status: 'loading' });
    await changeState(() => end(session));
  }

  function handleExpired(): void {
    void endSession(async (session) => {
      await session.expire();
      return { status: 'signedOut', expiredEmail: session.member.email };
    });
  }

  async function startSession(credentials: Credentials): Promise<SessionState> {
    const session = await openMemberSession(services, credentials, handleExpired);
    session.syncEngine.start();
    return { status: 'signedIn', session };
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    restore: () =>
      changeState(async () => {
        await restoreLanguage(services.secureStorage);
        const credentials = await readCredentials(services.secureStorage);
        // Keychain values survive a reinstall, and the member's database does not.
        return credentials && (await hasMemberDatabase(services.sqlite, credentials.member.id))
          ? startSession(credentials)
          : { status: 'signedOut' };
      }),
    signIn: (credentials) =>
      changeState(async () => {
        await saveCredentials(services.secureStorage, credentials);
        return startSession(credentials);
      }),
    signOut: () =>
      endSession(async (session) => {
        await session.signOut();
        return { status: 'signedOut' };
      }),
    close: () =>
      endSession(async (session) => {
        await session.close();
        return { status: 'loading' };
      }),
  };
}
