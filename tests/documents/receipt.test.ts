import { createReceiptDocument } from '@/documents/receiptDocument';

import { printToText } from './printing';
import { buildReceiptInput } from './samples';

test('a receipt lists the oldest bill first, then the amount received', async () => {
  expect(await printToText(createReceiptDocument(buildReceiptInput()))).toMatch(
    /GV-98.*₹1,12,500.00.*GV-142.*₹500.00.*Received ₹1,13,000.00/,
  );
});

test.each([true, false])('"provisional" follows isProvisional: %s', async (isProvisional) => {
  const text = await printToText(createReceiptDocument({ ...buildReceiptInput(), isProvisional }));
  expect(text.includes('This receipt is provisional')).toBe(isProvisional);
});
