import type { Scene } from '../types';

export const scenes = [
  {
    name: 'admin',
    async run({ signIn, openTab, press, capture, t }) {
      await signIn();
      await openTab(t('tabs.More'));
      await capture();
      await press(t('more.import'));
      await capture('import');
      await press(t('common.close'));
      await press(t('more.signOut'));
      await capture('sign-out');
    },
  },
  {
    name: 'consultant',
    async run({ signIn, openTab, capture, t }) {
      await signIn('consultant');
      await openTab(t('tabs.More'));
      await capture('full', { isFullHeight: true });
    },
  },
] satisfies Scene[];
