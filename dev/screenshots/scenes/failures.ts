import type { OpRequest } from '@/api/generated/types.gen';

import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

const FULL_DISK_ERROR = /database or disk is full|Failed query/;

async function rejectOps({ page }: SceneContext): Promise<void> {
  const error = {
    code: 'farmer_mismatch',
    field: 'consultancyId',
    message: 'Rejected by a scene.',
  };
  await page.route('**/sync/ops', (route) => {
    const { ops } = route.request().postDataJSON() as { ops: OpRequest[] };
    const results = ops.map(({ id }) => ({ id, status: 'rejected', record: null, error }));
    return route.fulfill({ json: { results } });
  });
}

export const scenes = [
  {
    name: 'startup',
    expectedErrors: [FULL_DISK_ERROR, /The member and clinic could not be read/],
    async run({ submitSignIn, failStatements, press, waitForText, capture, t }) {
      await failStatements(/CREATE TABLE/);
      await submitSignIn();
      await waitForText(t('errors.failure.storage.title'));
      await capture('storage');
      await failStatements(/from "members"/);
      await press(t('common.retry'));
      await waitForText(t('errors.failure.render.title'));
      await capture('render');
    },
  },
  {
    name: 'database',
    expectedErrors: [FULL_DISK_ERROR],
    async run({ signIn, failStatements, openTab, press, waitForText, capture, t }) {
      await signIn();
      await failStatements(/from "farmers"/);
      await openTab(t('tabs.Farmers'));
      await waitForText(t('common.loadFailed.title'));
      await capture('load-error');
      await failStatements(/^(insert|update)/);
      await openTab(t('tabs.Home'));
      await press(t('sync.title'));
      await press(t('sync.syncNow'));
      await waitForText(t('sync.condition.storage_failed.title'));
      await press(t('common.back'));
      await capture('full-disk');
    },
  },
  {
    name: 'rejected',
    async run(steps) {
      const { signIn, press, fill, waitForText, capture, t, sample } = steps;
      await signIn();
      await rejectOps(steps);
      await openFarmer(steps, sample.farmers.ramesh);
      await press(t('farmers.detail.newVisit'));
      await press(t('common.save'));
      await waitForText(t('common.syncFailed'));
      await capture('visit');
      await press(t('common.back'));
      await press(t('farmers.detail.newBill'));
      await fill(t('bills.form.description'), 'Petiole test');
      await fill(t('bills.form.rate'), '1500');
      await press(t('bills.form.save'));
      await waitForText(t('common.syncFailed'));
      await capture('bill');
    },
  },
] satisfies Scene[];
