import fc from 'fast-check';

import { listQueueItems } from '@/sync/queueItems';

import type { SimulatedPhone } from './simulatedPhone';
import { BILLING_STEPS } from './steps/billingSteps';
import { CLINIC_STEPS } from './steps/clinicSteps';
import { FARMER_STEPS } from './steps/farmerSteps';
import { readMember, StepContext, type StepDefinition } from './steps/stepContext';
import { SYNC_STEPS } from './steps/syncSteps';
import { VISIT_STEPS } from './steps/visitSteps';
import type { World } from './world';

const STEP_COUNT = 32;
const MAX_SYNC_ROUND_COUNT = 12;

const DEFINITIONS = {
  ...FARMER_STEPS,
  ...VISIT_STEPS,
  ...BILLING_STEPS,
  ...CLINIC_STEPS,
  ...SYNC_STEPS,
};

type StepName = keyof typeof DEFINITIONS;
/** `choices` select the step's records and values. A step without a record does nothing. */
type Step = [name: StepName, phoneIndex: 0 | 1 | 2, choices: number[]];

const stepNames = (Object.keys(DEFINITIONS) as StepName[]).flatMap((name) =>
  Array<StepName>(DEFINITIONS[name].weight).fill(name),
);

const stepArbitrary: fc.Arbitrary<Step> = fc.tuple(
  fc.noShrink(fc.constantFrom(...stepNames)),
  fc.noShrink(fc.constantFrom<0 | 1 | 2>(0, 1, 2)),
  fc.noShrink(fc.array(fc.nat(119), { minLength: 6, maxLength: 6 })),
);

/** Has STEP_COUNT steps, and shrinks by leaving steps out. */
export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc
  .array(fc.option(stepArbitrary, { freq: 1_000 }), {
    minLength: STEP_COUNT,
    maxLength: STEP_COUNT,
  })
  .map((steps) => steps.filter((step) => step !== null));

export async function runSchedule(world: World, steps: Step[]): Promise<void> {
  for (const [index, [name, phoneIndex, choices]] of steps.entries()) {
    const definition: StepDefinition = DEFINITIONS[name];
    const drawnPhone = world.phones[phoneIndex];
    const isPermitted =
      !definition.requiresAdmin || (await readMember(drawnPhone)).role === 'admin';
    const phone = isPermitted ? drawnPhone : world.phones[0];
    await phone.run(() => definition.run(new StepContext(world, phone, choices, `step${index}`)));
  }
}

/** Returns the number of problems that Sync status showed. */
async function discardProblems(world: World, phone: SimulatedPhone): Promise<number> {
  const items = (await listQueueItems(phone.app.database)).filter((item) => item.canDiscard);
  phone.disconnect();
  for (const item of items) await phone.run(() => world.ledger.discardItem(phone.app, item));
  return items.length;
}

/**
 * Ends every fault and syncs all phones at once until nothing changes. Work that Sync status
 * shows as rejected is accounted for, and is discarded so that each phone must equal the server.
 */
export async function restoreNetwork(world: World): Promise<void> {
  const { phones, traffic } = world;
  for (const { link, device } of phones) {
    link.clearFaults();
    device.killAfterBoundaries(Infinity);
  }

  for (let round = 0; round < MAX_SYNC_ROUND_COUNT; round++) {
    const initialWriteCount = traffic.writeCount;
    await Promise.all(phones.map((phone) => phone.run(() => phone.sync())));
    await traffic.waitForReplies();
    if (round === 0) continue;

    let problemCount = 0;
    for (const phone of phones) problemCount += await discardProblems(world, phone);
    if (problemCount === 0 && traffic.writeCount === initialWriteCount) return;
  }
  throw new Error(`The phones still write after ${MAX_SYNC_ROUND_COUNT} rounds.`);
}
