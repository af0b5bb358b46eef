import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Chip,
  DateRangeSheet,
  Divider,
  EmptyState,
  PagedList,
  ScreenLoader,
  StackScreen,
  Text,
  ValueRow,
} from '@/components';
import { getFinancialYearRange, type DateRange } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { Statement } from '@/domain/statements';
import { ShareAlternatives } from '@/features/bills/ShareAlternatives';
import { usePdfSharing } from '@/features/bills/useSharing';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useMemberContext, useSyncEngine } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { loadStatementDocument } from './documents';
import { getFarmerStatement, type FarmerStatement } from './queries';
import { StatementEntryRow } from './StatementEntryRow';

function StatementTotals({ statement }: { statement: Statement }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card>
      <ValueRow
        label={t('collections.statement.openingBalance')}
        value={formatMoney(statement.openingBalance)}
      />
      <ValueRow
        label={t('collections.statement.billed')}
        value={formatMoney(statement.billedAmount)}
      />
      <ValueRow label={t('bills.paid')} value={formatMoney(-statement.paidAmount)} />
      <Divider />
      <ValueRow
        isTotal
        label={t('collections.statement.closingBalance')}
        value={formatMoney(statement.closingBalance)}
      />
    </Card>
  );
}

interface LoadedStatementProps extends FarmerStatement {
  onRangeChange: (range: DateRange) => void;
}

function LoadedStatement(props: LoadedStatementProps): ReactElement {
  const { farmer, statement } = props;
  const { range } = statement;
  const { t } = useTranslation();
  const context = useMemberContext();
  const engine = useSyncEngine();
  const format = useFormat();
  const pdf = usePdfSharing(farmer.phone, () =>
    loadStatementDocument(context, { farmerId: farmer.id, range }),
  );
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const title = t('collections.statement.title');
  const rangeText = format.formatDateRange(range);

  return (
    <StackScreen
      title={title}
      footer={
        <View className="flex-1">
          <ShareAlternatives
            className="-mt-3"
            phone={farmer.phone}
            onShareAnotherWay={pdf.shareAnotherWay}
          />
          <Button icon="whatsapp" label={t('collections.statement.share')} onPress={pdf.sharePdf} />
        </View>
      }
    >
      <PagedList
        query={{ data: statement.entries }}
        getKey={({ bill, payment }) => (payment ?? bill).id}
        renderItem={(entry) => <StatementEntryRow entry={entry} />}
        onRefresh={engine.syncNow}
        header={
          <View className="gap-2 pb-2">
            <View className="items-center">
              <Text variant="heading" className="text-center">
                {getFarmerDisplayName(farmer)}
              </Text>
              <Chip
                icon="calendar-outline"
                trailingIcon="chevron-down"
                label={rangeText}
                accessibilityLabel={t('collections.statement.period', { range: rangeText })}
                onPress={() => setIsRangeOpen(true)}
              />
            </View>
            <StatementTotals statement={statement} />
            {props.isProvisional && (
              <Banner
                tone="info"
                icon="cloud-upload-outline"
                message={t('collections.statement.provisional')}
              />
            )}
          </View>
        }
        empty={
          <EmptyState
            isCompact
            illustration="bills"
            title={t('collections.statement.emptyTitle')}
            secondaryAction={{
              label: t('collections.statement.changePeriod'),
              onPress: () => setIsRangeOpen(true),
            }}
          />
        }
      />
      <DateRangeSheet
        isOpen={isRangeOpen}
        onClose={() => setIsRangeOpen(false)}
        value={range}
        onChange={props.onRangeChange}
      />
    </StackScreen>
  );
}

export function StatementScreen({ route }: RootScreenProps<'Statement'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(() => ({ ...getFinancialYearRange(today), endDate: today }));
  const args = { farmerId: route.params.farmerId, range };
  const query = useLocalQuery(getFarmerStatement, args, { keepsPreviousData: true });
  return (
    <ScreenLoader title={t('collections.statement.title')} query={query}>
      {(farmerStatement) => <LoadedStatement {...farmerStatement} onRangeChange={setRange} />}
    </ScreenLoader>
  );
}
