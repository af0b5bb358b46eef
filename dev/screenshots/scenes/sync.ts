import { randomUUID } from 'node:crypto';

import type { ChangePage, OpRequest, Visit } from '@/api/generated/types.gen';

import { getRelativeDate } from '../../sample-data/dates';
import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

async function openSyncStatus({ openTab, press, t }: SceneContext): Promise<void> {
  await openTab(t('tabs.More'));
  await press(`${t('sync.title')},`);
}

async function recordPayment({ openTab, fill, press, t, sample }: SceneContext): Promise<void> {
  const { number } = sample.bills.overdue;
  await openTab(t('tabs.Bills'));
  await fill(t('bills.search'), number);
  await press(`${number},`, { role: 'button' });
  await press(t('bills.payment.record'));
  await press(t('bills.payment.fullBalance'));
  await press(t('bills.payment.save'));
  await press(t('common.back'));
}

async function saveVisit(steps: SceneContext, photoCount: number): Promise<void> {
  const { press, queueImages, t, sample } = steps;
  await openFarmer(steps, sample.farmers.ramesh);
  await press(t('farmers.detail.newVisit'));
  if (photoCount > 0) {
    await queueImages({ status: 'picked', count: photoCount });
    await press(t('visits.photos.gallery'));
  }
  await press(t('common.save'));
  await press(t('common.back'));
  await press(t('common.back'));
}

async function pushColleaguePayment({ connectAs, sample }: SceneContext): Promise<void> {
  const billId = sample.bills.overdue.id;
  const payload = { billId, amount: '500.00', paidOn: getRelativeDate(0), method: 'UPI' };
  const colleague = await connectAs('consultant');
  await colleague.pushUpserts([{ entity: 'payment', entityId: randomUUID(), payload }]);
}

/** The admin's edit of a visit replaces the consultant's edit without having seen it. */
async function pushConflictingVisitEdits({ connectAs, sample }: SceneContext): Promise<void> {
  const [consultant, admin] = [await connectAs('consultant'), await connectAs('admin')];
  const { data } = await admin.http.get<ChangePage>('/sync/changes', { params: { limit: 2000 } });
  const [visitId] = sample.farmers.ramesh.visitIds;
  const visit = data.changes.find(({ entityId }) => entityId === visitId)?.record as Visit;
  const reference = { entity: 'visit', entityId: visit.id } as const;
  const lines = visit.lines.map((line, index) => (index === 0 ? { ...line, dose: '1.5' } : line));
  await consultant.pushUpserts([{ ...reference, payload: { ...visit, lines } }]);
  await admin.pushUpserts([{ ...reference, payload: { ...visit, treatedAreaAcres: '2' } }]);
}

/** Accepts ops without storing them, which leaves the server as a restored backup would be. */
async function acceptOpsWithoutStoring({ page }: SceneContext): Promise<void> {
  await page.route('**/sync/ops', (route) => {
    const { ops } = route.request().postDataJSON() as { ops: OpRequest[] };
    const results = ops.map(({ id, entityId, payload, updatedAt }) => {
      const record = { ...payload, id: entityId, updatedAt, lastOpId: id };
      return { id, status: 'accepted', record, error: null };
    });
    return route.fulfill({ json: { results } });
  });
}

export const scenes = [
  {
    name: 'status',
    async run(steps) {
      const { signIn, openTab, press, capture, setOnline, waitForText, t } = steps;
      await pushConflictingVisitEdits(steps);
      await signIn('consultant');
      await setOnline(false);
      await recordPayment(steps);
      await pushColleaguePayment(steps);
      await setOnline(true);
      await openTab(t('tabs.Home'));
      await waitForText(t('sync.failedCount', { count: 1 }));
      await capture('home');
      await setOnline(false);
      await saveVisit(steps, 3);
      await openSyncStatus(steps);
      await capture(undefined, { isFullHeight: true });
      await press(t('common.discard'));
      await capture('discard');
      await press(t('common.cancel'));
      await press(`${t('sync.entities.visit')} · `);
      await capture('waiting-visit');
      await press(t('common.close'));
      await steps.scrollBy(2000);
      await press(t('sync.fields.lines'));
      await capture('replaced-visit');
    },
  },
  {
    name: 'restore',
    async run(steps) {
      const { signIn, press, capture, getServer, restoreRequests, waitForText, t, sample } = steps;
      await signIn();
      await acceptOpsWithoutStoring(steps);
      await saveVisit(steps, 0);
      await openSyncStatus(steps);
      await capture('up-to-date');
      await restoreRequests();
      await getServer().replaceSyncEpoch(sample.accounts.admin.clinicId);
      await press(t('sync.syncNow'));
      await waitForText(t('sync.sections.lost'));
      await capture();
    },
  },
  {
    name: 'first-sync',
    async run(steps) {
      const { signIn, press, capture, holdRequests, t } = steps;
      await holdRequests('/sync/changes');
      await signIn();
      await press(t('sync.title'));
      await capture();
    },
  },
  {
    name: 'log',
    async run(steps) {
      const { signIn, openTab, press, capture, setOnline, waitForText, t, sample } = steps;
      await signIn();
      await setOnline(false);
      await recordPayment(steps);
      await pushColleaguePayment(steps);
      await openTab(t('tabs.More'));
      await press(t('sync.log.title'));
      await capture('offline');
      await setOnline(true);
      await press(t('common.back'));
      await waitForText(t('sync.indicator.failed', { count: 1 }));
      await press(t('sync.log.title'));
      await capture();
      await press(`${t('sync.entities.payment')} · `);
      await capture('refused');
      await press(t('common.close'));
      await press(sample.farmers.anita.name);
      await capture('replaced');
    },
  },
] satisfies Scene[];
