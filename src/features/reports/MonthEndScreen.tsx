import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Chip, ListRow, PagedList, QueryState, StackScreen, Text } from '@/components';
import { getPresetRange } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import { ConsultantFilter } from '@/features/calendar/ConsultantFilter';
import { SyncBanner } from '@/features/sync/SyncBanner';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useSyncEngine } from '@/session/hooks';
import { useLocalQuery, usePagedQuery } from '@/store/useLocalQuery';

import { getMonthEnd, listUnbilledFees, type UnbilledFee } from './monthEndQueries';
import { MonthEndSections } from './MonthEndSections';
import { RangeChip } from './RangeChip';

function UnbilledFeeCard({ item }: { item: UnbilledFee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { consultancyId, farmerId, fee, unbilledAmount } = item;
  const name = getFarmerDisplayName(item);
  return (
    <Card className="py-0">
      <ListRow
        title={name}
        subtitle={t('reports.monthEnd.unbilledOfFee', {
          amount: format.formatShortMoney(unbilledAmount),
          fee: format.formatShortMoney(fee),
        })}
        hasDivider={false}
        action={
          <Chip
            label={t('reports.monthEnd.bill')}
            accessibilityLabel={t('reports.monthEnd.billFeeOf', { name })}
            onPress={() =>
              navigation.navigate('BillForm', { farmerId, consultancyId, billsFee: true })
            }
          />
        }
        onPress={() => navigation.navigate('ConsultancyDetail', { consultancyId })}
      />
    </Card>
  );
}

export function MonthEndScreen({ route }: RootScreenProps<'MonthEnd'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const today = useToday();
  const [range, setRange] = useState(() => getPresetRange('thisMonth', today));
  const [memberId, setMemberId] = useState(route.params.memberId);
  const monthEnd = useLocalQuery(getMonthEnd, { filter: { range, memberId }, today });
  const unbilledFees = usePagedQuery(listUnbilledFees, { memberId });

  return (
    <StackScreen title={t('reports.monthEnd.title')} background="canvas">
      <View className="flex-row flex-wrap gap-x-2 px-gutter">
        <RangeChip range={range} onChange={setRange} />
        <ConsultantFilter memberId={memberId} onChange={setMemberId} />
      </View>
      <QueryState query={monthEnd} skeleton="cards">
        {(data) => (
          <PagedList
            query={unbilledFees}
            isSpaced
            getKey={(item) => item.consultancyId}
            renderItem={(item) => <UnbilledFeeCard item={item} />}
            header={
              <>
                <SyncBanner />
                <MonthEndSections {...data} range={range} />
              </>
            }
            empty={
              <Card className="mx-gutter">
                <Text color="secondary">{t('reports.monthEnd.noUnbilled')}</Text>
              </Card>
            }
            onRefresh={engine.syncNow}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
