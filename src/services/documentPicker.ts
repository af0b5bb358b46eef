import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerService } from './types';

/** Android's file providers disagree on the MIME type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
];

export const documentPicker: DocumentPickerService = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({
      type: SPREADSHEET_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    if (!asset) return null;

    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      byteCount: asset.size ?? null,
    };
  },
};
