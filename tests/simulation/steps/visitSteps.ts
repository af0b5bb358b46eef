import type { Visit } from '@/domain/records';
import { cancelVisit, deleteVisit, markVisitDone, saveVisit } from '@/features/visits/commands';
import { visitSchema, type VisitFormValues } from '@/features/visits/visitSchema';
import { addDraftPhoto } from '@/sync/drafts';
import { runWrite } from '@/sync/writer';

import { buildPrescriptionLine } from '../../support/builders';
import { loadVisitFormValues } from '../../support/visits';
import { IMAGE_BYTES } from './images';
import type { StepContext, StepDefinition } from './stepContext';

async function submitForm(step: StepContext, values: VisitFormValues): Promise<void> {
  const { app, device } = step.phone;
  const draftKey = step.text;
  const addedKeys = [];
  if (step.chooseIndex(2) === 1) {
    addedKeys.push(await addDraftPhoto(app, draftKey, device.imagePicker.createImage(IMAGE_BYTES)));
  }
  const photos = { ...values.photos, addedKeys };
  const input = visitSchema.parse({ ...values, photos, observations: step.text });
  await saveVisit({ ...step.context, draftKey }, input);
}

/** Sometimes removes the first photo, and sometimes moves the visit to another farmer. */
export async function editVisit(step: StepContext, visit: Visit): Promise<void> {
  const values = await loadVisitFormValues(step.context, { visitId: visit.id });
  const farmer = step.chooseIndex(4) === 1 && (await step.chooseRecord('farmer'));
  const move = farmer ? { farmerId: farmer.id, consultancyId: null } : {};
  const removedKeys = visit.photoKeys.slice(0, step.chooseItem([0, 0, 1]));
  await step.openForm(visit);
  await submitForm(step, { ...values, ...move, photos: { addedKeys: [], removedKeys } });
}

function defineVisitStep(
  weight: number,
  run: (step: StepContext, visit: Visit) => Promise<void>,
): StepDefinition {
  return {
    weight,
    async run(step) {
      const visit = await step.chooseRecord('visit');
      if (visit) await run(step, visit);
    },
  };
}

export const VISIT_STEPS = {
  createVisit: {
    weight: 4,
    async run(step) {
      const farmer = await step.chooseRecord('farmer');
      const variant = await step.chooseRecord('variant');
      if (!farmer || !variant) return;
      const values = await loadVisitFormValues(step.context, { farmerId: farmer.id });
      const lines = [buildPrescriptionLine({ variantId: variant.id })];
      const { memberId } = step.chooseItem(step.world.phones).app;
      const assignment = step.chooseIndex(3) === 1 ? { memberId, status: 'planned' as const } : {};
      await submitForm(step, { ...values, ...assignment, schedule: { lines, instructions: [] } });
    },
  },
  editVisit: defineVisitStep(7, editVisit),
  markVisitDone: defineVisitStep(1, (step, { id }) => markVisitDone(step.context, { visitId: id })),
  cancelVisit: defineVisitStep(1, (step, { id }) => cancelVisit(step.context, { visitId: id })),
  deleteVisit: defineVisitStep(2, (step, { id }) => deleteVisit(step.context, { visitId: id })),
  markPdfGenerated: defineVisitStep(2, (step, { id }) =>
    runWrite(step.context, (writer) => writer.markPdfGenerated(id)),
  ),
} satisfies Record<string, StepDefinition>;
