import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFieldMessage, TextField, useConfirm } from '@/components';
import type { MemberContext } from '@/database/types';
import { formatBillNumber } from '@/domain/billNumbers';
import { useDraftForm } from '@/forms/useDraftForm';

import { saveBillingSettings } from '../commands';
import type { ClinicSettings } from '../queries';
import { billingSchema, formatPrefixError, type BillingInput } from '../schemas';
import { BillNumberFields, CurrencyField } from './billingFields';
import { SettingsFormScreen } from './SettingsFormScreen';

export function BillingForm({ clinic }: ClinicSettings): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { form, handleSave } = useDraftForm({
    schema: billingSchema,
    defaultValues: {
      baseOpId: clinic.lastOpId,
      currency: clinic.currency,
      billPrefix: clinic.billPrefix,
      nextBillNo: String(clinic.nextBillNo),
      initialBillNo: clinic.nextBillNo,
      upiId: clinic.upiId,
    },
  });

  function confirmRaise({ billPrefix, nextBillNo }: BillingInput): Promise<boolean> {
    return confirm({
      title: t('clinic.billing.raiseTitle', { number: formatBillNumber(billPrefix, nextBillNo) }),
      message: t('clinic.billing.raiseMessage', { count: nextBillNo - clinic.nextBillNo }),
      confirmLabel: t('clinic.billing.raise'),
    });
  }

  async function submitBilling(input: BillingInput, saveContext: MemberContext): Promise<boolean> {
    if (input.nextBillNo > clinic.nextBillNo && !(await confirmRaise(input))) return false;
    const result = await saveBillingSettings(saveContext, input);
    if (result.status === 'number_lowered') {
      const message = formatFieldMessage('clinic.errors.numberLowered', { min: result.minBillNo });
      form.setError('nextBillNo', { message }, { shouldFocus: true });
    } else if (result.status === 'invalid_prefix') {
      form.setError(
        'billPrefix',
        { message: formatPrefixError(result.error) },
        { shouldFocus: true },
      );
    }
    return result.status === 'saved';
  }

  return (
    <SettingsFormScreen
      title={t('clinic.billing.title')}
      handleSave={handleSave}
      save={submitBilling}
    >
      <BillNumberFields form={form} clinic={clinic} />
      <CurrencyField form={form} clinic={clinic} />
      <TextField
        control={form.control}
        name="upiId"
        kind="verbatim"
        icon="qrcode"
        label={t('clinic.billing.upiId')}
        placeholder={t('common.optional')}
        hint={t('clinic.billing.upiHint')}
      />
    </SettingsFormScreen>
  );
}
