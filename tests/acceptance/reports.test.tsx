import { openSignedInApp } from '../support/app';
import { buildBill, buildBillLine, buildFarmer, buildPayment } from '../support/builders';
import { createTestClinic } from '../support/clinic';
import { seedRecords } from '../support/seed';

test('acceptance 12: Reports shows billed 2,000, collected 1,200 and outstanding 800', async () => {
  const { admin } = await createTestClinic();
  const farmer = buildFarmer();
  const firstBill = buildBill({ farmerId: farmer.id, lines: [buildBillLine({ rate: 1500_00 })] });
  const secondBill = buildBill({ farmerId: farmer.id, lines: [buildBillLine({ rate: 500_00 })] });
  await seedRecords(admin, {
    farmer: [farmer],
    bill: [firstBill, secondBill],
    payment: [
      buildPayment({ billId: firstBill.id, amount: 700_00 }),
      buildPayment({ billId: secondBill.id, amount: 500_00 }),
    ],
  });
  const app = await openSignedInApp(admin);

  await app.pressTab('Reports');

  expect(await app.findByLabelText(/^Billed/)).toHaveTextContent('Billed₹2,000.00');
  expect(app.getByLabelText(/^Collected/)).toHaveTextContent(/₹1,200\.00$/);
  expect(app.getByLabelText(/^Outstanding/)).toHaveTextContent('Outstanding₹800.00');
});
