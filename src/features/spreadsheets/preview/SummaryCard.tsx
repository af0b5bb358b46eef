import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportSummary } from '@/api/generated/types.gen';
import { Card, Text } from '@/components';
import { parseApiAmount } from '@/domain/money';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import type { ImportKind } from '../importFields';

interface SummaryCardProps {
  kind: ImportKind;
  summary: ImportSummary;
}

export function SummaryCard({ kind, summary }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { newCount, existingCount, invalidCount } = summary;
  const otherRows = joinParts([
    existingCount > 0 && t('spreadsheets.preview.existing', { value: formatNumber(existingCount) }),
    invalidCount > 0 && t('spreadsheets.preview.invalid', { value: formatNumber(invalidCount) }),
  ]);

  return (
    <Card variant="gradient">
      <Text variant="title" color="inverse">
        {newCount > 0
          ? t(`spreadsheets.${kind}.ready`, { count: newCount, value: formatNumber(newCount) })
          : t('spreadsheets.preview.nothingNew')}
      </Text>
      <Text variant="secondary" color="inverse">
        {otherRows || t('spreadsheets.preview.notSaved')}
      </Text>
      {kind === 'farmers' && (
        <>
          <View className="my-2.5 h-px bg-inverse-track" />
          <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text color="inverse">{t('spreadsheets.preview.openingBalances')}</Text>
            <Text variant="section" color="inverse">
              {formatMoney(parseApiAmount(summary.openingBalanceTotal))}
            </Text>
          </View>
        </>
      )}
    </Card>
  );
}
