import { spawn, spawnSync, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(PROJECT_DIRECTORY, 'server');

let pythonPath: string | undefined;

function findPython(): string {
  const { stdout } = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const path = stdout?.trim() ?? '';
  if (!existsSync(path) || spawnSync(path, ['-c', 'import django, pytest']).status !== 0) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  return path;
}

/** Runs `python -m <moduleArguments>` in the server's environment, with dev/ importable. */
export function spawnPython(
  moduleArguments: string[],
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  pythonPath ??= findPython();
  return spawn(pythonPath, ['-m', ...moduleArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY, PYTHONUNBUFFERED: '1', ...environment },
    stdio,
  });
}
