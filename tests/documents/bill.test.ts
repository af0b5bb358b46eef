import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { createBillDocument } from '@/documents/billDocument';
import type { Bill, Clinic } from '@/domain/records';

import { buildBillLine } from '../support/builders';
import { decodeQrCode, printHtmlToPdf, renderPdfPages } from '../support/pdf';
import { printToText } from './printing';
import { buildBillInput } from './samples';

function createBill(fields: Partial<Bill> = {}, clinicFields: Partial<Clinic> = {}) {
  const input = buildBillInput(fields);
  return createBillDocument({ ...input, clinic: { ...input.clinic, ...clinicFields } });
}

async function scanBill(clinicFields: Partial<Clinic>) {
  const pdf = await printHtmlToPdf(createBill({ number: 'GV/27/142' }, clinicFields).html);
  return (await renderPdfPages(pdf)).map(decodeQrCode);
}

test('a bill prints its lines, discount, payments and balance', async () => {
  const text = await printToText(createBill());
  expect(text).toContain('Field visit 2 ₹500.00 ₹1,000.00 Soil report 1 ₹300.00 ₹300.00');
  expect(text).toContain(
    'Subtotal ₹1,300.00 Discount 10% −₹130.00 Total ₹1,170.00 Cash, 22 Feb 2027 −₹500.00 Balance ₹670.00',
  );
});

test('the QR code of the rendered PDF holds the UPI link', async () => {
  expect(await scanBill({})).toEqual([
    'upi://pay?pa=clinic@example&pn=Green%20Valley%20Agri%20Clinic&cu=INR&tn=Bill%20GV-27-142',
  ]);
});

test('the QR code is readable with a long Devanagari clinic name', async () => {
  const [url] = await scanBill({ name: 'श्री सिद्धेश्वर कृषी सल्ला केंद्र '.repeat(3) });
  expect(new URL(url ?? '').searchParams.get('pn')).toMatch(/^श्री सिद्धेश्वर/);
});

test('the UPI ID also prints as text', async () => {
  expect(await printToText(createBill())).toContain('Scan to pay by UPI clinic@example');
});

test.each([
  ['is paid', { paidAmount: 1170_00 }, {}],
  ['is cancelled', { status: 'cancelled', paidAmount: 0 }, {}],
  ['has no UPI ID', {}, { upiId: '' }],
  ['is not in rupees', {}, { currency: 'USD' }],
] as const)('a bill that %s has no QR code', (_name, fields, clinicFields) => {
  expect(createBill(fields, clinicFields).html).not.toContain('Scan to pay');
});

test('a draft says that its number is provisional', async () => {
  const document = createBill({ number: 'DRAFT-7F3A', draftNumber: 'DRAFT-7F3A' });
  expect(await printToText(document)).toContain('This bill number is provisional');
});

test('a cancelled bill says so', async () => {
  const document = createBill({ status: 'cancelled', paidAmount: 0 });
  expect(await printToText(document)).toContain('This bill is cancelled');
});

test('a clinic without a logo gets a monogram', async () => {
  const document = createBillDocument({ ...buildBillInput(), logoDataUri: null });
  expect(await printToText(document)).toMatch(/^GV Green Valley/);
});

test('a brand colour that is not a hex colour stays out of the style sheet', () => {
  expect(createBill({}, { primaryColor: 'red; } body { display: none' }).html).not.toContain(
    'display: none',
  );
});

test('the file name has no slash', () => {
  expect(createBill({ number: 'GV/27/1' }).fileName).toBe(
    'Bill-GV-27-1-Ramesh-Patil-East-plot.pdf',
  );
});

// Jest cannot change the time zone of its own process.
test.each(['Asia/Kolkata', 'America/Los_Angeles'])(
  'failure case 17: a bill issued on 31 December says 31 Dec in %s',
  async (timeZone) => {
    const html = execFileSync(
      process.execPath,
      ['--import', 'tsx', join(__dirname, 'writeYearEndBill.ts')],
      { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' },
    );
    expect(await printToText({ html })).toContain('Bill GV-142 31 Dec 2026');
  },
);

test.each([
  [1_23_456_50, '₹1,23,456.50'],
  [99_99_99_999_99, '₹99,99,99,999.99'],
])('failure case 19: the rate %d prints unbroken as %s', async (rate, expected) => {
  const text = await printToText(createBill({ lines: [buildBillLine({ rate })] }));
  expect(text).toContain(`Field visit 1 ${expected} ${expected}`);
});
