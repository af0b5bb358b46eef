import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, PickerField, Text, TextField } from '@/components';
import { formatBillNumber } from '@/domain/billNumbers';
import { MAX_BILL_NUMBER_LENGTH } from '@/domain/limits';
import { formatMoney } from '@/domain/money';
import type { Clinic } from '@/domain/records';

import { EXAMPLE_AMOUNT } from '../previews';
import { billNoSchema, CURRENCIES, type BillingInput, type BillingValues } from '../schemas';

interface BillingFieldProps {
  form: UseFormReturn<BillingValues, unknown, BillingInput>;
  /** The stored clinic. */
  clinic: Clinic;
}

export function BillNumberFields({ form: { control }, clinic }: BillingFieldProps): ReactElement {
  const { t } = useTranslation();
  const [prefixText, billNoText] = useWatch({ control, name: ['billPrefix', 'nextBillNo'] });
  const billNo = Math.max(billNoSchema.safeParse(billNoText).data ?? 0, clinic.nextBillNo);
  const number = formatBillNumber(prefixText.trim(), billNo);
  const isTooLong = number.length > MAX_BILL_NUMBER_LENGTH;
  return (
    <>
      <View
        accessible
        className={`items-center rounded-card p-4 ${isTooLong ? 'bg-danger-tint' : 'bg-primary-tint'}`}
      >
        <Text variant="secondary">{t('clinic.billing.nextBill')}</Text>
        <Text variant="title" color={isTooLong ? 'danger' : 'primary'} className="text-center">
          {number}
        </Text>
        <Text variant="secondary" color={isTooLong ? 'danger' : 'secondary'}>
          {t('clinic.billing.length', { length: number.length, max: MAX_BILL_NUMBER_LENGTH })}
        </Text>
      </View>
      <TextField
        control={control}
        name="billPrefix"
        kind="uppercase"
        label={t('clinic.billing.prefix')}
        hint={t('clinic.billing.prefixHint')}
      />
      <TextField
        control={control}
        name="nextBillNo"
        kind="integer"
        label={t('clinic.billing.nextBillNo')}
        hint={t('clinic.billing.nextBillNoHint')}
      />
    </>
  );
}

export function CurrencyField({ form: { control }, clinic }: BillingFieldProps): ReactElement {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  const isChanged = currency !== clinic.currency;
  return (
    <>
      <PickerField
        control={control}
        name="currency"
        icon="cash"
        label={t('clinic.billing.currency')}
        hint={isChanged ? undefined : t('clinic.billing.currencyHint')}
        options={CURRENCIES.map((code) => ({
          value: code,
          label: `${t(`clinic.currencies.${code}`)} (${code})`,
        }))}
      />
      {isChanged && (
        <Banner
          tone="warning"
          message={t('clinic.billing.notConverted', {
            before: formatMoney(EXAMPLE_AMOUNT, clinic.currency),
            after: formatMoney(EXAMPLE_AMOUNT, currency),
          })}
        />
      )}
    </>
  );
}
