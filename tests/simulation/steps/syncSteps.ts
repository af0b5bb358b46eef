import { findRecord } from '@/database/rows';
import { retryItem } from '@/sync/queueActions';
import { listQueueItems, type QueueItem, type RecordQueueItem } from '@/sync/queueItems';

import { createTestServerControls } from '../../../dev/scripts/testServerControls';
import type { FaultName } from '../faultyLink';
import { editBill, editPayment } from './billingSteps';
import { editTemplate } from './clinicSteps';
import { editConsultancy, editCycle, editFarmer } from './farmerSteps';
import type { StepContext, StepDefinition } from './stepContext';
import { editVisit } from './visitSteps';

const MINUTE_MS = 60_000;
const YEAR_MS = 365 * 24 * 60 * MINUTE_MS;

async function syncThenDisconnect({ phone }: StepContext): Promise<void> {
  await phone.sync();
  if (!phone.link.isHolding && !phone.device.isKilled) phone.disconnect();
}

function defineFaultStep(weight: number, name: FaultName): StepDefinition {
  return {
    weight,
    run(step) {
      const paths = ['/sync/ops', '/sync/ops', '/sync/ops', '/sync/changes', '/media'] as const;
      step.phone.link.armFault(name, step.chooseItem(paths));
      return syncThenDisconnect(step);
    },
  };
}

/** Syncs when Sync status shows no problem yet, then acts offline on one of its problems. */
function defineProblemStep(
  weight: number,
  event: string,
  act: (step: StepContext, item: QueueItem) => Promise<unknown>,
): StepDefinition {
  return {
    weight,
    async run(step) {
      const listProblems = async () =>
        (await listQueueItems(step.context.database)).filter((item) => item.canDiscard);
      if ((await listProblems()).length === 0) await syncThenDisconnect(step);
      const item = step.chooseItem(await listProblems());
      if (!item) return;
      step.world.traffic.events.add(event);
      await act(step, item);
    },
  };
}

async function editRecord(step: StepContext, { entity, entityId }: RecordQueueItem): Promise<void> {
  const editors = {
    farmer: editFarmer,
    seasonCycle: editCycle,
    consultancy: editConsultancy,
    visit: editVisit,
    bill: editBill,
    payment: editPayment,
    scheduleTemplate: editTemplate,
  };
  const row = await findRecord(step.context.database, entity, entityId);
  if (row && entity in editors) await editors[entity as keyof typeof editors](step, row as never);
}

export const SYNC_STEPS = {
  syncThenDisconnect: { weight: 6, run: syncThenDisconnect },
  connect: { weight: 2, run: ({ phone }) => phone.sync() },
  disconnect: { weight: 1, run: async ({ phone }) => phone.disconnect() },
  syncAllAtOnce: {
    weight: 2,
    async run(step) {
      const otherPhones = step.world.phones.filter((phone) => phone !== step.phone);
      const syncs = otherPhones.map((phone) => phone.run(() => phone.sync()));
      await Promise.all([...syncs, step.phone.sync()]);
      step.world.phones.forEach((phone) => phone.disconnect());
    },
  },
  dropRequest: defineFaultStep(1, 'dropRequest'),
  dropReply: defineFaultStep(4, 'dropReply'),
  duplicateRequest: defineFaultStep(1, 'duplicateRequest'),
  duplicateConcurrently: defineFaultStep(1, 'duplicateConcurrently'),
  deliverLate: defineFaultStep(2, 'deliverLate'),
  holdReply: defineFaultStep(3, 'holdReply'),
  serverError: defineFaultStep(1, 'serverError'),
  failUntilBackoffEnds: {
    weight: 1,
    async run(step) {
      const { link, device } = step.phone;
      const attemptCount = step.chooseItem([1, 2, 5]);
      for (let index = 0; index < attemptCount; index++) link.armFault('serverError', '/sync/ops');
      await step.phone.sync();
      for (let index = 0; index < attemptCount; index++) {
        await device.clock.advance(2 * MINUTE_MS);
        await step.phone.waitForEngine();
      }
      link.clearFaults();
    },
  },
  expireToken: {
    weight: 1,
    async run(step) {
      const { app, link } = step.phone;
      await createTestServerControls(app.services.network.apiUrl).expireAccessTokens(app.memberId);
      if (step.chooseIndex(2) === 1) link.armFault('dropReply', '/auth/refresh');
    },
  },
  killProcess: {
    weight: 4,
    async run(step) {
      step.phone.device.killAfterBoundaries(step.chooseIndex(8));
      if (step.chooseIndex(3) > 0) await syncThenDisconnect(step);
    },
  },
  setClock: {
    weight: 2,
    async run(step) {
      step.phone.clockErrorMs = step.chooseItem([YEAR_MS, -YEAR_MS, 10 * MINUTE_MS, -MINUTE_MS, 0]);
    },
  },
  editProblem: defineProblemStep(3, 'action: Edit', async (step, item) => {
    if (item.type === 'record') await editRecord(step, item);
  }),
  retryProblem: defineProblemStep(3, 'action: Retry', ({ world, phone }, item) => {
    if (item.type === 'record' && item.entity === 'farmer' && item.action === 'delete') {
      world.ledger.forciblyDeletedIds.add(item.entityId);
    }
    return retryItem(phone.app, item);
  }),
  discardProblem: defineProblemStep(3, 'action: Discard', ({ world, phone }, item) =>
    world.ledger.discardItem(phone.app, item),
  ),
} satisfies Record<string, StepDefinition>;
