import type { LocalFile, PrinterService } from '@/services/types';

import type { FilesStandIn } from './files';

export interface PrintJob {
  html: string;
  file: LocalFile;
}

/** Records each job and writes its HTML in place of the PDF. Tests render the HTML when needed. */
export class PrinterStandIn implements PrinterService {
  readonly jobs: PrintJob[] = [];
  /** Makes every job fail. */
  isFailing = false;

  constructor(private readonly files: FilesStandIn) {}

  printToPdf = async (html: string, fileName: string): Promise<LocalFile> => {
    if (this.isFailing) throw new Error(`Printing failed: ${fileName}`);
    const uri = this.files.writeCachedFile(fileName, Buffer.from(html));
    const file = { uri, name: fileName, mimeType: 'application/pdf' };
    this.jobs.push({ html, file });
    return file;
  };
}
