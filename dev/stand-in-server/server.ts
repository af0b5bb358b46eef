/** An in-memory API for one clinic. tests/contract runs the same tests against it and Django. */
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { ZodError } from 'zod';

import { createSessions } from './authRoutes';
import { createClinic, type NewClinic } from './createClinic';
import { createMediaRoutes } from './mediaRoutes';
import { createPullRoutes } from './pullRoutes';
import { createPushRoutes } from './pushRoutes';
import { Refusal } from './refusal';
import { createEmptyReply, type Routes } from './routing';
import { RecordStore } from './store';

const DATA_DIRECTORY = join(__dirname, '../data');

export interface StandInServer {
  apiUrl: string;
  /** Every reply waits this long. */
  delayMs: number;
  /** While set, every request gets this status and has no effect. */
  failureStatus: number | null;
  /** Makes every request answer 401 until its phone refreshes the token. */
  expireAccessTokens(): void;
  stop(): Promise<void>;
}

async function readRequest(message: IncomingMessage): Promise<Request> {
  const body = await buffer(message);
  return new Request(`http://localhost${message.url}`, {
    method: message.method,
    headers: message.headers as Record<string, string>,
    body: body.length > 0 ? new Uint8Array(body) : null,
  });
}

function createErrorReply(error: unknown): Response {
  const refusal = error instanceof ZodError ? new Refusal('invalid_field') : error;
  if (refusal instanceof Refusal)
    return Response.json(refusal.toBody(), { status: refusal.status });
  console.error(error);
  return new Response(null, { status: 500 });
}

/** Listens on a free loopback port and keeps uploaded files under dev/data until it stops. */
export async function startStandInServer(clinic: NewClinic): Promise<StandInServer> {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const mediaDirectory = await mkdtemp(join(DATA_DIRECTORY, 'stand-in-media-'));
  const store = new RecordStore();
  const sessions = createSessions(createClinic(store, clinic));
  const routes: Routes = {
    'GET /health': createEmptyReply,
    'HEAD /health': createEmptyReply,
    ...sessions.routes,
    ...createPushRoutes(store),
    ...createPullRoutes(store),
    ...createMediaRoutes(store, mediaDirectory),
  };

  async function handleRequest(request: Request): Promise<Response> {
    await sleep(controls.delayMs, undefined, { ref: false });
    if (controls.failureStatus) return new Response(null, { status: controls.failureStatus });

    const { pathname, searchParams: query } = new URL(request.url);
    const key = pathname.slice(pathname.lastIndexOf('/') + 1);
    const route = `${request.method} ${pathname}`;
    const handler = routes[route] ?? routes[route.replace(/[^/]+$/, ':key')];
    if (!handler) throw new Refusal('not_found', null, 404);
    return handler({ request, query, key, authenticate: () => sessions.authenticate(request) });
  }

  const httpServer = createServer(async (message, response) => {
    const reply = await readRequest(message).then(handleRequest).catch(createErrorReply);
    reply.headers.forEach((value, name) => response.setHeader(name, value));
    response.writeHead(reply.status).end(Buffer.from(await reply.arrayBuffer()));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const controls: StandInServer = {
    apiUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    delayMs: 0,
    failureStatus: null,
    expireAccessTokens: sessions.expireAccessTokens,
    async stop() {
      httpServer.close().closeAllConnections();
      await rm(mediaDirectory, { recursive: true });
    },
  };
  return controls;
}
