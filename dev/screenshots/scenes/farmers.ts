import { randomUUID } from 'node:crypto';

import { openFarmer } from '../farmerSteps';
import type { Scene } from '../types';

export const scenes = [
  {
    name: 'list',
    async run({ signIn, openTab, press, fill, capture, t }) {
      await signIn();
      await openTab(t('tabs.Farmers'));
      await capture();
      await press(t('farmers.archived'));
      await capture('archived');
      await press(t('farmers.active'));
      await fill(t('farmers.search'), 'ganesh');
      await capture('search');
      await fill(t('farmers.search'), 'xyz');
      await capture('no-results');
      await press(t('common.moreActions'));
      await capture('menu');
    },
  },
  {
    name: 'first',
    async run({ signIn, openTab, press, fill, capture, setOnline, t, sample }) {
      await signIn('emptyAdmin');
      await openTab(t('tabs.Farmers'));
      await capture('empty');
      await setOnline(false);
      await press(t('farmers.new'));
      await capture('form', { isFullHeight: true });
      await fill(t('farmers.form.phone'), '987654321');
      await fill(t('farmers.form.area'), '2,5');
      await press(t('common.save'));
      await capture('form-errors', { isFullHeight: true });
      await press(t('common.back'));
      await capture('form-discard');
      await press(t('common.keepEditing'));
      await fill(t('farmers.form.name'), sample.farmers.ramesh.name);
      await fill(t('farmers.form.phone'), sample.farmers.ramesh.phone);
      await fill(t('farmers.form.area'), '2.5');
      await press(t('common.save'));
      await capture('pending');
    },
  },
  {
    name: 'detail',
    async run(steps) {
      const { signIn, press, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await capture();
      for (const kind of ['bills', 'seasons', 'consultancies'] as const) {
        await press(t(`farmers.records.${kind}.title`), { role: 'radio' });
        await capture(kind);
      }
      await press(t('common.moreActions'));
      await capture('menu');
      await press(t('farmers.delete.action'));
      await capture('delete-blocked');
      await press(t('common.cancel'));
      await press(t('common.moreActions'));
      await press(t('farmers.sharing.title'));
      await capture('sharing');
    },
  },
  {
    name: 'new-detail',
    async run(steps) {
      const { signIn, press, fill, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.mahadev);
      await capture();
      await press(t('farmers.detail.addPhone'));
      await fill(t('farmers.form.phone'), sample.farmers.ramesh.phone);
      await capture('shared-phone');
      await press(t('common.save'));
      await press(t('common.moreActions'));
      await press(t('farmers.delete.action'));
      await capture('delete');
      await press(t('common.cancel'));
      await press(t('common.moreActions'));
      await press(t('farmers.archive.action'));
      await press(t('farmers.archive.action'));
      await capture('archived');
    },
  },
  {
    name: 'removed',
    async run(steps) {
      const { signIn, connectAs, press, waitForText, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.mahadev);
      await press(t('farmers.detail.addPhone'));
      const { http } = await connectAs('admin');
      const op = { id: randomUUID(), entity: 'farmer', entityId: sample.farmers.mahadev.id };
      const updatedAt = new Date().toISOString();
      await http.post('/sync/ops', { ops: [{ ...op, op: 'delete', payload: {}, updatedAt }] });
      await waitForText(t('errors.recordRemoved'));
      await capture('form');
      await press(t('common.back'));
      await capture('detail');
    },
  },
  {
    name: 'plots',
    async run(steps) {
      const { signIn, press, capture, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.dattatray);
      await capture();
      await press(t('common.moreActions'));
      await press(t('farmers.plots.add'));
      await capture('form');
    },
  },
] satisfies Scene[];
