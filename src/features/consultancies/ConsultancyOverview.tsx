import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Banner,
  Card,
  Divider,
  ListRow,
  ProgressRing,
  SyncTag,
  Text,
  ValueRow,
} from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { joinParts } from '@/domain/text';
import { NotesCard } from '@/features/farmers/NotesCard';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { ConsultancyStatusTag } from './ConsultancyStatusTag';
import type { ConsultancyDetail } from './queries';
import { useConsultancyText } from './useConsultancyText';

interface DetailProps {
  detail: ConsultancyDetail;
}

function AllowanceCard({ detail }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatAllowance } = useConsultancyText();
  const { usedCount, plannedCount, includedCount } = detail.allowance;
  const note = joinParts([
    plannedCount > 0 && t('consultancies.detail.planned', { plannedCount }),
    includedCount === null && t('consultancies.noLimit'),
  ]);
  return (
    <Card variant="gradient" className="flex-row items-center gap-4">
      <ProgressRing
        color="inverse"
        value={usedCount}
        max={includedCount ?? 0}
        accessibilityLabel={t('consultancies.detail.visitsUsed')}
      >
        <Text variant="display" color="inverse" allowFontScaling={false}>
          {usedCount}
        </Text>
      </ProgressRing>
      <View className="flex-1">
        {detail.cycleLabel ? (
          <Text variant="strong" color="inverse" numberOfLines={2}>
            {detail.cycleLabel}
          </Text>
        ) : null}
        <Text variant="heading" color="inverse">
          {formatAllowance(detail.allowance)}
        </Text>
        {note ? (
          <Text variant="secondary" color="inverse">
            {note}
          </Text>
        ) : null}
        <Text variant="secondary" color="inverse">
          {format.formatDateRange(detail.consultancy)}
        </Text>
      </View>
    </Card>
  );
}

function FeeCard({ detail }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { consultancy, billedAmount, discountAmount, paidAmount, unbilledAmount } = detail;
  return (
    <Card>
      <ValueRow isTotal label={t('consultancies.fee')} value={formatMoney(consultancy.fee)} />
      <Divider />
      {discountAmount > 0 && (
        <ValueRow label={t('bills.discount')} value={formatMoney(discountAmount)} />
      )}
      <ValueRow label={t('consultancies.detail.billed')} value={formatMoney(billedAmount)} />
      <ValueRow
        label={t('consultancies.detail.paid')}
        value={formatMoney(paidAmount)}
        valueColor="primary"
      />
      {unbilledAmount > 0 && consultancy.status !== 'cancelled' && (
        <ValueRow
          label={t('consultancies.detail.unbilled')}
          value={formatMoney(unbilledAmount)}
          valueColor="warning"
        />
      )}
    </Card>
  );
}

/** The part of Consultancy Detail above the linked records. */
export function ConsultancyOverview({ detail }: DetailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const { consultancy, farmer, allowance } = detail;
  const isActive = consultancy.status === 'active';
  const name = getFarmerDisplayName(farmer);

  return (
    <>
      <View className="-my-2">
        <ListRow
          leading={<Avatar name={farmer.name} />}
          title={name}
          subtitle={joinParts([farmer.village, farmer.crop])}
          accessibilityLabel={`${name}, ${t(`common.consultancyStatus.${consultancy.status}`)}`}
          trailing={
            <>
              <ConsultancyStatusTag status={consultancy.status} />
              <SyncTag status={consultancy.syncStatus} />
            </>
          }
          hasDivider={false}
          onPress={() =>
            navigation.navigate('FarmerDetail', { farmerId: farmer.id }, { pop: true })
          }
        />
      </View>
      <AllowanceCard detail={detail} />
      {isActive && allowance.isReached && (
        <Banner tone="warning" message={t('consultancies.detail.allowanceReached')} />
      )}
      {isActive && consultancy.endDate < today && (
        <Banner
          tone="info"
          message={t('consultancies.detail.ended', {
            date: format.formatDate(consultancy.endDate),
          })}
        />
      )}
      <FeeCard detail={detail} />
      <NotesCard notes={consultancy.notes} />
    </>
  );
}
