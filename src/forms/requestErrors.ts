import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { getErrorMessageKey } from '@/i18n/errorMessages';

/** Puts a failed request's message on the field that the server names, or else on `root`. */
export function setRequestError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.field : null;
  const isFormField = field !== null && field in form.getValues();
  form.setError(
    isFormField ? (field as Path<Values>) : 'root',
    { message: getErrorMessageKey(error) },
    { shouldFocus: isFormField },
  );
}
