import { randomUUID } from 'node:crypto';

import type { VisitStatus } from '@/domain/records';

import { getRelativeDate } from '../../sample-data/dates';
import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

function pressVisit({ press, t }: SceneContext, status: VisitStatus, index = 0): Promise<void> {
  return press(new RegExp(` · ${t(`common.visitStatus.${status}`)}$`), { role: 'button', index });
}

export const scenes = [
  {
    name: 'detail',
    async run(steps) {
      const { press, capture, t, sample } = steps;
      await steps.signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await pressVisit(steps, 'done');
      await capture();
      await capture('full', { isFullHeight: true });
      await press(t('visits.photos.label', { number: 1 }));
      await capture('photo-viewer');
      await press(t('common.close'));
      await press(t('visits.photos.share'));
      await press(t('visits.photos.label', { number: 2 }));
      await capture('share-photos');
      await press(t('visits.photos.shareCount', { count: 2 }));
      await press(t('common.moreActions'));
      await capture('menu');
      await press(t('visits.delete.action'));
      await capture('delete');
      await press(t('visits.cancel.keep'));
      await press(t('common.edit'));
      await capture('edit', { isFullHeight: true });
    },
  },
  {
    name: 'offline',
    async run(steps) {
      const { signIn, press, capture, scrollToText, setOnline, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await setOnline(false);
      await pressVisit(steps, 'done');
      await scrollToText(t('visits.photos.share'));
      await steps.scrollBy(300);
      await capture('photos');
      await press(t('common.moreActions'));
      await press(t('visits.cancel.action'));
      await capture('cancel');
      await press(t('visits.cancel.action'));
      await steps.scrollBy(-5000);
      await capture('cancelled');
    },
  },
  {
    name: 'planned',
    async run(steps) {
      const { press, capture, t, sample } = steps;
      await steps.signIn();
      await openFarmer(steps, sample.farmers.ramesh);
      await pressVisit(steps, 'planned');
      await capture();
      await press(t('visits.start'));
      await capture('started');
    },
  },
  {
    name: 'form',
    async run(steps) {
      const { signIn, press, capture, queueDate, queueImages, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.vitthal);
      await press(t('farmers.detail.newVisit'));
      await capture('allowance');
      await press(t('common.visitType.call'));
      await queueDate(getRelativeDate(3));
      await press(t('common.date'));
      await press(t('visits.form.assignee'));
      await press(sample.accounts.colleague.name);
      await capture('assigned');
      await queueImages({ status: 'denied', canAskAgain: false });
      await press(t('visits.photos.camera'));
      await capture('camera-denied');
      await press(t('visits.photos.denied.notNow'));
      await queueImages({ status: 'picked', count: 4 });
      await press(t('visits.photos.gallery'));
      await steps.scrollBy(2000);
      await capture('photos');
    },
  },
  {
    name: 'no-phone',
    async run(steps) {
      const { signIn, press, capture, setOnline, t, sample } = steps;
      await signIn();
      await openFarmer(steps, sample.farmers.mahadev);
      await setOnline(false);
      await press(t('farmers.detail.newVisit'));
      await capture('form');
      await press(t('common.save'));
      await capture('pending');
    },
  },
  {
    name: 'new',
    async run({ signIn, press, capture, t }) {
      await signIn();
      await press(t('visits.new'));
      await press(t('common.save'));
      await capture('errors');
    },
  },
  {
    name: 'revised',
    async run(steps) {
      const { signIn, press, capture, connectAs, waitForText, t, sample } = steps;
      const { ramesh } = sample.farmers;
      await signIn();
      await openFarmer(steps, ramesh);
      await pressVisit(steps, 'done', 1);
      await capture();
      await press(t('common.edit'));
      const { http } = await connectAs('consultant');
      const deleteOp = {
        id: randomUUID(),
        entity: 'visit',
        entityId: ramesh.visitIds[1],
        op: 'delete',
        payload: {},
        updatedAt: new Date().toISOString(),
      };
      await http.post('/sync/ops', { ops: [deleteOp] });
      await waitForText(t('errors.recordRemoved'));
      await capture('removed-form');
      await press(t('common.back'));
      await capture('removed');
    },
  },
] satisfies Scene[];
