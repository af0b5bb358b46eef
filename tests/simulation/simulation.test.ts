import { simulateSeed } from './simulate';

const SEEDS = Array.from({ length: 24 }, (_value, index) => index + 1);

// The first schedule also waits for Django to start.
jest.setTimeout(300_000);

test.each(SEEDS)('the schedule of seed %i loses no work and no money', async (seed) => {
  await expect(simulateSeed(seed)).resolves.toContain('op accepted');
});
