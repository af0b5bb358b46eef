import type { TFunction } from 'i18next';

import type { Clinic, Farmer, Language } from '@/domain/records';
import { i18n } from '@/i18n';
import { createFormatter, type Formatter } from '@/i18n/formatter';

export interface MessageInput {
  clinic: Clinic;
  farmer: Farmer;
  /** Used when the farmer has no language of their own. */
  appLanguage: Language;
}

export interface DocumentInput extends MessageInput {
  /** The clinic's logo as a data: URI. Null prints a monogram. */
  logoDataUri: string | null;
}

export interface PdfDocument {
  html: string;
  fileName: string;
}

export interface Locale {
  language: Language;
  t: TFunction<'translation', 'documents'>;
  format: Formatter;
}

/** A farmer reads documents and reminders in their own language. */
export function createLocale({ clinic, farmer, appLanguage }: MessageInput): Locale {
  const language = farmer.language ?? appLanguage;
  return {
    language,
    t: i18n.getFixedT(language, 'translation', 'documents'),
    format: createFormatter({ language, currency: clinic.currency }),
  };
}
