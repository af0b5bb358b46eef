import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ChoiceField, DateField, TextField } from '@/components';
import { formatAmountInput } from '@/domain/money';
import { PAYMENT_METHODS, type MinorUnits } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { PaymentForm } from './paymentSchema';

interface PaymentFieldsProps {
  form: PaymentForm;
  /** The amount that "Full balance" enters. */
  balance: MinorUnits;
}

export function PaymentFields({ form, balance }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { control } = form;

  function enterFullBalance(): void {
    form.setValue('amount', formatAmountInput(balance), { shouldDirty: true });
    form.clearErrors('amount');
  }

  return (
    <>
      <TextField
        isLarge
        control={control}
        name="amount"
        kind="decimal"
        label={t('bills.payment.amount')}
        prefix={format.currencySymbol}
        suffix={
          <Button
            variant="link"
            label={t('bills.payment.fullBalance')}
            onPress={enterFullBalance}
          />
        }
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('bills.payment.method')}
        options={PAYMENT_METHODS.map((value) => ({
          value,
          label: t(`common.paymentMethod.${value}`),
        }))}
      />
      <View className="flex-row gap-2.5">
        <DateField
          control={control}
          name="paidOn"
          className="flex-1"
          label={t('common.date')}
          maximumDate={today}
        />
        <TextField
          control={control}
          name="reference"
          kind="verbatim"
          className="flex-1"
          label={t('bills.payment.reference')}
          placeholder={t('common.optional')}
        />
      </View>
    </>
  );
}
