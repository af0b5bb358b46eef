import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button, Card, Divider, SectionHeader, Text } from '@/components';
import type { PurchaseInputs as Inputs } from '@/domain/purchases';
import type { PrescriptionLine } from '@/domain/records';
import { joinParts } from '@/domain/text';
import { useSheetState } from '@/forms/formSheets';
import { useFormat } from '@/hooks/useFormat';
import { useLocalQuery } from '@/store/useLocalQuery';

import {
  getPurchaseValues,
  listRelevantFields,
  purchaseSchema,
  type PurchaseField,
  type PurchaseValues,
} from './purchases/purchaseFields';
import { PurchaseSheet } from './purchases/PurchaseSheet';
import { PurchaseTotals } from './purchases/PurchaseTotals';
import { getPurchaseSuggestions } from './purchases/queries';

const sheetTargetSchema = z.object({ type: z.literal('purchase') });

interface PurchaseInputsProps {
  value: Inputs;
  onChange: (inputs: Inputs) => void;
  lines: PrescriptionLine[];
  farmerId: string | null;
}

/** The Purchase list section of the visit form. A suggestion counts only once it is confirmed. */
export function PurchaseInputs({
  value,
  onChange,
  lines,
  farmerId,
}: PurchaseInputsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { target, openSheet, closeSheet } = useSheetState(sheetTargetSchema);
  const { data: suggestedInputs } = useLocalQuery(getPurchaseSuggestions, { farmerId });
  if (lines.length === 0) return null;

  const values = getPurchaseValues(value);
  const suggestions = suggestedInputs ? getPurchaseValues(suggestedInputs) : null;
  const fields = listRelevantFields(lines, values);
  const filledFields = fields.filter((field) => values[field] !== '');
  const suggestedFields = fields.filter((field) => values[field] === '' && suggestions?.[field]);
  const confirmedInputs = purchaseSchema.safeParse({
    ...values,
    ...Object.fromEntries(suggestedFields.map((field) => [field, suggestions?.[field]])),
  }).data;

  function formatField(field: PurchaseField, source: PurchaseValues): string {
    if (field === 'area') return format.formatArea(source.area);
    if (field === 'treeCount') return format.formatTreeCount(Number(source.treeCount));
    return t(`documents.visit.water.${field}`, { litres: format.formatNumber(source[field]) });
  }

  function getSummary(): string {
    if (fields.length === 0) return t('schedules.purchase.noBasis');
    if (filledFields.length === 0) return t('schedules.purchase.noInputs');
    return joinParts(filledFields.map((field) => formatField(field, values)));
  }

  const editAction = {
    label: t(filledFields.length > 0 ? 'schedules.purchase.edit' : 'schedules.purchase.enter'),
    onPress: () => openSheet({ type: 'purchase' }),
  };
  return (
    <View className="gap-1.5">
      <SectionHeader
        title={t('schedules.purchase.title')}
        action={fields.length > 0 ? editAction : undefined}
      />
      {suggestions && suggestedFields.length > 0 && confirmedInputs && (
        <View className="mb-1 flex-row items-center gap-3 rounded-card bg-primary-tint px-4 py-2.5">
          <View className="flex-1">
            <Text variant="caption" color="primary">
              {t('schedules.purchase.suggestion')}
            </Text>
            {suggestedFields.map((field) => (
              <Text key={field} weight="medium">
                {formatField(field, suggestions)}
              </Text>
            ))}
          </View>
          <Button
            variant="outlined"
            size="medium"
            label={t('schedules.purchase.confirm')}
            onPress={() => onChange(confirmedInputs)}
          />
        </View>
      )}
      <Card>
        <Text variant={filledFields.length > 0 ? 'label' : 'secondary'}>{getSummary()}</Text>
        <Divider />
        <PurchaseTotals lines={lines} inputs={value} />
      </Card>
      {target && (
        <PurchaseSheet
          fields={fields}
          defaultValues={values}
          suggestions={suggestions}
          lines={lines}
          onSave={(inputs) => {
            onChange(inputs);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
