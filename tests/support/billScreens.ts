import type { Bill, Farmer, Payment } from '@/domain/records';

import { openSignedInApp, type TestApp } from './app';
import { buildBill, buildBillLine, buildFarmer, buildPayment } from './builders';
import { createTestClinic, type TestClinic } from './clinic';
import { seedRecords } from './seed';

export interface BillScenario {
  clinic: TestClinic;
  farmer: Farmer;
  bill: Bill;
}

/** Seeds Ramesh Patil and his bill B-1: 2 × 500 and 1 × 300 less 10%, which is 1,170.00. */
export async function seedBill(
  billFields: Partial<Bill> = {},
  payments: Partial<Payment>[] = [],
): Promise<BillScenario> {
  const clinic = await createTestClinic();
  const farmer = buildFarmer();
  const bill = buildBill({
    farmerId: farmer.id,
    lines: [
      buildBillLine({ qty: '2', rate: 500_00 }),
      buildBillLine({ description: 'Soil report', rate: 300_00 }),
    ],
    discountType: 'percent',
    discountValue: '10',
    ...billFields,
  });
  await seedRecords(clinic.consultant, {
    farmer: [farmer],
    bill: [bill],
    payment: payments.map((fields) => buildPayment({ billId: bill.id, ...fields })),
  });
  return { clinic, farmer, bill };
}

export async function openBillDetail({ clinic }: BillScenario): Promise<TestApp> {
  const app = await openSignedInApp(clinic.consultant);
  await app.pressTab('Bills');
  await app.press(/^B-1, /);
  return app;
}

/** Fills the Bill Form's expanded line. */
export async function fillLine(
  app: TestApp,
  line: { description: string; qty: string; rate: string },
): Promise<void> {
  await app.fillField('Description', line.description);
  await app.fillField('Quantity', line.qty);
  await app.fillField('Rate', line.rate);
}

export async function submitPayment(app: TestApp, amount: string): Promise<void> {
  await app.press('Record payment');
  await app.fillField('Amount', amount);
  await app.press('Save payment');
}

/** Waits until the headline with this caption shows `amount`. */
export function findHeadline(app: TestApp, caption: string, amount: string): Promise<unknown> {
  return app.findByLabelText(`${caption}, ${amount}`);
}

/** Returns the decoded text of each WhatsApp link that the app has opened. */
export function getWhatsAppMessages(app: TestApp): { phone: string | null; text: string | null }[] {
  return app.device.sharing.events.flatMap((event) => {
    if (event.type !== 'url') return [];
    const { searchParams } = new URL(event.url);
    return [{ phone: searchParams.get('phone'), text: searchParams.get('text') }];
  });
}
