import type { AccountKey } from '../clinics';
import type { Scene, SceneContext } from '../types';

async function openTeam(
  { signIn, openTab, press, t }: SceneContext,
  account: AccountKey,
): Promise<void> {
  await signIn(account);
  await openTab(t('tabs.More'));
  await press(t('team.title'));
}

export const scenes = [
  {
    name: 'admin',
    async run(context) {
      const { fill, press, capture, setOnline, stubRequests, t, sample } = context;
      await openTeam(context, 'admin');
      await press(t('team.invite.action'));
      await fill(t('team.invite.name'), 'Rohit Deshmukh');
      await fill(t('auth.email'), sample.accounts.consultant.email);
      await press(t('team.invite.send'));
      await capture('invite');
      await fill(t('auth.email'), 'rohit@example.com');
      await press(t('team.invite.send'));
      await capture();
      await press('Rohit Deshmukh');
      await capture('invitation-menu');
      await press(t('common.close'));
      await press(sample.accounts.consultant.name);
      await capture('member-menu');
      await press(t('team.transfer.action'));
      await capture('transfer-picker');
      await press(sample.accounts.colleague.name);
      await capture('transfer');
      await press(t('common.cancel'));
      await setOnline(false);
      await capture('offline');
      await stubRequests('/team', 503);
      await setOnline(true);
      await capture('server-error');
    },
  },
  {
    name: 'consultant',
    async run(context) {
      await openTeam(context, 'consultant');
      await context.capture();
    },
  },
  {
    name: 'alone',
    async run(context) {
      await openTeam(context, 'emptyAdmin');
      await context.capture();
    },
  },
] satisfies Scene[];
