import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';

import { spawnPreview } from '../preview/spawnPreview';

const METRO_START_TIMEOUT_MS = 120_000;

export interface PreviewServer {
  url: string;
  stop(): void;
}

interface StoredResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

/**
 * Serves one build of the preview for a whole run, so that an edit to the source changes no scene.
 * It builds with the Metro at runningUrl, or with a new one.
 */
export async function startPreviewServer(runningUrl: string | undefined): Promise<PreviewServer> {
  const metro = runningUrl ? { url: runningUrl, stop: () => {} } : await startMetro();
  const responses = new Map<string, Promise<StoredResponse>>();

  function fetchOnce(path: string): Promise<StoredResponse> {
    const response = responses.get(path) ?? fetchResponse(metro.url + path);
    responses.set(path, response);
    return response;
  }

  const server = createServer((request, response) => {
    fetchOnce(request.url ?? '/').then(
      ({ status, contentType, body }) =>
        response.writeHead(status, { 'Content-Type': contentType }).end(body),
      (error: Error) => response.writeHead(502).end(error.message),
    );
  });

  function stop(): void {
    server.close().closeAllConnections();
    metro.stop();
  }

  try {
    await buildBundle(fetchOnce);
    return { url: `http://localhost:${await listenOnFreePort(server)}`, stop };
  } catch (error) {
    stop();
    throw error;
  }
}

async function fetchResponse(url: string): Promise<StoredResponse> {
  const response = await fetch(url, { headers: { Accept: 'text/html, */*' } });
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type') ?? 'application/octet-stream',
    body: Buffer.from(await response.arrayBuffer()),
  };
}

async function buildBundle(fetchPath: (path: string) => Promise<StoredResponse>): Promise<void> {
  const html = (await fetchPath('/')).body.toString();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The preview's page names no bundle: ${html.slice(0, 500)}`);

  const bundle = await fetchPath(bundlePath);
  if (bundle.status !== 200) {
    const { message } = JSON.parse(bundle.body.toString()) as { message: string };
    throw new Error(`The preview does not build: ${stripVTControlCharacters(message)}`);
  }
}

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

async function startMetro(): Promise<PreviewServer> {
  const probe = createServer();
  const port = await listenOnFreePort(probe);
  await once(probe.close(), 'close');

  // With CI set, Metro does not watch files.
  const metro = spawnPreview(port, { CI: '1', BROWSER: 'none' }, ['ignore', 'ignore', 'inherit']);
  const url = `http://localhost:${port}`;
  const deadline = Date.now() + METRO_START_TIMEOUT_MS;
  while (metro.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return { url, stop: () => metro.kill() };
    await sleep(500);
  }
  metro.kill();
  throw new Error(`Metro did not start on port ${port}.`);
}
