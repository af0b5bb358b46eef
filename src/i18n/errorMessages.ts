import type { ParseKeys } from 'i18next';

import { ApiError } from '@/api/errors';

import { en } from './locales/en';

type ErrorCode = keyof typeof en.errors.codes;

function isKnownCode(code: string): code is ErrorCode {
  return code in en.errors.codes;
}

/** Returns the translation key for an error code. A newer server may send an unknown code. */
export function getCodeMessageKey(code: string): ParseKeys {
  return isKnownCode(code) ? `errors.codes.${code}` : 'errors.unknown';
}

export function getErrorMessageKey(error: unknown): ParseKeys {
  return error instanceof ApiError ? getCodeMessageKey(error.code) : 'errors.unknown';
}
