import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ChoiceField, ErrorText, Text, TextField, ValueRow } from '@/components';
import { DISCOUNT_TYPES, type MinorUnits } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';

import { TotalRows } from '../TotalRows';
import { previewBill, type BillPreview } from './previewBill';
import type { BillFormState } from './types';

const UNKNOWN_AMOUNT = '—';

function useBillPreview({ control }: BillFormState): BillPreview {
  const [lines, discount] = useWatch({ control, name: ['lines', 'discount'] });
  return previewBill({ lines, discount });
}

/** The footer's figure, which stays visible above the keyboard. */
export function LiveTotal({ form }: { form: BillFormState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals } = useBillPreview(form);
  const amount = totals ? format.formatMoney(totals.total) : UNKNOWN_AMOUNT;
  return (
    <View
      accessible
      aria-label={t('bills.totalAmount', { amount })}
      className="min-w-[40%] max-w-[65%] justify-center"
    >
      <Text variant="secondary">{t('bills.total')}</Text>
      <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
    </View>
  );
}

interface TotalsSectionProps {
  form: BillFormState;
  paidAmount: MinorUnits;
}

/** The discount's fields, and the figures that they and the payments lead to. */
export function TotalsSection({ form, paidAmount }: TotalsSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const discountType = useWatch({ control, name: 'discount.type' });
  const { totals, error } = useBillPreview(form);

  function clearDiscountValue(): void {
    // A percentage must not be read as an amount, or the reverse.
    form.setValue('discount.value', '', { shouldDirty: true });
    form.clearErrors('discount.value');
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="discount.type"
        variant="segmented"
        label={t('bills.discount')}
        options={DISCOUNT_TYPES.map((value) => ({
          value,
          label: t(`common.discountType.${value}`),
        }))}
        onChange={(type) => type !== discountType && clearDiscountValue()}
      />
      {discountType !== 'none' && (
        <TextField
          control={control}
          name="discount.value"
          kind="decimal"
          label={t(`bills.form.discountValue.${discountType}`)}
          prefix={discountType === 'amount' ? format.currencySymbol : undefined}
          suffix={discountType === 'percent' ? '%' : undefined}
        />
      )}
      {error !== null && <ErrorText>{t(`bills.errors.${error}`)}</ErrorText>}
      {totals && (totals.discount > 0 || paidAmount > 0) && (
        <Card variant="muted">
          <TotalRows bill={totals} />
          {paidAmount > 0 && (
            <ValueRow label={t('bills.paid')} value={format.formatMoney(paidAmount)} />
          )}
          {totals.total < paidAmount && <ErrorText>{t('bills.errors.total_below_paid')}</ErrorText>}
        </Card>
      )}
    </>
  );
}
