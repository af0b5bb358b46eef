import type { PrinterService } from '@/services/types';

/** Opens the document's HTML in a new tab, where the browser can print it. */
export const printer: PrinterService = {
  async printToPdf(html, fileName) {
    const uri = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    window.open(uri);
    return { uri, name: fileName, mimeType: 'application/pdf' };
  },
};
