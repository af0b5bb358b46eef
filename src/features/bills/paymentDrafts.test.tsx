import type { TestApp } from '../../../tests/support/app';
import {
  findHeadline,
  openBillDetail,
  seedBill,
  submitPayment,
  type BillScenario,
} from '../../../tests/support/billScreens';
import { buildPayment } from '../../../tests/support/builders';
import { killAndContinueDraft, waitForStoredDrafts } from '../../../tests/support/drafts';
import { fetchServerRecords, seedRecords } from '../../../tests/support/seed';
import { waitUntil } from '../../../tests/support/waitUntil';

const PAYMENT_DRAFT = { values: { amount: '500', reference: 'UTR 4471' } };
const BALANCE_CAPTION = 'Balance from Ramesh Patil';

let scenario: BillScenario;

beforeEach(async () => {
  scenario = await seedBill();
});

async function fillPayment(app: TestApp): Promise<void> {
  await app.fillField('Amount', '500');
  await app.fillField('Reference', 'UTR 4471');
  await waitForStoredDrafts(app, scenario.clinic.consultant, [PAYMENT_DRAFT]);
}

async function openFilledSheet(): Promise<TestApp> {
  const app = await openBillDetail(scenario);
  await app.press('Record payment');
  await fillPayment(app);
  return app;
}

/** A colleague records `amount` on the bill. The app is then killed, and continues its draft. */
async function continueAfterOtherPayment(app: TestApp, amount: number): Promise<void> {
  const payment = buildPayment({ billId: scenario.bill.id, amount });
  await seedRecords(scenario.clinic.admin, { payment: [payment] });
  await killAndContinueDraft(app, scenario.clinic.consultant, PAYMENT_DRAFT);
}

test('Home names the farmer of an unfinished payment', async () => {
  const app = await openFilledSheet();

  app.restart();

  const name = 'Continue: Unfinished payment · Ramesh Patil';
  expect(await app.findByRole('button', { name })).toBeOnTheScreen();
});

test('Record payment on the same bill restores the typing after a kill', async () => {
  const app = await openFilledSheet();
  app.restart();

  await app.pressTab('Bills');
  await app.press(/^B-1, /);
  await app.press('Record payment');

  expect(await app.findByDisplayValue('UTR 4471')).toBeOnTheScreen();
});

test('a restored payment is recorded once and leaves no draft', async () => {
  const { admin, consultant } = scenario.clinic;
  const app = await openFilledSheet();
  await killAndContinueDraft(app, consultant, PAYMENT_DRAFT);

  await app.press('Save payment');

  await waitUntil(async () =>
    expect(await fetchServerRecords(admin, 'payment')).toMatchObject([
      { amount: 500_00, reference: 'UTR 4471' },
    ]),
  );
  await waitForStoredDrafts(app, consultant, []);
});

test('a discarded payment leaves no draft', async () => {
  const app = await openFilledSheet();

  await app.press('Close');
  await app.press('Discard');

  await waitForStoredDrafts(app, scenario.clinic.consultant, []);
});

test('the correction of a rejected payment returns after a kill', async () => {
  const { admin, consultant } = scenario.clinic;
  const app = await openBillDetail(scenario);
  app.device.setOnline(false);
  await submitPayment(app, '1170');
  await findHeadline(app, 'Paid by Ramesh Patil', '₹1,170.00');
  const payment = buildPayment({ billId: scenario.bill.id, amount: 500_00 });
  await seedRecords(admin, { payment: [payment] });
  app.device.setOnline(true);
  await findHeadline(app, BALANCE_CAPTION, '₹670.00');
  await app.press('Actions for the payment of ₹1,170.00');
  await app.press('Edit payment');
  await fillPayment(app);

  await killAndContinueDraft(app, consultant, PAYMENT_DRAFT);

  expect(await app.findByRole('heading', { name: 'Edit payment' })).toBeOnTheScreen();
  expect(await app.findByDisplayValue('UTR 4471')).toBeOnTheScreen();
});

describe('when the balance has changed since the typing', () => {
  async function saveAgainstChangedBalance(): Promise<TestApp> {
    const app = await openFilledSheet();
    await continueAfterOtherPayment(app, 500_00);
    await app.findByText('Balance ₹670.00');
    await app.press('Save payment');
    await app.findByText(/It was ₹1,170.00 when you started this payment, and is ₹670.00 now/);
    return app;
  }

  test('cancelling the question records nothing', async () => {
    const app = await saveAgainstChangedBalance();

    await app.press('Cancel');
    await app.press('Close');
    await app.press('Discard');

    expect(await findHeadline(app, BALANCE_CAPTION, '₹670.00')).toBeOnTheScreen();
  });

  test('"Save anyway" records the payment', async () => {
    const app = await saveAgainstChangedBalance();

    await app.press('Save anyway');

    expect(await findHeadline(app, BALANCE_CAPTION, '₹170.00')).toBeOnTheScreen();
  });

  test('an amount above the current balance is refused', async () => {
    const app = await openFilledSheet();
    await continueAfterOtherPayment(app, 1170_00);
    await app.findByText('Balance ₹0.00');

    await app.press('Save payment');

    expect(await app.findByText('This is more than the balance of ₹0.00')).toBeOnTheScreen();
  });

  test('Receive payment asks too', async () => {
    const app = await openBillDetail(scenario);
    await app.press('More actions');
    await app.press('Open farmer');
    await app.press(/^Bills, \d/);
    await app.press('Receive payment');
    await fillPayment(app);
    await continueAfterOtherPayment(app, 500_00);
    await findHeadline(app, BALANCE_CAPTION, '₹670.00');

    await app.press('Save payment');

    expect(await app.findByText('The balance has changed')).toBeOnTheScreen();
  });
});
