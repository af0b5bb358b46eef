/** Hands documents and messages to other apps. Neither route reports whether they were sent. */
import { createWhatsAppUrl, getWhatsAppNumber } from '@/domain/phones';
import type { LocalFile, Services, SharingService } from '@/services/types';

import type { PdfDocument } from './context';

export type ShareRoute = 'whatsApp' | 'shareSheet';

export interface SharePdfOptions {
  /** The farmer's ten digits, or empty. */
  phone: string;
  /** For "Share another way": WhatsApp can fail to open the chat of an unsaved number. */
  forceShareSheet?: boolean;
}

async function tryShareToChat(
  sharing: SharingService,
  file: LocalFile,
  phone: string,
): Promise<boolean> {
  try {
    if (!(await sharing.canShareToWhatsAppChat())) return false;
    await sharing.shareToWhatsAppChat(file, getWhatsAppNumber(phone));
    return true;
  } catch {
    // The caller opens the share sheet, which also lists WhatsApp.
    return false;
  }
}

/** Prints the document and opens the farmer's WhatsApp chat where possible, else the share sheet. */
export async function sharePdf(
  { printer, sharing }: Pick<Services, 'printer' | 'sharing'>,
  document: PdfDocument,
  { phone, forceShareSheet = false }: SharePdfOptions,
): Promise<ShareRoute> {
  const file = await printer.printToPdf(document.html, document.fileName);
  if (phone !== '' && !forceShareSheet && (await tryShareToChat(sharing, file, phone))) {
    return 'whatsApp';
  }
  await sharing.shareFiles([file]);
  return 'shareSheet';
}

/** Opens the share sheet when `phone` is empty or WhatsApp is not installed. */
export async function sendWhatsAppText(
  { sharing }: Pick<Services, 'sharing'>,
  phone: string,
  text: string,
): Promise<ShareRoute> {
  if (phone !== '' && (await sharing.openUrl(createWhatsAppUrl(phone, text)))) return 'whatsApp';
  await sharing.shareText(text);
  return 'shareSheet';
}
