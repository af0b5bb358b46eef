import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { spawnPython } from './python';
import { createTestServerControls, type TestServerControls } from './testServerControls';

export interface ApiServer extends TestServerControls {
  apiUrl: string;
  /** Stops the server. One from startApiServer also drops its database and media. */
  stop(): Promise<void>;
}

/** Starts Django on a free loopback port with a new database. Several can run at once. */
export function startApiServer(): Promise<ApiServer> {
  return startServerModule('dev.server.testing.serve', {
    DJANGO_SETTINGS_MODULE: 'dev.server.testing.settings',
  });
}

/** Runs a Python module that prints its URL and serves until its standard input closes. */
export async function startServerModule(
  moduleName: string,
  environment: Record<string, string>,
): Promise<ApiServer> {
  const server = spawnPython(
    [moduleName],
    { LOG_LEVEL: 'ERROR', REDIS_KEY_PREFIX: `baagmitra-test-${randomUUID()}`, ...environment },
    ['pipe', 'pipe', 'inherit'],
  );
  const exit = once(server, 'exit');
  const apiUrl = await new Promise<string>((resolve, reject) => {
    createInterface(server.stdout!).once('line', resolve);
    exit.then(
      ([exitCode]) => reject(new Error(`The API server exited with code ${exitCode} at start.`)),
      reject,
    );
  });
  return {
    ...createTestServerControls(apiUrl),
    apiUrl,
    async stop() {
      server.stdin?.end();
      await exit;
    },
  };
}
