import type { Scene } from '../types';

export const scenes = [
  {
    name: 'summary',
    async run({ signIn, openTab, press, waitForText, capture, t }) {
      await signIn();
      await openTab(t('tabs.Reports'));
      await waitForText(t('reports.topProducts'));
      await capture();
      for (const figure of ['collected', 'overdue', 'visits', 'consultancies'] as const) {
        await press(`${t(`reports.figures.${figure}`)}, `);
        await capture(figure);
        await press(t('common.back'));
      }
      await press(t('common.dateRange.lastSixMonths'));
      await capture('period');
      await press(t('common.dateRange.financialYear'));
      await capture('financial-year', { isFullHeight: true });
      await press(t('reports.monthEnd.title'));
      await waitForText(t('reports.monthEnd.dues'));
      await capture('month-end', { isFullHeight: true });
    },
  },
  {
    name: 'empty',
    async run({ signIn, openTab, press, waitForText, capture, t }) {
      await signIn('emptyAdmin');
      await openTab(t('tabs.Reports'));
      await waitForText(t('reports.topProducts'));
      await capture('summary', { isFullHeight: true });
      await press(`${t('reports.figures.billed')}, `);
      await capture('records');
      await press(t('common.back'));
      await press(t('reports.monthEnd.title'));
      await waitForText(t('reports.monthEnd.dues'));
      await capture('month-end');
    },
  },
] satisfies Scene[];
