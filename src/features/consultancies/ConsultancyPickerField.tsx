import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerField } from '@/components';
import { joinParts } from '@/domain/text';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listConsultancies } from './queries';
import { useConsultancyText } from './useConsultancyText';

interface ConsultancyPickerFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  farmerId: string | null;
  isLabelHidden?: boolean;
}

/** Holds a consultancy id or null. Renders nothing while the farmer has none to choose. */
export function ConsultancyPickerField<Values extends FieldValues, Output>({
  farmerId,
  ...fieldProps
}: ConsultancyPickerFieldProps<Values, Output>): ReactElement | null {
  const { t } = useTranslation();
  const { formatTitle, formatAllowance } = useConsultancyText();
  const selectedId: unknown = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const { data: summaries = [] } = useLocalQuery(listConsultancies, { farmerId: farmerId ?? '' });

  const options = summaries
    .filter(
      ({ consultancy }) => consultancy.status !== 'cancelled' || consultancy.id === selectedId,
    )
    .map((summary) => ({
      value: summary.consultancy.id,
      label: formatTitle(summary),
      description: joinParts([
        t(`common.consultancyStatus.${summary.consultancy.status}`),
        formatAllowance(summary.allowance),
      ]),
    }));
  if (options.length === 0) return null;

  return (
    <PickerField
      {...fieldProps}
      isClearable
      label={t('consultancies.title')}
      placeholder={t('consultancies.none')}
      icon="handshake-outline"
      options={options}
    />
  );
}
