import type { Scene } from '../types';

export const scenes = [
  {
    name: 'sign-in',
    async run({ fill, press, capture, setOnline, t, sample }) {
      await capture();
      await press(t('auth.signIn'));
      await capture('empty-fields');
      await fill(t('auth.email'), sample.accounts.admin.email);
      await fill(t('auth.password'), 'wrong-password');
      await press(t('auth.signIn'));
      await capture('wrong-password');
      await setOnline(false);
      await press(t('auth.signIn'));
      await capture('offline');
    },
  },
  {
    name: 'reset-password',
    async run({ fill, press, capture, advanceClock, t, sample }) {
      await fill(t('auth.email'), sample.accounts.admin.email);
      await press(t('auth.forgotPassword'));
      await capture('email');
      await press(t('auth.forgot.send'));
      await fill(t('auth.code'), '482');
      await capture('code');
      await advanceClock(60_000);
      await fill(t('auth.code'), '000000');
      await fill(t('auth.newPassword'), 'guava-harvest');
      await press(t('auth.reset.submit'));
      await capture('wrong-code');
    },
  },
  {
    name: 'invitation',
    async run({ fill, press, capture, setOnline, t }) {
      await press(t('auth.haveInvitation'));
      await capture();
      await fill(t('auth.email'), 'rohit@example.com');
      await fill(t('auth.code'), '482913');
      await fill(t('auth.newPassword'), 'guava-harvest');
      await setOnline(false);
      await press(t('auth.invitation.submit'));
      await capture('offline');
    },
  },
  {
    name: 'change-password',
    async run({
      signIn,
      openTab,
      fill,
      press,
      capture,
      getServer,
      restartApp,
      waitForText,
      t,
      sample,
    }) {
      await signIn();
      await openTab(t('tabs.More'));
      await press(t('auth.change.title'));
      await fill(t('auth.change.currentPassword'), 'wrong-password');
      await fill(t('auth.newPassword'), 'guava-harvest');
      await press(t('common.save'));
      await capture();
      await getServer().endSessions(sample.accounts.admin.id);
      await restartApp();
      await waitForText(t('auth.sessionExpired'));
      await capture('session-expired');
    },
  },
] satisfies Scene[];
