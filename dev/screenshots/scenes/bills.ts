import { randomUUID } from 'node:crypto';

import { getRelativeDate } from '../../sample-data/dates';
import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

async function openBill(
  { openTab, fill, press, t }: SceneContext,
  bill: { number: string },
): Promise<void> {
  await openTab(t('tabs.Bills'));
  await fill(t('bills.search'), bill.number);
  await press(`${bill.number},`, { role: 'button' });
}

async function fillLine(
  { fill, t }: SceneContext,
  [description, qty, rate]: [string, string, string],
): Promise<void> {
  await fill(t('bills.form.description'), description);
  await fill(t('bills.form.quantity'), qty);
  await fill(t('bills.form.rate'), rate);
}

async function payAsColleague({ connectAs }: SceneContext, bill: { id: string }): Promise<void> {
  const colleague = await connectAs('consultant');
  const payload = { billId: bill.id, amount: '200.00', paidOn: getRelativeDate(0), method: 'UPI' };
  await colleague.pushUpserts([{ entity: 'payment', entityId: randomUUID(), payload }]);
}

export const scenes = [
  {
    name: 'list',
    async run(context) {
      const { signIn, openTab, press, fill, capture, t, sample } = context;
      await signIn();
      await openTab(t('tabs.Bills'));
      await capture();
      await press(t('bills.overdue'), { role: 'radio' });
      await capture('overdue');
      await fill(t('bills.search'), 'zzz');
      await capture('no-results');
      await press(t('common.all'), { role: 'radio' });
      await openBill(context, sample.bills.cancelled);
      await capture('cancelled-bill');
      await press(t('common.back'));
      await openBill(context, sample.bills.paid);
      await capture('paid-bill');
      await press(t('common.moreActions'));
      await press(t('bills.edit'));
      await capture('paid-bill-locked');
    },
  },
  {
    name: 'empty',
    async run({ signIn, openTab, capture, t }) {
      await signIn('emptyAdmin');
      await openTab(t('tabs.Bills'));
      await capture();
    },
  },
  {
    name: 'detail',
    async run(context) {
      const { signIn, press, fill, capture, t, sample } = context;
      await signIn();
      await openBill(context, sample.bills.overdue);
      await capture();
      await press(t('bills.payment.record'));
      await fill(t('bills.payment.amount'), '700000');
      await press(t('bills.payment.save'));
      await capture('payment-error');
      await press(t('common.close'));
      await press(t('common.discard'));
      await press(new RegExp(t('bills.payment.actions', { amount: '.+' })));
      await capture('payment-menu');
      await press(t('bills.payment.remove'));
      await capture('remove-payment');
      await press(t('common.cancel'));
      await press(t('common.moreActions'));
      await capture('menu');
      await press(t('bills.edit'));
      await capture('edit-partly-paid', { isFullHeight: true });
    },
  },
  {
    name: 'form',
    async run(context) {
      const { signIn, openTab, press, fill, capture, setOnline, t, sample } = context;
      await signIn();
      await setOnline(false);
      await openTab(t('tabs.Bills'));
      await press(t('bills.new'));
      await capture('new');
      await press(t('bills.form.save'));
      await capture('errors', { isFullHeight: true });
      await press(t('common.farmer'));
      await fill(t('farmers.search'), sample.farmers.ramesh.phone);
      await press(sample.farmers.ramesh.name);
      await fillLine(context, ['Field visit', '2', '500']);
      await press(t('bills.form.addLine'));
      await fillLine(context, ['Soil report', '1', '300']);
      await press(t('common.discountType.percent'));
      await fill(t('bills.form.discountValue.percent'), '10');
      await capture('filled', { isFullHeight: true });
      await press(t('bills.form.fromCatalog'));
      await capture('catalog');
      await press(t('common.close'));
      await press(t('bills.form.save'));
      await capture('saved-offline');
      await press(t('common.moreActions'));
      await press(t('bills.cancel.action'));
      await capture('cancel');
      await press(t('bills.cancel.keep'));
      await press(t('common.back'));
      await capture('pending-in-list');
      await openFarmer(context, sample.farmers.ramesh);
      await press(t('farmers.records.bills.title'), { role: 'radio' });
      await capture('in-farmer-detail', { isFullHeight: true });
    },
  },
  {
    name: 'rejected-payment',
    async run(context) {
      const { signIn, press, capture, setOnline, waitForText, t, sample } = context;
      const bill = sample.bills.overdue;
      await signIn();
      await setOnline(false);
      await openBill(context, bill);
      await press(t('bills.payment.record'));
      await press(t('bills.payment.fullBalance'));
      await press(t('bills.payment.save'));

      await payAsColleague(context, bill);
      await setOnline(true);
      await waitForText(t('bills.payment.notCounted'));
      await capture(undefined, { isFullHeight: true });
    },
  },
  {
    name: 'payment-draft',
    async run(context) {
      const { signIn, press, fill, capture, restartApp, waitUntilIdle, t } = context;
      const bill = context.sample.bills.overdue;
      await signIn();
      await openBill(context, bill);
      await press(t('bills.payment.record'));
      await fill(t('bills.payment.amount'), '200');
      await waitUntilIdle();
      await payAsColleague(context, bill);
      await restartApp();
      await press(t('home.drafts.continue', { name: '' }).trim());
      await capture('restored');
      await press(t('bills.payment.save'));
      await capture('balance-changed');
    },
  },
] satisfies Scene[];
