import type { SyncError } from '@/database/queueColumns';
import type { EntityName } from '@/domain/records';
import { getCodeMessageKey } from '@/i18n/errorMessages';

import { getEntityView, type FieldName } from './entityViews';
import type { FormatContext } from './valueFormatters';

/** The messages of these codes do not say which field is wrong. */
const FIELD_ERROR_CODES = ['invalid_field', 'immutable_field', 'text_too_long'];

export function formatSyncError(
  { code, field }: SyncError,
  entity: EntityName | null,
  { t }: FormatContext,
): string {
  const message = t(getCodeMessageKey(code));
  const [name = ''] = field?.split('.') ?? [];
  if (
    entity === null ||
    !FIELD_ERROR_CODES.includes(code) ||
    !(name in getEntityView(entity).fields)
  )
    return message;
  return `${message} ${t('sync.checkField', { field: t(`sync.fields.${name as FieldName}`) })}`;
}
