import { z } from 'zod';

import type { TokenManager } from '@/api/client';
import type { Services, Socket, Unsubscribe } from '@/services/types';

import { getRetryDelayMs } from './backoff';

const messageSchema = z.object({ type: z.string() });

function parseMessageType(text: string): string | null {
  try {
    return messageSchema.parse(JSON.parse(text)).type;
  } catch {
    return null;
  }
}

/**
 * Keeps a socket to /sync/events open, and calls `onChanges` when the server may have changes.
 * Returns the function that closes it.
 */
export function subscribeToLiveUpdates(
  { network, clock }: Pick<Services, 'network' | 'clock'>,
  tokens: TokenManager,
  onChanges: () => void,
): Unsubscribe {
  const url = `${network.apiUrl.replace(/^http/, 'ws')}/sync/events`;
  let socket: Socket | null = null;
  let cancelTimer: Unsubscribe | null = null;
  let isClosed = false;
  let failureCount = 0;
  /** The token that was sent and not yet answered with "ready". */
  let unconfirmedToken: string | null = null;

  function handleMessage(text: string): void {
    const type = parseMessageType(text);
    if (type === 'ready') {
      unconfirmedToken = null;
      failureCount = 0;
    }
    // "ready" counts too, since events are not kept for a phone that was not connected.
    if (!isClosed && (type === 'ready' || type === 'changes')) onChanges();
  }

  function handleClose(): void {
    socket = null;
    if (isClosed) return;
    // The token may have expired. If the refresh fails, the next close tries it again.
    if (unconfirmedToken !== null) tokens.refreshAccessToken(unconfirmedToken).catch(() => null);
    unconfirmedToken = null;
    failureCount += 1;
    cancelTimer = clock.startTimer(connect, getRetryDelayMs(failureCount));
  }

  function connect(): void {
    socket = network.openSocket(url, {
      onOpen() {
        unconfirmedToken = tokens.getAccessToken();
        socket?.send(JSON.stringify({ accessToken: unconfirmedToken }));
      },
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connect();
  return () => {
    isClosed = true;
    cancelTimer?.();
    socket?.close();
  };
}
