import { openFarmer } from '../farmerSteps';
import type { Scene } from '../types';

export const scenes = [
  {
    name: 'detail',
    async run(steps) {
      const { signIn, press, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('consultancies.title'), { role: 'button' });
      await capture();
      await press(t('farmers.records.bills.title'), { role: 'radio' });
      await capture('bills');
      await press(t('common.moreActions'));
      await capture('menu');
      await press(t('consultancies.setStatus.cancelled'));
      await capture('cancel');
    },
  },
  {
    name: 'allowance-reached',
    async run(steps) {
      const { signIn, press, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.vitthal);
      await press(t('consultancies.title'), { role: 'button' });
      await capture();
    },
  },
  {
    name: 'form',
    async run(steps) {
      const { signIn, press, fill, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('common.moreActions'));
      await press(t('consultancies.add'));
      await press(t('common.save'));
      await capture('errors');
      await fill(t('consultancies.fee'), '24,000');
      await press(t('common.farmer'), { role: 'button' });
      await capture('farmer-picker');
      await press(t('common.close'));
      await press(t('common.consultancyStatus.draft'));
      await capture();
      await press(t('common.save'));
      await capture('saved-draft');
    },
  },
] satisfies Scene[];
