import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { parsePhone } from '@/domain/phones';
import { joinParts } from '@/domain/text';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listFarmersWithPhone } from './detailQueries';
import type { FarmerFormValues, FarmerInput } from './farmerSchema';

interface SharedPhoneWarningProps {
  control: Control<FarmerFormValues, unknown, FarmerInput>;
  /** Null for a new farmer. */
  plotGroupId: string | null;
}

export function SharedPhoneWarning({
  control,
  plotGroupId,
}: SharedPhoneWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const [id, phoneText] = useWatch({ control, name: ['id', 'phone'] });
  const { data = [] } = useLocalQuery(listFarmersWithPhone, {
    phone: parsePhone(phoneText),
    plotGroupId: plotGroupId ?? id,
  });
  const [farmer] = data;
  if (!farmer) return null;
  const name = joinParts([getFarmerDisplayName(farmer), farmer.village]);
  return <Banner tone="warning" message={t('farmers.form.sharedPhone', { name })} />;
}
