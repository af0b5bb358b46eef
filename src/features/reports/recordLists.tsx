import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar, ListRow, PagedList, Text } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import type { Farmer, MinorUnits, VisitType } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { BillCard } from '@/features/bills/BillCard';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { usePagedQuery } from '@/store/useLocalQuery';

import type { BillFigure, ReportFilter } from './conditions';
import {
  listActiveConsultancies,
  listCollectedPayments,
  listDoneVisits,
  listFigureBills,
} from './recordQueries';

export interface RecordListProps {
  filter: ReportFilter;
  header: ReactElement;
  empty: ReactElement;
}

interface RecordRowProps {
  farmer: Pick<Farmer, 'name' | 'plotName'>;
  subtitle: string;
  amount?: MinorUnits;
  onPress: () => void;
}

function RecordRow({ farmer, subtitle, amount, onPress }: RecordRowProps): ReactElement {
  const format = useFormat();
  const title = getFarmerDisplayName(farmer);
  const amountText = amount === undefined ? null : format.formatMoney(amount);
  return (
    <ListRow
      leading={amountText === null && <Avatar name={farmer.name} />}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={joinParts([title, amountText, subtitle])}
      trailing={amountText ? <Text variant="strong">{amountText}</Text> : null}
      hasChevron={amountText === null}
      onPress={onPress}
    />
  );
}

export function VisitList({
  visitType,
  filter,
  ...listProps
}: RecordListProps & { visitType: VisitType }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const query = usePagedQuery(listDoneVisits, { filter, visitType });
  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={({ visit }) => visit.id}
      renderItem={({ visit, farmer, memberName }) => (
        <RecordRow
          farmer={farmer}
          subtitle={joinParts([
            format.formatRelativeDate(getLocalDate(visit.scheduledAt), today),
            farmer.village,
            memberName,
          ])}
          onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
        />
      )}
    />
  );
}

export function ConsultancyList({ filter, ...listProps }: RecordListProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const query = usePagedQuery(listActiveConsultancies, { filter });
  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={({ consultancy }) => consultancy.id}
      renderItem={({ consultancy, farmer }) => (
        <RecordRow
          farmer={farmer}
          subtitle={format.formatDateRange(consultancy)}
          amount={consultancy.fee}
          onPress={() =>
            navigation.navigate('ConsultancyDetail', { consultancyId: consultancy.id })
          }
        />
      )}
    />
  );
}

export function PaymentList({ filter, ...listProps }: RecordListProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const query = usePagedQuery(listCollectedPayments, { filter });
  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={({ payment }) => payment.id}
      renderItem={({ payment, billNumber, farmer, memberName }) => (
        <RecordRow
          farmer={farmer}
          subtitle={joinParts([
            format.formatRelativeDate(payment.paidOn, today),
            format.formatPaymentMethod(payment.method),
            billNumber,
            memberName,
          ])}
          amount={payment.amount}
          onPress={() => navigation.navigate('BillDetail', { billId: payment.billId })}
        />
      )}
    />
  );
}

export function BillList({
  figure,
  filter,
  ...listProps
}: RecordListProps & { figure: BillFigure }): ReactElement {
  const today = useToday();
  const query = usePagedQuery(listFigureBills, { figure, filter, today });
  return (
    <PagedList
      {...listProps}
      query={query}
      isSpaced
      getKey={({ bill }) => bill.id}
      renderItem={(item) => <BillCard {...item} />}
    />
  );
}
