import type { PdfDocument } from '@/documents/context';

import type { PdfContent } from '../../dev/scripts/pdf';
import { printHtmlToPdf, readPdf } from '../support/pdf';

export async function printDocument({ html }: Pick<PdfDocument, 'html'>): Promise<PdfContent> {
  return readPdf(await printHtmlToPdf(html));
}

/** Collapses whitespace, so that assertions do not depend on where lines wrap. */
export async function printToText(document: Pick<PdfDocument, 'html'>): Promise<string> {
  return (await printDocument(document)).text.replace(/\s+/g, ' ');
}
