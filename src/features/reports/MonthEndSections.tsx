import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, Icon, Text, ValueRow } from '@/components';
import type { DateRange } from '@/domain/dates';
import type { AgeBucketTotal } from '@/domain/dues';
import { sumAmounts } from '@/domain/money';
import type { MinorUnits } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { BarRow } from './BarRow';
import type { MemberCollection, MonthEnd } from './monthEndQueries';

interface TotalHeaderProps {
  title: string;
  caption: string;
  total: MinorUnits;
}

function TotalHeader({ title, caption, total }: TotalHeaderProps): ReactElement {
  const format = useFormat();
  return (
    <View className="pt-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="section" color="primary">
          {format.formatMoney(total)}
        </Text>
      </View>
      <Text variant="secondary">{caption}</Text>
    </View>
  );
}

interface CollectionCardProps {
  collection: MemberCollection;
  range: DateRange;
}

function CollectionCard({ collection, range }: CollectionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { memberId, memberName, total, methods } = collection;
  const name = memberName ?? t('common.memberRole.consultant');
  const rows = methods.map(({ method, amount }) => ({
    label: format.formatPaymentMethod(method),
    value: format.formatMoney(amount),
  }));
  const totalText = format.formatMoney(total);

  return (
    <Card
      accessibilityLabel={[name, totalText, ...rows.map((row) => `${row.label} ${row.value}`)].join(
        ', ',
      )}
      onPress={() =>
        navigation.navigate('ReportRecords', { figure: 'collected', filter: { range, memberId } })
      }
    >
      <View className="mb-2 flex-row items-center gap-3 border-b border-outline pb-2.5">
        <Avatar name={name} />
        <View className="flex-1">
          <Text variant="secondary" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="section">{totalText}</Text>
        </View>
        <Icon name="chevron-right" color="secondary" />
      </View>
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

function DuesCard({ totals }: { totals: AgeBucketTotal[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const maxBalance = Math.max(...totals.map((total) => total.balance));
  const hasOverdueBills = totals.some((total) => total.bucket !== 'notDue' && total.billCount > 0);
  if (totals.every((total) => total.billCount === 0)) {
    return (
      <Card>
        <Text color="secondary">{t('reports.monthEnd.noDues')}</Text>
      </Card>
    );
  }

  return (
    <Card className="gap-2.5">
      {totals.map(({ bucket, billCount, balance }) => (
        <BarRow
          key={bucket}
          label={`${t(`reports.monthEnd.ages.${bucket}`)} (${format.formatNumber(billCount)})`}
          valueText={format.formatMoney(balance)}
          value={balance}
          max={maxBalance}
          color={bucket === 'notDue' ? 'primary-light' : 'danger'}
        />
      ))}
      {hasOverdueBills && (
        <Button
          variant="outlined"
          size="medium"
          icon="whatsapp"
          label={t('reports.monthEnd.remind')}
          className="mt-1"
          onPress={() => navigation.navigate('CollectDues')}
        />
      )}
    </Card>
  );
}

/** Everything above the list of unbilled fees. */
export function MonthEndSections({
  collections,
  duesByAge,
  unbilledTotal,
  range,
}: MonthEnd & { range: DateRange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="gap-2.5 pb-2.5">
      <TotalHeader
        title={t('reports.figures.collected')}
        caption={format.formatDateRange(range)}
        total={sumAmounts(collections.map((collection) => collection.total))}
      />
      {collections.length === 0 && (
        <Card>
          <Text color="secondary">{t('reports.noCollections')}</Text>
        </Card>
      )}
      {collections.map((collection) => (
        <CollectionCard key={collection.memberId} collection={collection} range={range} />
      ))}
      <TotalHeader
        title={t('reports.monthEnd.dues')}
        caption={t('reports.monthEnd.duesHint')}
        total={sumAmounts(duesByAge.map((total) => total.balance))}
      />
      <DuesCard totals={duesByAge} />
      <TotalHeader
        title={t('reports.monthEnd.unbilled')}
        caption={t('reports.monthEnd.unbilledHint')}
        total={unbilledTotal}
      />
    </View>
  );
}
