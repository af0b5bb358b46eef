import { runInThisContext } from 'node:vm';

import { registerCleanup } from './cleanup';

/** Switches the time zone until the test ends. */
export function setTimeZone(timeZone: string): void {
  // Jest gives each test file a copy of process.env, and Node reacts only to the original.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const previousTimeZone = env.TZ;
  env.TZ = timeZone;
  registerCleanup(() => {
    if (previousTimeZone === undefined) delete env.TZ;
    else env.TZ = previousTimeZone;
  });
}
