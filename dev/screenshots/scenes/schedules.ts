import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

async function openNewVisit(steps: SceneContext, farmer: { name: string }): Promise<void> {
  await steps.signIn();
  await openFarmer(steps, farmer);
  await steps.press(steps.t('farmers.detail.newVisit'));
}

async function openTemplates({ openTab, press, t }: SceneContext): Promise<void> {
  await openTab(t('tabs.More'));
  await press(t('schedules.templates.title'));
}

export const scenes = [
  {
    name: 'editor',
    async run(steps) {
      const { press, fill, capture, scrollToText, t, sample } = steps;
      await openNewVisit(steps, sample.farmers.ramesh);
      await press(t('schedules.useTemplate.title'));
      await capture('template-picker');
      await press(sample.templates.pomegranate.name);
      await capture('template');
      await press(t('common.close'));
      await press(t('schedules.useTemplate.title'));
      await press(sample.templates.grape.name);
      await capture('template-mismatch');
      await press(t('common.close'));
      await press(t('schedules.copy.last'));
      await capture('copy');
      await press(t('schedules.entry.add'));
      await capture('full', { isFullHeight: true });
      await fill(t('visits.observations'), 'Thrips on new flush in the east rows.');
      await scrollToText(sample.products.neemOil.name);
      await steps.scrollBy(-42);
      await capture();
      await press(t('schedules.line.add'));
      await capture('picker');
      const { name, variantLabel } = sample.products.copper;
      await fill(t('schedules.picker.search'), name);
      await press(`${name}, ${variantLabel}`, { role: 'button' });
      await capture('new-line');
      await press(t('schedules.offer.accessibilityLabel'));
      await capture('line', { isFullHeight: true });
      await press(t('schedules.entry.add'));
      await press(t('schedules.move.title'));
      await press(t('schedules.selection.selectAll'));
      await capture('move');
      await press(t('schedules.move.submit'));
      await press(t('schedules.instruction.add'));
      await press(t('schedules.entry.add'));
      await capture('instruction');
      await press(t('common.close'));
      await press(t('schedules.purchase.enter'));
      await fill(t('schedules.purchase.fields.area'), '4,5');
      await press(t('schedules.purchase.submit'));
      await capture('purchase-error');
      await press(t('common.close'));
      await press(t('common.discard'));
      await press(t('schedules.purchase.confirm'));
      await scrollToText(t('schedules.purchase.title'));
      await capture('purchase');
    },
  },
  {
    name: 'other-farmer',
    async run(steps) {
      const { press, fill, capture, t, sample } = steps;
      await openNewVisit(steps, sample.farmers.shankar);
      await press(t('schedules.copy.last'));
      await press(t('schedules.copy.other'));
      await fill(t('farmers.search'), sample.farmers.ramesh.name);
      await press(sample.farmers.ramesh.name, { role: 'button' });
      await capture('visit-picker');
      await press(/ · /, { role: 'button', index: 0 });
      await capture('pre-harvest');
    },
  },
  {
    name: 'no-season',
    async run(steps) {
      await openNewVisit(steps, steps.sample.farmers.mahadev);
      await steps.press(steps.t('schedules.useTemplate.title'));
      await steps.capture();
    },
  },
  {
    name: 'templates',
    async run(steps) {
      const { signIn, press, capture, t, sample } = steps;
      await signIn('consultant');
      await openTemplates(steps);
      await capture();
      await press(sample.templates.pomegranate.name);
      await capture('read-only');
      await press(t('common.back'));
      await press(sample.templates.private.name);
      await capture('form', { isFullHeight: true });
      await press(t('schedules.instruction.add'));
      await press(t('schedules.stepper.decrease'));
      await capture('day-number');
    },
  },
  {
    name: 'empty-clinic',
    async run(steps) {
      const { signIn, press, capture, t } = steps;
      await signIn('emptyAdmin');
      await openTemplates(steps);
      await capture('templates');
      await press(t('schedules.templates.new'));
      await press(t('common.save'));
      await capture('template-errors');
      await press(t('schedules.line.add'));
      await capture('catalog');
    },
  },
] satisfies Scene[];
