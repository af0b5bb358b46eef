import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportRow } from '@/api/generated/types.gen';
import { Card, Tag, Text } from '@/components';
import { parseApiAmount } from '@/domain/money';
import { formatPhone } from '@/domain/phones';
import { LANGUAGES } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme/tones';

import { IMPORT_FIELDS, type ImportField, type ImportKind } from '../importFields';

const STATUS_TONES: Record<ImportRow['status'], Tone> = {
  new: 'primary',
  new_balance: 'info',
  existing: 'neutral',
  ignored: 'neutral',
  invalid: 'danger',
};
const TITLE_FIELDS: Record<ImportKind, ImportField> = { farmers: 'name', catalog: 'product' };

function useValueText(): (field: ImportField, value: string) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (field, value) => {
    switch (field) {
      case 'phone':
        return formatPhone(value);
      case 'areaAcres':
      case 'treeCount':
        return format.formatNumber(value);
      case 'defoliationDate':
      case 'pruningDate':
      case 'balanceDate':
        return format.formatDate(value);
      case 'openingBalance':
      case 'price':
        return format.formatMoney(parseApiAmount(value));
      case 'language': {
        const language = LANGUAGES.find((code) => code === value);
        return language ? t(`common.languageName.${language}`) : value;
      }
      default:
        return value;
    }
  };
}

/** Shows a row's values as the import stores them. */
export function RowCard({ kind, row }: { kind: ImportKind; row: ImportRow }): ReactElement {
  const { t } = useTranslation();
  const formatValue = useValueText();
  const titleField = TITLE_FIELDS[kind];
  const title = row.values[titleField];
  // An ignored row holds unparsed text, and an existing one stores nothing.
  const hasDetails = row.status !== 'ignored' && row.status !== 'existing';
  const details = (hasDetails ? IMPORT_FIELDS[kind] : []).flatMap((field) => {
    const value = row.values[field];
    return field === titleField || value === undefined ? [] : { field, value };
  });

  return (
    <Card className="gap-1">
      <View className="flex-row items-start justify-between gap-3">
        <View className="flex-1">
          <Text variant="caption" color="secondary">
            {t('spreadsheets.preview.row', { row: row.row })}
          </Text>
          {title ? <Text variant="strong">{title}</Text> : null}
        </View>
        <Tag label={t(`spreadsheets.status.${row.status}`)} tone={STATUS_TONES[row.status]} />
      </View>
      {details.map(({ field, value }) => (
        <View key={field} accessible className="flex-row justify-between gap-4">
          <Text variant="secondary" className="max-w-[50%]">
            {t(`spreadsheets.fields.${field}`)}
          </Text>
          <Text variant="label" weight="medium" numberOfLines={3} className="flex-1 text-right">
            {formatValue(field, value)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
