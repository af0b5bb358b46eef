import { canManageFarmer } from '@/domain/permissions';
import type { Consultancy, Farmer, SeasonCycle } from '@/domain/records';
import { saveConsultancy, setConsultancyStatus } from '@/features/consultancies/commands';
import * as commands from '@/features/farmers/commands';
import { setFarmerShared } from '@/features/farmers/sharing';
import { saveCycle } from '@/features/seasons/commands';

import { buildConsultancy, buildFarmer, buildSeasonCycle } from '../../support/builders';
import { readMember, type StepContext, type StepDefinition } from './stepContext';

/** Returns only the form's fields, because updateFarmer saves every field that it gets. */
function getFarmerInput(step: StepContext, farmer: Farmer) {
  const { id, name, phone, village, plotName, crop, areaAcres, treeCount, language } = farmer;
  const fields = { id, name, phone, village, plotName, crop, areaAcres, treeCount, language };
  return { ...fields, baseOpId: farmer.lastOpId, notes: step.text };
}

export async function editFarmer(step: StepContext, farmer: Farmer): Promise<void> {
  await step.openForm(farmer);
  await commands.updateFarmer(step.context, getFarmerInput(step, farmer));
}

export async function editCycle(step: StepContext, cycle: SeasonCycle): Promise<void> {
  const status = step.chooseItem(['active', 'active', 'closed'] as const);
  const form = await step.openForm(cycle);
  await saveCycle(step.context, { ...cycle, ...form, status, label: step.text });
}

export async function editConsultancy(step: StepContext, consultancy: Consultancy): Promise<void> {
  const form = await step.openForm(consultancy);
  await saveConsultancy(step.context, { ...consultancy, ...form, notes: step.text });
}

async function chooseManagedFarmer(step: StepContext): Promise<Farmer | undefined> {
  const member = await readMember(step.phone);
  return step.chooseRecord('farmer', (farmer) => canManageFarmer(member, farmer));
}

export const FARMER_STEPS = {
  createFarmer: {
    weight: 1,
    run: (step) =>
      commands.createFarmer(
        step.context,
        getFarmerInput(step, buildFarmer({ id: step.createId() })),
      ),
  },
  addPlot: {
    weight: 1,
    async run(step) {
      const source = await step.chooseRecord('farmer');
      const plot = buildFarmer({ id: step.createId(), plotName: step.text });
      if (source) await commands.addPlot(step.context, source.id, getFarmerInput(step, plot));
    },
  },
  editFarmer: {
    weight: 5,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      if (farmer) await editFarmer(step, farmer);
    },
  },
  toggleFarmerArchived: {
    weight: 1,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      if (!farmer) return;
      const args = { farmerId: farmer.id, isArchived: !farmer.archived };
      await commands.setFarmerArchived(step.context, args);
    },
  },
  deleteFarmer: {
    weight: 3,
    async run(step) {
      const farmer = await chooseManagedFarmer(step);
      if (farmer) await commands.deleteFarmer(step.context, { farmerId: farmer.id });
    },
  },
  shareFarmer: {
    weight: 3,
    async run(step) {
      const farmer = await chooseManagedFarmer(step);
      const { memberId } = step.chooseItem(step.world.phones).app;
      if (!farmer) return;
      await setFarmerShared(step.context, { farmerId: farmer.id, memberId, isShared: true });
    },
  },
  unshareFarmer: {
    weight: 5,
    async run(step) {
      const farmer = await chooseManagedFarmer(step);
      const share = await step.chooseRecord('farmerShare', (row) => row.farmerId === farmer?.id);
      if (share) await setFarmerShared(step.context, { ...share, isShared: false });
    },
  },
  saveCycle: {
    weight: 3,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      if (!farmer) return;
      const cycle = await step.chooseRecord('seasonCycle', (row) => row.farmerId === farmer.id);
      const newCycle = buildSeasonCycle({ id: step.createId(), farmerId: farmer.id });
      await editCycle(step, step.chooseItem([newCycle, cycle ?? newCycle]));
    },
  },
  createConsultancy: {
    weight: 2,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      if (!farmer) return;
      const cycle = await step.chooseRecord('seasonCycle', (row) => row.farmerId === farmer.id);
      const fields = { id: step.createId(), farmerId: farmer.id, cycleId: cycle?.id ?? null };
      await editConsultancy(step, buildConsultancy(fields));
    },
  },
  editConsultancy: {
    weight: 2,
    async run(step) {
      const consultancy = await step.chooseRecord('consultancy');
      if (!consultancy) return;
      if (step.chooseIndex(2) === 0) return editConsultancy(step, consultancy);
      const status = step.chooseItem(['completed', 'cancelled'] as const);
      await setConsultancyStatus(step.context, { consultancyId: consultancy.id, status });
    },
  },
} satisfies Record<string, StepDefinition>;
