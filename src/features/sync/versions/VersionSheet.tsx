import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Card, SectionHeader, Text, ValueRow } from '@/components';

import {
  compareFields,
  formatRecordTitle,
  splitSharedLines,
  type FieldComparison,
  type RecordVersions,
} from './describeVersions';
import { LineList } from './LineList';
import type { FormatContext, ValueLine } from './valueFormatters';

/** A longer value goes below its label instead of beside it. */
const MAX_INLINE_LENGTH = 40;

interface VersionValueProps {
  label: string;
  lines: ValueLine[];
  emptyText: string;
  isKept?: boolean;
}

function VersionValue({ label, lines, emptyText, isKept }: VersionValueProps): ReactElement {
  return (
    <View
      className={`gap-0.5 rounded-xl px-3 py-2 ${isKept ? 'bg-primary-tint' : 'bg-warning-tint'}`}
    >
      <Text variant="caption" color={isKept ? 'primary' : 'warning'}>
        {label}
      </Text>
      {lines.length === 0 && <Text color="secondary">{emptyText}</Text>}
      <LineList isEmphasized lines={lines} />
    </View>
  );
}

function FieldValue({ field: { name, lines } }: { field: FieldComparison }): ReactElement {
  const { t } = useTranslation();
  const label = t(`sync.fields.${name}`);
  const [value] = lines;
  if (lines.length === 1 && typeof value === 'string' && value.length <= MAX_INLINE_LENGTH) {
    return <ValueRow label={label} value={value} />;
  }
  return (
    <View className="py-1.5">
      <Text color="secondary">{label}</Text>
      <LineList lines={lines} />
    </View>
  );
}

interface VersionSheetProps {
  versions: RecordVersions;
  context: FormatContext;
  subtitle: string;
  versionLabel: string;
  keptLabel: string;
  banner?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

/** Shows a version field by field: first what differs from the kept version, then the rest. */
export function VersionSheet({
  versions,
  context,
  versionLabel,
  keptLabel,
  banner,
  ...sheetProps
}: VersionSheetProps): ReactElement {
  const { t } = useTranslation();
  const fields = compareFields(versions, context).flatMap(splitSharedLines);
  const sameFields = fields.filter((field) => field.keptLines === null);
  const hasDifferences = sameFields.length < fields.length;

  return (
    <BottomSheet isOpen title={formatRecordTitle(versions, context)} {...sheetProps}>
      {banner}
      {fields.map(({ name, lines, keptLines }) => {
        if (keptLines === null) return null;
        const hasSharedLines = sameFields.some((field) => field.name === name);
        const emptyText = t(hasSharedLines ? 'sync.values.absent' : 'sync.values.empty');
        return (
          <View key={name} className="gap-1.5">
            <Text variant="label">{t(`sync.fields.${name}`)}</Text>
            <VersionValue label={versionLabel} lines={lines} emptyText={emptyText} />
            <VersionValue isKept label={keptLabel} lines={keptLines} emptyText={emptyText} />
          </View>
        );
      })}
      {sameFields.length > 0 && (
        <View className="gap-1">
          {hasDifferences && <SectionHeader title={t('sync.version.unchanged')} />}
          <Card>
            {sameFields.map((field) => (
              <FieldValue key={field.name} field={field} />
            ))}
          </Card>
        </View>
      )}
    </BottomSheet>
  );
}
