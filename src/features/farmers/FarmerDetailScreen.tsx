import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, StackScreen, type Action } from '@/components';
import type { Farmer } from '@/domain/records';
import { getOutstandingSummary } from '@/features/bills/queries';
import { useToday } from '@/hooks/useToday';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { getFarmerDetail, type FarmerDetail, type RecordKind } from './detailQueries';
import { FarmerMenu } from './FarmerMenu';
import { FarmerOverview } from './FarmerOverview';
import { RecordList } from './RecordList';
import { useFarmerActions } from './useFarmerActions';

/** Past this scroll offset the profile is out of view, so the header names the farmer. */
const PROFILE_HIDDEN_OFFSET = 64;

function FooterButtons({ farmer }: { farmer: Farmer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { restoreFarmer } = useFarmerActions(farmer);
  if (farmer.archived) {
    return (
      <Button
        className="flex-1"
        icon="archive-arrow-up-outline"
        label={t('farmers.archive.restore')}
        onPress={restoreFarmer}
      />
    );
  }
  return (
    <>
      <Button
        variant="outlined"
        className="flex-1"
        label={t('farmers.detail.newBill')}
        onPress={() => navigation.navigate('BillForm', { farmerId: farmer.id })}
      />
      <Button
        className="flex-1"
        label={t('farmers.detail.newVisit')}
        onPress={() => navigation.navigate('VisitForm', { farmerId: farmer.id })}
      />
    </>
  );
}

interface FarmerRecordsProps {
  detail: FarmerDetail;
  onScroll: (offset: number) => void;
}

function FarmerRecords({ detail, onScroll }: FarmerRecordsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState<RecordKind>('visits');
  const farmerId = detail.farmer.id;
  const outstanding = useLocalQuery(getOutstandingSummary, { today: useToday(), farmerId });

  const actionsByKind: Record<RecordKind, (Action | false)[]> = {
    visits: [],
    bills: [
      Boolean(outstanding.data?.balance) && {
        label: t('farmers.detail.receivePayment'),
        icon: 'cash-plus',
        onPress: () => navigation.navigate('ReceivePayment', { farmerId }),
      },
      detail.counts.bills > 0 && {
        label: t('farmers.detail.statement'),
        icon: 'file-document-outline',
        onPress: () => navigation.navigate('Statement', { farmerId }),
      },
    ],
    seasons: [
      !detail.farmer.archived && {
        label: t('seasons.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('CycleForm', { farmerId }),
      },
    ],
    consultancies: [
      !detail.farmer.archived && {
        label: t('consultancies.add'),
        icon: 'plus',
        onPress: () => navigation.navigate('ConsultancyForm', { farmerId }),
      },
    ],
  };

  return (
    <RecordList
      farmerId={farmerId}
      counts={detail.counts}
      kind={kind}
      onKindChange={setKind}
      onScroll={onScroll}
      actions={actionsByKind[kind].filter((action) => action !== false)}
    >
      <FarmerOverview
        detail={detail}
        outstanding={outstanding.data}
        onShowBills={() => setKind('bills')}
      />
    </RecordList>
  );
}

export function FarmerDetailScreen({ route }: RootScreenProps<'FarmerDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getFarmerDetail, route.params);
  const farmer = query.data?.farmer;
  const [isProfileHidden, setIsProfileHidden] = useState(false);
  return (
    <StackScreen
      title={farmer && isProfileHidden ? farmer.name : t('common.farmer')}
      headerRight={farmer && <FarmerMenu farmer={farmer} />}
      footer={farmer && <FooterButtons farmer={farmer} />}
    >
      <QueryState query={query}>
        {(detail) => (
          <FarmerRecords
            detail={detail}
            onScroll={(offset) => setIsProfileHidden(offset > PROFILE_HIDDEN_OFFSET)}
          />
        )}
      </QueryState>
    </StackScreen>
  );
}
