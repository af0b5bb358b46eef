import { i18n } from '@/i18n';

import { openFarmer } from '../farmerSteps';
import type { Scene } from '../types';

export const scenes = [
  {
    name: 'main',
    async run(steps) {
      const { signIn, openTab, press, capture, sample } = steps;
      const t = i18n.getFixedT('hi');
      await signIn();
      await openTab(steps.t('tabs.More'));
      await press(t('common.languageName.hi'));
      for (const tab of ['Home', 'Calendar', 'Bills', 'Reports'] as const) {
        await openTab(t(`tabs.${tab}`));
        await capture(tab.toLowerCase());
      }
      await openFarmer({ ...steps, t }, sample.farmers.ramesh);
      await capture('farmer');
      await press(t('farmers.detail.newVisit'));
      await capture('visit-form');
    },
  },
] satisfies Scene[];
