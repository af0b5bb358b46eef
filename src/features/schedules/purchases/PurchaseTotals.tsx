import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components';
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
  const { formatNameAndPack } = useScheduleText();
  const paths = useVariantPaths(lines);
  return (
    <View className="gap-1.5">
      {createPurchaseList(lines, inputs).map(({ variantId, total }) => {
        const { name, pack } = formatNameAndPack(paths.data?.[variantId]);
        return (
          <View key={variantId} accessible className="flex-row gap-3">
            <View className="flex-1">
              <Text>{name}</Text>
              {pack ? <Text variant="secondary">{pack}</Text> : null}
            </View>
            <Text variant={total ? 'strong' : 'secondary'} className="max-w-[45%] text-right">
              {total ? format.formatQuantity(total) : t('schedules.purchase.noTotal')}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
