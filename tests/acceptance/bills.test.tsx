import { openSignedInApp } from '../support/app';
import { buildBillOfTotal } from '../support/billing';
import {
  fillLine,
  findHeadline,
  getWhatsAppMessages,
  openBillDetail,
  seedBill,
  submitPayment,
} from '../support/billScreens';
import { buildFarmer, getDateFromToday } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { fetchServerRecords, seedRecords } from '../support/seed';
import { waitUntil } from '../support/waitUntil';

const DUE_YESTERDAY = { issueDate: getDateFromToday(-10), dueDate: getDateFromToday(-1) };

test('acceptance 5: lines of 2 × 500 and 1 × 300 less 10% total 1,170.00', async () => {
  const { consultant } = await createTestClinic();
  await seedRecords(consultant, { farmer: [buildFarmer()] });
  const app = await openSignedInApp(consultant);
  await app.pressTab('Bills');
  await app.press('New bill');

  await app.press('Farmer');
  await app.press(/^Ramesh Patil/);
  await fillLine(app, { description: 'Field visit', qty: '2', rate: '500' });
  await app.press('Add item');
  await fillLine(app, { description: 'Soil report', qty: '1', rate: '300' });
  await app.press('Percent');
  await app.fillField('Discount percent', '10');

  expect(await app.findByLabelText('Total ₹1,170.00')).toBeOnTheScreen();
  await app.press('Save bill');
  expect(await findHeadline(app, 'Balance from Ramesh Patil', '₹1,170.00')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await fetchServerRecords(consultant, 'bill')).toMatchObject([
      { number: 'B-1', subtotal: 1300_00, total: 1170_00 },
    ]),
  );
});

test('acceptance 6: a payment of 500 leaves 670.00, and a further 700 is refused', async () => {
  const scenario = await seedBill();
  const app = await openBillDetail(scenario);

  await submitPayment(app, '500');
  expect(await findHeadline(app, 'Balance from Ramesh Patil', '₹670.00')).toBeOnTheScreen();
  expect(app.getByText('Partially paid')).toBeOnTheScreen();

  await submitPayment(app, '700');
  expect(await app.findByText('This is more than the balance of ₹670.00')).toBeOnTheScreen();
  await waitUntil(async () =>
    expect(await fetchServerRecords(scenario.clinic.consultant, 'bill')).toMatchObject([
      { status: 'partial', paidAmount: 500_00 },
    ]),
  );
});

test('acceptance 7: the Overdue filter lists an unpaid bill that was due yesterday', async () => {
  const { clinic, farmer } = await seedBill(DUE_YESTERDAY);
  const dueToday = buildBillOfTotal(200_00, { farmerId: farmer.id, dueDate: getDateFromToday() });
  await seedRecords(clinic.consultant, { bill: [dueToday] });
  const app = await openSignedInApp(clinic.consultant);
  await app.pressTab('Bills');
  await app.findByText('B-2');

  await app.press('Overdue, 1');

  await waitUntil(() => expect(app.queryByText('B-2')).not.toBeOnTheScreen());
  expect(app.getByText('B-1')).toBeOnTheScreen();
  expect(app.getByText('1 day overdue')).toBeOnTheScreen();
});

test('acceptance 8: the WhatsApp reminder holds the bill number and the balance', async () => {
  const app = await openBillDetail(await seedBill(DUE_YESTERDAY, [{ amount: 500_00 }]));

  await app.press('Send reminder');

  await waitUntil(() =>
    expect(getWhatsAppMessages(app)).toEqual([
      { phone: '919876543210', text: expect.stringContaining('₹670.00 is pending on bill B-1') },
    ]),
  );
});
