import fc from 'fast-check';

import { runCleanups } from '../support/cleanup';
import { expectInvariants } from './invariants';
import { restoreNetwork, runSchedule, scheduleArbitrary } from './schedule';
import { createWorld } from './world';

/**
 * Runs the schedule of `seed` in a new clinic, and returns the events that occurred in it.
 * A broken invariant rejects with the schedule, which `shrinksFailure` first makes minimal.
 */
export async function simulateSeed(seed: number, shrinksFailure = false): Promise<Set<string>> {
  let events = new Set<string>();
  const property = fc
    .asyncProperty(scheduleArbitrary, async (steps) => {
      const world = await createWorld();
      await runSchedule(world, steps);
      await restoreNetwork(world);
      await expectInvariants(world);
      events = world.traffic.events;
    })
    .afterEach(runCleanups);

  await fc.assert(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: !shrinksFailure,
    includeErrorInReport: true,
  });
  return events;
}
