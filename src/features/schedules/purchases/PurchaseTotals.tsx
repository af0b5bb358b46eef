import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ValueRow } from '@/components';
import { createPurchaseList, type PurchaseInputs } from '@/domain/purchases';
import type { PrescriptionLine } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { useScheduleText } from '../useScheduleText';
import { useVariantPaths } from '../useVariantPaths';

interface PurchaseTotalsProps {
  lines: PrescriptionLine[];
  inputs: PurchaseInputs;
}

export function PurchaseTotals({ lines, inputs }: PurchaseTotalsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatVariantName } = useScheduleText();
  const paths = useVariantPaths(lines);
  return (
    <View>
      {createPurchaseList(lines, inputs).map(({ variantId, total }) => (
        <ValueRow
          key={variantId}
          label={formatVariantName(paths.data?.[variantId])}
          value={total ? format.formatQuantity(total) : t('schedules.purchase.noTotal')}
          valueColor={total ? 'foreground' : 'secondary'}
        />
      ))}
    </View>
  );
}
