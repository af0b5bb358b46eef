/**
 * Stand-ins keep their state for the life of a device, and make a service for each app process.
 * The process's `exitSignal` aborts when the app is killed.
 */

export function onExit(exitSignal: AbortSignal, release: () => void): void {
  exitSignal.addEventListener('abort', release, { once: true });
}

/** Runs an operation whose result never arrives once the process has been killed. */
export function runInProcess<Result>(
  exitSignal: AbortSignal,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (exitSignal.aborted) return;
    (async () => operation())().then(
      (result) => exitSignal.aborted || resolve(result),
      (error: unknown) => exitSignal.aborted || reject(error),
    );
  });
}
