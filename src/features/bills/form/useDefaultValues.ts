import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConsultancyText } from '@/features/consultancies/useConsultancyText';
import { useToday } from '@/hooks/useToday';
import type { RootRoutes } from '@/navigation/routes';
import { useServices } from '@/services/context';

import type { BillFormValues, LineFormValues } from '../billSchema';
import type { BillFormSource } from './formSource';
import { createLineValues, getNewBillValues, getStoredBillValues } from './formValues';

export function useDefaultValues(
  { editedBill, consultancyDetail }: BillFormSource,
  params: RootRoutes['BillForm'],
): BillFormValues {
  const { t } = useTranslation();
  const services = useServices();
  const today = useToday();
  const { formatTitle } = useConsultancyText();

  function createFirstLine(): LineFormValues {
    if (!params.billsFee || consultancyDetail === null)
      return createLineValues(services.createId());
    const description = t('bills.form.fee', {
      title: formatTitle(consultancyDetail),
      // The description prints on the farmer's PDF.
      lng: consultancyDetail.farmer.language ?? undefined,
    });
    const { unbilledAmount } = consultancyDetail;
    return createLineValues(services.createId(), description, unbilledAmount || null);
  }

  const [defaultValues] = useState(() =>
    editedBill
      ? getStoredBillValues(editedBill)
      : getNewBillValues({
          id: services.createId(),
          farmerId: consultancyDetail?.farmer.id ?? params.farmerId ?? null,
          consultancyId: params.consultancyId ?? null,
          firstLine: createFirstLine(),
          today,
        }),
  );
  return defaultValues;
}
