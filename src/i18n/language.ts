import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/domain/records';
import type { SecureStorageService } from '@/services/types';

import { i18n } from '.';

const LANGUAGE_KEY = 'language';

function parseLanguage(code: string | null): Language {
  return LANGUAGES.find((language) => language === code) ?? 'en';
}

export async function restoreLanguage(storage: SecureStorageService): Promise<void> {
  await i18n.changeLanguage(parseLanguage(await storage.getItem(LANGUAGE_KEY)));
}

export async function saveLanguage(
  storage: SecureStorageService,
  language: Language,
): Promise<void> {
  await i18n.changeLanguage(language);
  await storage.setItem(LANGUAGE_KEY, language);
}

export function getLanguage(): Language {
  return parseLanguage(i18n.language);
}

export function useLanguage(): Language {
  return parseLanguage(useTranslation().i18n.language);
}
