import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import type { PdfContent } from '../../dev/scripts/pdf';
import { callTool } from './callTool';

export async function printHtmlToPdf(html: string): Promise<Buffer> {
  return Buffer.from(await callTool('printHtmlToPdf', html), 'base64');
}

export function readPdf(pdf: Buffer): Promise<PdfContent> {
  return callTool('readPdf', pdf.toString('base64'));
}

/** Returns one PNG file for each page. */
export async function renderPdfPages(pdf: Buffer): Promise<Buffer[]> {
  const pages = await callTool('renderPdfPages', pdf.toString('base64'));
  return pages.map((png) => Buffer.from(png, 'base64'));
}

/** Returns null when the image holds no readable QR code. */
export function decodeQrCode(png: Buffer): string | null {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
