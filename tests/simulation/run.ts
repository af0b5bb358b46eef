/** `npm run simulation -- --seed 1 --count 1000 [--shrink]`. It is faster outside Jest's sandbox. */
import { parseArgs } from 'node:util';

import { startToolServer } from '../support/jest/toolServer';
import { simulateSeed } from './simulate';

async function runSeeds(firstSeed: number, count: number, shrinks: boolean): Promise<void> {
  const scheduleCounts = new Map<string, number>();
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + count; seed++) {
    try {
      for (const event of await simulateSeed(seed, shrinks)) {
        scheduleCounts.set(event, (scheduleCounts.get(event) ?? 0) + 1);
      }
      console.log(`Seed ${seed} passed.`);
    } catch (error) {
      failedSeeds.push(seed);
      console.log(`Seed ${seed} failed: ${String(error)}`);
    }
  }

  console.log('Passed schedules in which each event occurred:');
  for (const event of [...scheduleCounts.keys()].sort()) {
    console.log(`  ${event}: ${scheduleCounts.get(event)}`);
  }
  console.log(`${failedSeeds.length} of ${count} schedules failed. ${failedSeeds.join(' ')}`);
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

async function runSimulation(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      count: { type: 'string', default: '100' },
      shrink: { type: 'boolean', default: false },
    },
  });
  const [firstSeed, count] = [Number(values.seed), Number(values.count)];
  if (!Number.isInteger(firstSeed) || !Number.isInteger(count) || count < 1) {
    throw new Error(`seed "${values.seed}" and count "${values.count}" must be whole numbers.`);
  }

  const toolServer = await startToolServer();
  process.env.TOOL_SERVER_URL = toolServer.url;
  try {
    await runSeeds(firstSeed, count, values.shrink);
  } finally {
    await toolServer.stop();
  }
}

void runSimulation();
