import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportSummary } from '@/api/generated/types.gen';
import {
  Banner,
  Button,
  Card,
  Divider,
  Illustration,
  ScrollContent,
  StackScreen,
  Text,
  ValueRow,
} from '@/components';
import { parseApiAmount } from '@/domain/money';
import { useFormat } from '@/hooks/useFormat';

import type { ImportKind } from './importFields';

interface ResultStepProps {
  kind: ImportKind;
  summary: ImportSummary;
  isSynced: boolean;
  onPickFile: () => Promise<void>;
}

export function ResultStep({ kind, summary, isSynced, onPickFile }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const navigation = useNavigation();
  const { newCount, existingCount, invalidCount, billCount } = summary;
  const skippedBalance = parseApiAmount(summary.skippedBalanceTotal);

  return (
    <StackScreen
      title={t(`spreadsheets.${kind}.title`)}
      footer={
        <Button className="flex-1" label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <ScrollContent>
        <View className="items-center gap-1 py-3">
          <Illustration name="done" size={140} />
          <Text role="heading" variant="heading" className="text-center">
            {newCount > 0
              ? t(`spreadsheets.${kind}.imported`, {
                  count: newCount,
                  value: formatNumber(newCount),
                })
              : t('spreadsheets.result.alreadyImported')}
          </Text>
        </View>
        {!isSynced && (
          <Banner
            tone="info"
            icon="cloud-sync-outline"
            message={t('spreadsheets.result.notSynced')}
          />
        )}
        <Card>
          <ValueRow label={t('spreadsheets.result.added')} value={formatNumber(newCount)} />
          <ValueRow label={t('spreadsheets.status.existing')} value={formatNumber(existingCount)} />
          <ValueRow
            label={t('spreadsheets.result.skipped')}
            value={formatNumber(invalidCount)}
            valueColor={invalidCount > 0 ? 'danger' : undefined}
          />
          {skippedBalance > 0 && (
            <ValueRow
              label={t('spreadsheets.result.skippedBalances')}
              value={formatMoney(skippedBalance)}
              valueColor="danger"
            />
          )}
          {billCount > 0 && (
            <>
              <Divider />
              <ValueRow
                isTotal
                label={t('spreadsheets.preview.openingBalances')}
                value={formatMoney(parseApiAmount(summary.openingBalanceTotal))}
              />
            </>
          )}
        </Card>
        {invalidCount > 0 && <Banner tone="warning" message={t('spreadsheets.result.fixRows')} />}
        <Button
          variant="outlined"
          size="medium"
          label={t('spreadsheets.preview.pickAnother')}
          onPress={onPickFile}
        />
      </ScrollContent>
    </StackScreen>
  );
}
