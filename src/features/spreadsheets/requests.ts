import type { ApiClient } from '@/api/client';
import type { ImportReport } from '@/api/generated/types.gen';
import { zImportReport } from '@/api/generated/zod.gen';
import type { DateRange } from '@/domain/dates';
import { createFileName } from '@/domain/text';
import { getLanguage } from '@/i18n/language';
import type { LocalFile, Services } from '@/services/types';
import { createReplyError, validateReply } from '@/sync/replies';

import type { ImportKind } from './importFields';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
/** Covers 5 MB on a weak signal, and the server's work on the largest file. */
const TRANSFER_TIMEOUT_MS = 300_000;

export interface Connection {
  services: Services;
  api: ApiClient;
}

export interface ImportRequest {
  kind: ImportKind;
  file: LocalFile;
  /** The server chooses the sheet and the mapping that a request omits. */
  sheetName?: string | null;
  mapping?: string;
}

interface ImportOptions {
  isDryRun: boolean;
  skipsInvalidRows?: boolean;
  /** `fraction` runs from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export async function sendImport(
  { services, api }: Connection,
  { kind, file, sheetName, mapping }: ImportRequest,
  { isDryRun, skipsInvalidRows = false, onUploadProgress }: ImportOptions,
): Promise<ImportReport> {
  const form = new FormData();
  form.append('language', getLanguage());
  form.append('timeZone', getTimeZone());
  form.append('skipsInvalidRows', String(skipsInvalidRows));
  if (sheetName) form.append('sheetName', sheetName);
  if (mapping !== undefined) form.append('mapping', mapping);
  await services.network.appendFile(form, 'file', file);

  const reply = await api.post<unknown>(`/imports/${kind}`, form, {
    params: { dryRun: isDryRun },
    // Without it, axios labels the form as URL-encoded on React Native.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress?.(progress),
  });
  return validateReply(zImportReport, reply.data);
}

async function downloadWorkbook(
  { services, api }: Connection,
  path: string,
  params: Record<string, string>,
  nameParts: string[],
): Promise<LocalFile> {
  const reply = await api.get<ArrayBuffer>(path, {
    params: { ...params, language: getLanguage() },
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  // A Wi-Fi portal answers 200 with a page, which must not be shared as the workbook.
  const contentType = String(reply.headers['content-type']);
  if (contentType !== XLSX_MIME_TYPE) {
    throw createReplyError(`The content type is ${contentType}, not a workbook.`);
  }
  const name = createFileName(['Baagmitra', ...nameParts], 'xlsx');
  const uri = await services.files.writeToCache(name, new Uint8Array(reply.data));
  return { uri, name, mimeType: XLSX_MIME_TYPE };
}

export function downloadTemplate(connection: Connection, kind: ImportKind): Promise<LocalFile> {
  return downloadWorkbook(connection, `/imports/${kind}/template`, {}, [kind, 'template']);
}

export function downloadExport(
  connection: Connection,
  { startDate, endDate }: DateRange,
): Promise<LocalFile> {
  const params = { startDate, endDate, timeZone: getTimeZone() };
  return downloadWorkbook(connection, '/exports/records', params, [startDate, endDate]);
}
