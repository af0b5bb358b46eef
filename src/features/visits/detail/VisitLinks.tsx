import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, type Action } from '@/components';
import { joinParts } from '@/domain/text';
import { useConsultancyText } from '@/features/consultancies/useConsultancyText';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/routes';

import type { VisitDetail } from '../detailQueries';

interface VisitLinksProps {
  detail: VisitDetail;
  planNext: Action;
}

/** The visit's consultancy and the visit that follows it. */
export function VisitLinks({ detail, planNext }: VisitLinksProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation<RootScreenProps<'VisitDetail'>['navigation']>();
  const { formatTitle, formatAllowance } = useConsultancyText();
  const { visit, consultancy, nextVisit } = detail;
  return (
    <View>
      {consultancy && (
        <ListRow
          hasChevron
          icon="handshake-outline"
          tone="primary"
          title={t('consultancies.title')}
          subtitle={joinParts([formatTitle(consultancy), formatAllowance(consultancy.allowance)])}
          onPress={() =>
            navigation.navigate('ConsultancyDetail', { consultancyId: consultancy.consultancy.id })
          }
        />
      )}
      {nextVisit && (
        <ListRow
          hasChevron
          icon="calendar-clock"
          tone="info"
          title={t('visits.detail.nextVisit')}
          subtitle={format.formatDateTime(nextVisit.scheduledAt)}
          onPress={() => navigation.push('VisitDetail', { visitId: nextVisit.id })}
        />
      )}
      {!nextVisit && visit.status !== 'planned' && (
        <ListRow
          hasChevron
          icon={planNext.icon}
          tone="info"
          title={planNext.label}
          onPress={planNext.onPress}
        />
      )}
    </View>
  );
}
