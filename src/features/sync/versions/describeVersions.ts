import type { EntityName } from '@/domain/records';
import { joinParts } from '@/domain/text';

import { getEntityView, type FieldName } from './entityViews';
import { readField } from './references';
import type { FormatContext, ValueLine } from './valueFormatters';

/** A version that the server does not hold, and the one that it does. */
export interface RecordVersions {
  entity: EntityName;
  /** A whole record, or a payload that omits the fields it leaves unchanged. */
  version: object;
  keptVersion: object | null;
}

export interface FieldComparison {
  name: FieldName;
  lines: ValueLine[];
  /** Null when the kept version has the same value or does not exist. */
  keptLines: ValueLine[] | null;
}

/** "Visit · Ramesh Patil" */
export function formatRecordTitle(
  { entity, version, keptVersion }: RecordVersions,
  context: FormatContext,
): string {
  const { titleFields, fields } = getEntityView(entity);
  const record = { ...keptVersion, ...version };
  const parts = titleFields.flatMap((name) => fields[name]?.(readField(record, name), context));
  const unknownName = context.t('sync.values.unknown');
  return joinParts([
    context.t(`sync.entities.${entity}`),
    ...parts.filter((part) => typeof part === 'string').filter((part) => part !== unknownName),
  ]);
}

/** Omits the fields that `version` lacks and those that are empty in both versions. */
export function compareFields(
  { entity, version, keptVersion }: RecordVersions,
  context: FormatContext,
): FieldComparison[] {
  return Object.entries(getEntityView(entity).fields).flatMap(([name, formatValue]) => {
    if (!(name in version)) return [];
    const lines = formatValue(readField(version, name), context);
    const keptLines = keptVersion ? formatValue(readField(keptVersion, name), context) : lines;
    const isSame = JSON.stringify(lines) === JSON.stringify(keptLines);
    if (isSame && lines.length === 0) return [];
    return { name: name as FieldName, lines, keptLines: isSame ? null : keptLines };
  });
}

/** Removes one equal line from `lines` for each of `removedLines`. */
function subtractLines(lines: ValueLine[], removedLines: ValueLine[]): ValueLine[] {
  const removedKeys = removedLines.map((line) => JSON.stringify(line));
  return lines.filter((line) => {
    const index = removedKeys.indexOf(JSON.stringify(line));
    if (index !== -1) removedKeys.splice(index, 1);
    return index === -1;
  });
}

/** Moves the items that both versions of a list hold into a comparison of their own. */
export function splitSharedLines(field: FieldComparison): FieldComparison[] {
  if (field.keptLines === null) return [field];
  const lines = subtractLines(field.lines, field.keptLines);
  const keptLines = subtractLines(field.keptLines, field.lines);
  const sharedLines = subtractLines(field.lines, lines);
  const isOnlyReordered = lines.length === 0 && keptLines.length === 0;
  if (isOnlyReordered || sharedLines.length === 0) return [field];
  return [
    { name: field.name, lines, keptLines },
    { name: field.name, lines: sharedLines, keptLines: null },
  ];
}

/** Says in one line how a losing version relates to the record that was kept. */
export function summarizeLoss(
  versions: RecordVersions & { isDelete: boolean },
  context: FormatContext,
): string {
  const { t } = context;
  if (versions.keptVersion === null) return t('sync.version.recordGone');
  if (versions.isDelete) return t('sync.version.deleteLost');
  const labels = compareFields(versions, context)
    .filter((field) => field.keptLines !== null)
    .map((field) => t(`sync.fields.${field.name}`));
  return labels.length === 0
    ? t('sync.version.noDifference')
    : t('sync.version.changedFields', { fields: labels.join(', ') });
}
