import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createBillDocument } from '@/documents/billDocument';
import type { PdfDocument } from '@/documents/context';
import { createReceiptDocument } from '@/documents/receiptDocument';
import { createStatementDocument } from '@/documents/statementDocument';
import { createVisitDocument } from '@/documents/visitDocument';
import { LANGUAGES } from '@/domain/records';

import * as samples from '../../tests/documents/samples';
import { launchChromium } from '../scripts/chromium';
import { printHtmlToPdf, renderPdfPages } from '../scripts/pdf';

type NamedDocument = [name: string, document: PdfDocument];

function createTranslatedDocuments(): NamedDocument[] {
  return LANGUAGES.flatMap((language): NamedDocument[] => [
    [`visit-${language}`, createVisitDocument(samples.buildVisitInput({}, language))],
    [`bill-${language}`, createBillDocument(samples.buildBillInput({}, language))],
    [`receipt-${language}`, createReceiptDocument(samples.buildReceiptInput(language))],
    [`statement-${language}`, createStatementDocument(samples.buildStatementInput(language))],
  ]);
}

function createStateDocuments(): NamedDocument[] {
  const longVisit = samples.buildVisitInput({ lines: samples.buildManyLines(60) });
  const revisedVisit = samples.buildVisitInput({
    lines: [
      samples.buildLine({ scheduledDate: '2027-07-10', dose: '15', doseBasis: '15L' }),
      samples.buildLine({ scheduledDate: '2027-07-10', variantId: 'neem', method: 'drip' }),
    ],
    revisedAt: new Date(2027, 2, 6, 17, 45).toISOString(),
  });
  const draftBill = samples.buildBillInput({ number: 'DRAFT-7F3A', draftNumber: 'DRAFT-7F3A' });
  const paleClinic = { ...draftBill.clinic, primaryColor: '#FFD54F' };
  const cancelledBill = samples.buildBillInput({ status: 'cancelled', paidAmount: 0 });
  const provisionalReceipt = { ...samples.buildReceiptInput(), isProvisional: true };
  return [
    ['visit-60-lines', createVisitDocument(longVisit)],
    ['visit-revised-with-warning', createVisitDocument(revisedVisit)],
    [
      'bill-draft-without-logo',
      createBillDocument({ ...draftBill, clinic: paleClinic, logoDataUri: null }),
    ],
    ['bill-cancelled', createBillDocument(cancelledBill)],
    ['receipt-provisional', createReceiptDocument(provisionalReceipt)],
  ];
}

/** Prints each sample PDF and writes one PNG file for each page. */
export async function captureDocuments(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const [name, document] of [...createTranslatedDocuments(), ...createStateDocuments()]) {
      const pages = await renderPdfPages(await printHtmlToPdf(browser, document.html));
      for (const [index, png] of pages.entries()) {
        const pageSuffix = pages.length > 1 ? `-page-${index + 1}` : '';
        await writeFile(join(outputDirectory, `pdf-${name}${pageSuffix}.png`), png);
      }
    }
  } finally {
    await browser.close();
  }
}
