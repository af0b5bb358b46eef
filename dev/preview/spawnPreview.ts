import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

/** Starts Metro for the preview project. */
export function spawnPreview(
  port: number,
  environment: Record<string, string>,
  stdio: StdioOptions,
): ChildProcess {
  const cliArguments = [require.resolve('expo/bin/cli'), 'start', '--web', `--port=${port}`];
  return spawn(process.execPath, cliArguments, {
    cwd: __dirname,
    env: { EXPO_OFFLINE: '1', ...process.env, ...environment },
    stdio,
  });
}
