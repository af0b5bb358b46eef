import type { DocumentPickerService } from '@/services/types';

import type { Device, SpreadsheetScript } from '../device';
import { fetchBlob } from './blobs';
import { showInputDialog } from './inputDialog';

/** Returns the file in device.nextSpreadsheets, or asks with the browser's file input. */
export function createDocumentPicker(device: Device): DocumentPickerService {
  return {
    async pickSpreadsheet() {
      const script = device.nextSpreadsheets.shift();
      const file = script ? await decodeFile(script) : await promptForFile();
      if (!file) return null;

      const uri = URL.createObjectURL(file);
      return { uri, name: file.name, mimeType: file.type, byteCount: file.size };
    },
  };
}

async function decodeFile({ name, mimeType, base64 }: SpreadsheetScript): Promise<File> {
  return new File([await fetchBlob(`data:;base64,${base64}`)], name, { type: mimeType });
}

async function promptForFile(): Promise<File | undefined> {
  const input = await showInputDialog({ type: 'file', accept: '.csv,.xlsx' });
  return input?.files?.[0];
}
