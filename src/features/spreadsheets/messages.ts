import type { TFunction } from 'i18next';

import { ApiError } from '@/api/errors';
import type { ImportProblem } from '@/api/generated/types.gen';
import { joinParts } from '@/domain/text';
import { getErrorMessageKey } from '@/i18n/errorMessages';
import { en } from '@/i18n/locales/en';

import { isImportField } from './importFields';

type ProblemCode = keyof typeof en.spreadsheets.problems;

function isProblemCode(code: string): code is ProblemCode {
  return code in en.spreadsheets.problems;
}

export function getFieldLabel(t: TFunction, field: string | null): string {
  return isImportField(field) ? t(`spreadsheets.fields.${field}`) : (field ?? '');
}

/** "Row 7 · Column B · Phone" */
export function formatProblemLocation(t: TFunction, { row, column, field }: ImportProblem): string {
  return joinParts([
    row !== null && t('spreadsheets.preview.row', { row }),
    column !== null && t('spreadsheets.preview.column', { letter: column }),
    getFieldLabel(t, field),
  ]);
}

/** A newer server may send a code that this app does not know. */
export function formatProblem(
  t: TFunction,
  { code, value, otherRow, field }: ImportProblem,
): string {
  const knownCode = isProblemCode(code) ? code : 'invalid_value';
  return t(`spreadsheets.problems.${knownCode}`, {
    value,
    otherRow,
    field: getFieldLabel(t, field),
  });
}

/** Words a refused file. The server names the row that it stopped at in the field "rows.<n>". */
export function formatRequestError(t: TFunction, error: unknown): string {
  const message = t(getErrorMessageKey(error));
  const row = error instanceof ApiError ? error.field?.match(/^rows\.(\d+)$/)?.[1] : undefined;
  return row ? `${t('spreadsheets.preview.row', { row })}: ${message}` : message;
}
