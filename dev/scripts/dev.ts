/** `npm run dev` starts the API and Metro. With --api-only it starts the API alone. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import accounts from '../accounts.json';
import { loadSampleData } from '../sample-data/loadSampleData';
import { PROJECT_DIRECTORY, SERVER_DIRECTORY, spawnPython } from './python';

const API_PORT = Number(process.env.API_PORT || 8000);
const LOOPBACK_API_URL = `http://127.0.0.1:${API_PORT}`;
const API_START_TIMEOUT_MS = 60_000;
const PRIVATE_ADDRESS_PREFIXES = ['192.168.', '10.', '172.'];

const runningProcesses: ChildProcess[] = [];

function stopProcesses(exitCode: number): void {
  process.exitCode ??= exitCode;
  for (const child of runningProcesses) child.kill();
}

/** Ends every process when this one ends. */
function superviseProcess(child: ChildProcess): void {
  runningProcesses.push(child);
  child.once('exit', (exitCode) => stopProcesses(exitCode ?? 0));
}

function spawnServerModule(moduleArguments: string[]): ChildProcess {
  const environment = { DJANGO_SETTINGS_MODULE: 'dev.server.settings' };
  return spawnPython(moduleArguments, environment, ['ignore', 'inherit', 'inherit']);
}

/** Returns the address that a phone on the same Wi-Fi is most likely to reach. */
function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
  const privateAddresses = PRIVATE_ADDRESS_PREFIXES.flatMap((prefix) =>
    addresses.filter((address) => address.startsWith(prefix)),
  );
  return privateAddresses[0] ?? addresses[0] ?? '127.0.0.1';
}

async function assertPortIsFree(): Promise<void> {
  const listener = createServer().listen(API_PORT, '0.0.0.0');
  await once(listener, 'listening').catch(() => {
    throw new Error(`Port ${API_PORT} is not available. Set API_PORT to a free port.`);
  });
  await once(listener.close(), 'close');
}

async function startApi(): Promise<void> {
  superviseProcess(
    spawnServerModule([
      'uvicorn',
      'config.asgi:application',
      '--host=0.0.0.0',
      `--port=${API_PORT}`,
      '--lifespan=off',
      '--log-level=warning',
      '--reload',
      `--reload-dir=${SERVER_DIRECTORY}`,
      '--timeout-graceful-shutdown=2',
    ]),
  );
  if (process.env.REDIS_URL) {
    superviseProcess(
      spawnServerModule(['celery', '--app=config.celery', '--quiet', 'worker', '--pool=solo']),
    );
  }

  const deadline = Date.now() + API_START_TIMEOUT_MS;
  while (process.exitCode === undefined && Date.now() < deadline) {
    const response = await fetch(`${LOOPBACK_API_URL}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new Error(`The API did not start on port ${API_PORT}.`);
}

function startMetro(apiUrl: string): void {
  superviseProcess(
    spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start'], {
      cwd: PROJECT_DIRECTORY,
      // Offline, Expo CLI needs no account and no connection to Expo's servers.
      env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
      stdio: 'inherit',
    }),
  );
}

function printLogins(apiUrl: string): void {
  console.log(`\nThe API is at ${apiUrl}. Sign in with:\n`);
  for (const { email, password, role, clinic } of accounts) {
    console.log(`  ${email.padEnd(20)} ${password.padEnd(17)} ${role.padEnd(11)} ${clinic}`);
  }
  console.log();
}

async function runDevServers(): Promise<void> {
  const { values } = parseArgs({ options: { 'api-only': { type: 'boolean' } } });
  await assertPortIsFree();

  const [exitCode] = await once(spawnServerModule(['dev.server.prepare']), 'exit');
  // The module has printed the reason.
  if (exitCode !== 0) return stopProcesses(1);

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopProcesses(0));
  await startApi();
  const sampleAccounts = accounts.filter(({ clinic }) => clinic === accounts[0]?.clinic);
  await loadSampleData({ apiUrl: LOOPBACK_API_URL, accounts: sampleAccounts });
  if (process.exitCode !== undefined) return;

  const apiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${findLanAddress()}:${API_PORT}`;
  printLogins(apiUrl);
  if (!values['api-only']) startMetro(apiUrl);
}

runDevServers().catch((error: Error) => {
  console.error(error.message);
  stopProcesses(1);
});
