import type { Scene } from '../types';

export const scenes = [
  {
    name: 'overview',
    async run({ signIn, press, capture, setOnline, waitForText, t }) {
      await signIn();
      await waitForText(t('home.due.title'));
      await capture();
      await setOnline(false);
      await capture('offline', { isFullHeight: true });
      await press(t('home.due.viewAll'));
      await capture('due-visits');
    },
  },
  {
    name: 'new-clinic',
    async run({ signIn, press, fill, restartApp, waitUntilIdle, waitForText, capture, t, sample }) {
      await signIn('emptyAdmin');
      await waitForText(t('home.setup.title'));
      await capture('checklist', { isFullHeight: true });
      await press(t('farmers.new'));
      await fill(t('farmers.form.name'), sample.farmers.ramesh.name);
      await waitUntilIdle();
      await restartApp();
      await waitForText(t('home.drafts.titles.FarmerForm'));
      await capture('draft');
      await press(t('home.drafts.discard', { name: t('home.drafts.titles.FarmerForm') }));
      await capture('discard-draft');
    },
  },
  {
    name: 'first-sync',
    async run({ signIn, holdRequests, capture }) {
      await holdRequests('/sync/changes');
      await signIn();
      await capture();
    },
  },
] satisfies Scene[];
