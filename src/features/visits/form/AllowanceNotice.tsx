import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { getAllowance } from '@/features/consultancies/queries';
import { useLocalQuery } from '@/store/useLocalQuery';

import type { VisitControl } from './types';

export function AllowanceNotice({ control }: { control: VisitControl }): ReactElement | null {
  const { t } = useTranslation();
  const [visitId, consultancyId, visitType, status] = useWatch({
    control,
    name: ['id', 'consultancyId', 'visitType', 'status'],
  });
  const { data: allowance } = useLocalQuery(getAllowance, {
    consultancyId: consultancyId ?? '',
    excludedVisitId: visitId,
  });
  if (!allowance || status === 'cancelled') return null;
  if (visitType === 'call') {
    return <Banner tone="info" icon="phone-outline" message={t('visits.form.callIsFree')} />;
  }
  if (!allowance.isReached) return null;
  return (
    <Banner
      tone="warning"
      title={t('visits.form.allowanceTitle')}
      message={t('visits.form.allowanceMessage', { ...allowance })}
    />
  );
}
