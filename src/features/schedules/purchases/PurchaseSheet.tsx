import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, TextField } from '@/components';
import type { PurchaseInputs } from '@/domain/purchases';
import type { PrescriptionLine } from '@/domain/records';
import { useSheetForm } from '@/forms/formSheets';
import { useFormat } from '@/hooks/useFormat';

import { purchaseSchema, type PurchaseField, type PurchaseValues } from './purchaseFields';
import { PurchaseTotals } from './PurchaseTotals';

interface PurchaseSheetProps {
  fields: PurchaseField[];
  defaultValues: PurchaseValues;
  suggestions: PurchaseValues | null;
  lines: PrescriptionLine[];
  onSave: (inputs: PurchaseInputs) => void;
  onClose: () => void;
}

/** Typed text reaches the visit only through this sheet's button, and only when all of it is valid. */
export function PurchaseSheet(props: PurchaseSheetProps): ReactElement {
  const { fields, defaultValues, suggestions, lines, onSave, onClose } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { control, formState, handleSubmit, setValue } = useSheetForm({
    mode: 'onTouched',
    schema: purchaseSchema,
    defaultValues,
  });
  const values = useWatch({ control });
  const validInputs = purchaseSchema.safeParse(values).data;

  function renderSuggestion(field: PurchaseField): ReactElement | null {
    const suggestion = suggestions?.[field];
    if (!suggestion || values[field]) return null;
    return (
      <Button
        variant="link"
        label={t('schedules.purchase.useValue', { value: format.formatNumber(suggestion) })}
        onPress={() => setValue(field, suggestion, { shouldDirty: true, shouldValidate: true })}
      />
    );
  }

  return (
    <BottomSheet
      isOpen
      title={t('schedules.purchase.title')}
      subtitle={t('schedules.purchase.sheetSubtitle')}
      isDirty={formState.isDirty}
      footer={
        <Button
          className="flex-1"
          label={t('schedules.purchase.submit')}
          onPress={handleSubmit((inputs) => onSave(inputs))}
        />
      }
      onClose={onClose}
    >
      {fields.map((field) => (
        <TextField
          key={field}
          control={control}
          name={field}
          kind={field === 'treeCount' ? 'integer' : 'decimal'}
          label={t(`schedules.purchase.fields.${field}`)}
          suffix={renderSuggestion(field)}
        />
      ))}
      {validInputs && (
        <Card>
          <PurchaseTotals lines={lines} inputs={validInputs} />
        </Card>
      )}
    </BottomSheet>
  );
}
