import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { formatFieldMessage } from '@/components';

import type { SaveResult } from '../commands';
import type { CatalogLevel } from '../levels';

/** Shows a command's refusal under the field that caused it. */
export function setSaveError<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  level: CatalogLevel,
  result: Exclude<SaveResult, 'saved'>,
): void {
  const nameField = level === 'variant' ? 'label' : 'name';
  const [field, message] =
    result === 'type_inactive'
      ? ['typeName', formatFieldMessage('catalog.errors.typeInactive')]
      : [nameField, formatFieldMessage(`catalog.errors.duplicate.${level}`)];
  setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
}
