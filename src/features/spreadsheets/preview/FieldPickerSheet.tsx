import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportColumn } from '@/api/generated/types.gen';
import { PickerSheet } from '@/components';
import { joinParts } from '@/domain/text';

import { assignField, IMPORT_FIELDS, type ImportKind } from '../importFields';

const NO_FIELD = 'none';

interface FieldPickerSheetProps {
  kind: ImportKind;
  columns: ImportColumn[];
  column: ImportColumn;
  onChange: (columns: ImportColumn[]) => Promise<void>;
  onClose: () => void;
}

export function FieldPickerSheet(props: FieldPickerSheetProps): ReactElement {
  const { kind, columns, column, onChange, onClose } = props;
  const { t } = useTranslation();
  const fieldOptions = IMPORT_FIELDS[kind].map((field) => {
    const owner = columns.find((other) => other.field === field && other !== column);
    return {
      value: field,
      label: t(`spreadsheets.fields.${field}`),
      description: owner && t('spreadsheets.preview.usedBy', { letter: owner.letter }),
    };
  });

  return (
    <PickerSheet
      isOpen
      isSearchHidden
      onClose={onClose}
      title={t('spreadsheets.preview.chooseField', { letter: column.letter })}
      subtitle={joinParts([column.heading, column.sample])}
      options={[{ value: NO_FIELD, label: t('spreadsheets.preview.unmapped') }, ...fieldOptions]}
      selectedValue={column.field ?? NO_FIELD}
      onSelect={({ value }) =>
        onChange(assignField(columns, column.index, value === NO_FIELD ? null : value))
      }
    />
  );
}
