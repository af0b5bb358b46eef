import { readFileSync } from 'node:fs';

import type { Browser } from 'playwright-core';

import { embedFontFaces, type FontFace } from '../../src/services/fontFaces';

const RENDER_SCALE = 2;

export interface PdfContent {
  /** The text of all pages. */
  text: string;
  pages: string[];
  /** The count of raster images on all pages. */
  imageCount: number;
}

/** Returns what readPrintFonts returns on a phone. */
function readFontFaces(): FontFace[] {
  return [
    { weight: 400, path: '400Regular/Mukta_400Regular.ttf' },
    { weight: 700, path: '700Bold/Mukta_700Bold.ttf' },
  ].map(({ weight, path }) => ({
    family: 'Mukta',
    weight,
    base64: readFileSync(require.resolve(`@expo-google-fonts/mukta/${path}`), 'base64'),
  }));
}

/** Prints as a phone does: with the app's fonts, on A4 unless the page says otherwise, offline. */
export async function printHtmlToPdf(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage({ offline: true });
  try {
    await page.setContent(embedFontFaces(html, readFontFaces()));
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}

export async function readPdf(pdf: Uint8Array): Promise<PdfContent> {
  const { extractImages, extractText, getDocumentProxy } = await import('unpdf');
  const document = await getDocumentProxy(new Uint8Array(pdf));
  const { text: pages } = await extractText(document);
  const images = await Promise.all(pages.map((_, index) => extractImages(document, index + 1)));
  return { text: pages.join('\n'), pages, imageCount: images.flat().length };
}

/** Returns one PNG file for each page. */
export async function renderPdfPages(pdf: Uint8Array): Promise<Buffer[]> {
  const { getDocumentProxy, renderPageAsImage } = await import('unpdf');
  const { numPages: pageCount } = await getDocumentProxy(new Uint8Array(pdf));
  const images: Buffer[] = [];
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    const image = await renderPageAsImage(new Uint8Array(pdf), pageNumber, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: RENDER_SCALE,
    });
    images.push(Buffer.from(image));
  }
  return images;
}
