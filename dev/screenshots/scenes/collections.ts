import { randomUUID } from 'node:crypto';

import Big from 'big.js';

import type { Bill, ChangePage } from '@/api/generated/types.gen';

import type { MemberClient } from '../../sample-data/client';
import { getRelativeDate } from '../../sample-data/dates';
import { openFarmer } from '../farmerSteps';
import type { Scene, SceneContext } from '../types';

const HOUR_MS = 60 * 60 * 1000;

async function openCollectDues({ press, t }: SceneContext): Promise<void> {
  await press(t('home.dues.toCollect', { amount: '' }).trim(), { role: 'button' });
}

async function payOpenBills(client: MemberClient): Promise<void> {
  const params = { limit: 2000 };
  const { data } = await client.http.get<ChangePage>('/sync/changes', { params });
  const payments = data.changes
    .filter(({ entity }) => entity === 'bill')
    .map(({ record }) => record as Bill)
    .filter(({ status }) => status === 'unpaid' || status === 'partial')
    .map(({ id, total, paidAmount }) => ({
      billId: id,
      amount: new Big(total).minus(paidAmount).toFixed(2),
      paidOn: getRelativeDate(0),
      method: 'cash',
    }));
  await client.pushUpserts(
    payments.map((payload) => ({ entity: 'payment', entityId: randomUUID(), payload })),
  );
}

export const scenes = [
  {
    name: 'dues',
    async run(context) {
      const { signIn, press, capture, setOnline, advanceClock, t } = context;
      await signIn();
      await openCollectDues(context);
      await capture();
      await press(t('common.back'));
      await setOnline(false);
      await advanceClock(3 * HOUR_MS);
      await openCollectDues(context);
      await press(t('collections.dues.byAge'));
      await capture('offline');
    },
  },
  {
    name: 'dues-linked-plots',
    async run(context) {
      const { signIn, capture, connectAs, sample } = context;
      const { dattatray, dattatraySecondPlot } = sample.farmers;
      const admin = await connectAs('admin');
      await admin.pushUpserts(
        [dattatray, dattatraySecondPlot].map(({ id }) => ({
          entity: 'bill',
          entityId: randomUUID(),
          payload: {
            farmerId: id,
            issueDate: getRelativeDate(-40),
            dueDate: getRelativeDate(-25),
            discountType: 'none',
            discountValue: '0',
            lines: [{ id: '1', description: 'Season fee', qty: '1', rate: '1850000.00' }],
          },
        })),
      );
      await signIn();
      await openCollectDues(context);
      await capture();
    },
  },
  {
    name: 'dues-empty',
    async run(context) {
      const { signIn, capture, connectAs, waitForText, t } = context;
      await signIn();
      await openCollectDues(context);
      await payOpenBills(await connectAs('admin'));
      await waitForText(t('collections.dues.emptyTitle'));
      await capture();
    },
  },
  {
    name: 'receive-payment',
    async run(context) {
      const { signIn, press, fill, capture, setOnline, t, sample } = context;
      await signIn();
      await setOnline(false);
      await openFarmer(context, sample.farmers.ramesh);
      await press(t('bills.new'));
      await fill(t('bills.form.description'), 'Petiole test');
      await fill(t('bills.form.rate'), '150000');
      await press(t('bills.form.save'));
      await press(t('common.back'));
      await press(t('farmers.records.bills.title'), { role: 'radio' });
      await press(t('farmers.detail.receivePayment'));
      await capture('new');
      await fill(t('bills.payment.amount'), '100000');
      await capture('split', { isFullHeight: true });
      await press(t('bills.payment.save'));
      await capture('receipt');
    },
  },
  {
    name: 'statement',
    async run(context) {
      const { signIn, press, capture, queueDate, t, sample } = context;
      const periodLabel = t('collections.statement.period', { range: '' });
      await signIn();
      await openFarmer(context, sample.farmers.ramesh);
      await press(t('farmers.records.bills.title'), { role: 'radio' });
      await press(t('farmers.detail.statement'));
      await capture();
      await press(periodLabel);
      await capture('period');
      await queueDate('2020-04-01');
      await press(t('common.dateRange.startDate'));
      await queueDate('2021-03-31');
      await press(t('common.dateRange.endDate'));
      await press(t('common.apply'));
      await capture('empty');
    },
  },
] satisfies Scene[];
