import type { Scene } from '../types';

export const scenes = [
  {
    name: 'month',
    async run({ signIn, openTab, press, waitForText, scrollBy, capture, t, sample }) {
      await signIn();
      await openTab(t('tabs.Calendar'));
      await waitForText(t('calendar.filter.all'));
      await capture();
      await scrollBy(400);
      await capture('week-strip');
      await press(t('calendar.filter.all'));
      await capture('filter');
      await press(sample.accounts.consultant.name);
      await press(t('calendar.nextMonth'));
      await press(t('calendar.nextMonth'));
      await capture('empty-day');
    },
  },
] satisfies Scene[];
