import { randomUUID } from 'node:crypto';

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
      const { signIn, connectAs, press, queueDate, capture, t, sample } = steps;
      const lines = [sample.products.spinetoram, sample.products.copper].map(({ variantId }) => ({
        id: randomUUID(),
        variantId,
        dose: '1',
        unit: 'ml',
        method: 'spray',
        scheduledDate: getRelativeDate(3),
      }));
      const { id: farmerId, cycleId } = sample.farmers.ramesh;
      const payload = { farmerId, cycleId, scheduledAt: new Date().toISOString(), lines };
      const api = await connectAs('admin');
      await api.pushUpserts([{ entity: 'visit', entityId: randomUUID(), payload }]);
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('common.dayNumber', { dayNumber: 42 }), { role: 'button' });
      await queueDate(getRelativeDate(20));
      await press(t('seasons.form.harvestDate'));
      await capture('form', { isFullHeight: true });
      await press(t('common.save'));
      await capture('saved');
      await press(t('common.ok'));
      await capture('detail');
    },
  },
] satisfies Scene[];
