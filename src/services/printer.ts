import { Mutex } from 'async-mutex';
import { printToFileAsync } from 'expo-print';

import { moveToCache } from './files';
import { embedFontFaces } from './fontFaces';
import { readPrintFonts } from './printFonts';
import type { ClockService, PrinterService } from './types';

const RENDER_TIMEOUT_MS = 30_000;
/** The margin of the documents' @page rule, in points. Android reads that rule; iOS needs this. */
const MARGIN = 36;
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

/** Concurrent renders can hang the native web view, so they run one at a time, with a timeout. */
export function createPrinter(clock: ClockService): PrinterService {
  const mutex = new Mutex();

  function renderPdf(html: string): Promise<{ uri: string }> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(
        () => reject(new Error(`printToFileAsync did not finish in ${RENDER_TIMEOUT_MS} ms.`)),
        RENDER_TIMEOUT_MS,
      );
      printToFileAsync({ html, ...A4_PAGE })
        .then(resolve, reject)
        .finally(cancelTimer);
    });
  }

  return {
    async printToPdf(html, fileName) {
      const output = await mutex.runExclusive(async () =>
        renderPdf(embedFontFaces(html, await readPrintFonts())),
      );
      const uri = await moveToCache(output.uri, fileName);
      return { uri, name: fileName, mimeType: 'application/pdf' };
    },
  };
}
