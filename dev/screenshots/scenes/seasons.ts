import { getRelativeDate } from '../../sample-data/dates';
import { openFarmer } from '../farmerSteps';
import type { Scene } from '../types';

export const scenes = [
  {
    name: 'form',
    async run(steps) {
      const { signIn, press, fill, queueDate, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('common.moreActions'));
      await press(t('seasons.add'));
      await press(t('common.save'));
      await capture('errors');
      await fill(t('seasons.form.label'), 'Mrig bahar');
      await queueDate(getRelativeDate(-2));
      await press(t('seasons.form.anchorDate.defoliation'));
      await capture();
      await press(t('common.save'));
      await capture('activate');
    },
  },
  {
    name: 'pre-harvest',
    async run(steps) {
      const { signIn, press, queueDate, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('common.dayNumber', { dayNumber: 42 }), { role: 'button' });
      await queueDate(getRelativeDate(8));
      await press(t('seasons.form.harvestDate'));
      await capture('form', { isFullHeight: true });
      await press(t('common.save'));
      await capture('detail', { isFullHeight: true });
    },
  },
] satisfies Scene[];
