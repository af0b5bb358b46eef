import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, FormScreen, useToast } from '@/components';
import type { MemberContext } from '@/database/types';
import { getBillEditError } from '@/domain/bills';
import type { Bill } from '@/domain/records';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { useDraftForm } from '@/forms/useDraftForm';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { billSchema, type BillInput } from './billSchema';
import { saveBill, type SaveBillError } from './commands';
import { BillFields } from './form/BillFields';
import { getBillFormSource, type BillFormSource } from './form/formSource';
import { LiveTotal } from './form/TotalsSection';
import { useDefaultValues } from './form/useDefaultValues';

type ScreenProps = RootScreenProps<'BillForm'>;

/** Any other error is a toast: the form already shows it as a banner or beside the totals. */
const FIELDS_BY_ERROR: Partial<Record<SaveBillError, 'dueDate' | 'farmerId'>> = {
  invalid_date_range: 'dueDate',
  bill_farmer_locked: 'farmerId',
};

function EditLimitsBanner({ bill }: { bill: Bill }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const error = getBillEditError(bill);
  if (error !== null) return <Banner tone="danger" message={t(`bills.errors.${error}`)} />;
  if (bill.paidAmount === 0) return null;
  const amount = format.formatMoney(bill.paidAmount);
  return <Banner tone="info" message={t('bills.form.partlyPaid', { amount })} />;
}

interface BillFormProps {
  title: string;
  params: ScreenProps['route']['params'];
  /** The current records. A payment or a cancellation can arrive while the form is open. */
  source: BillFormSource;
  isRemoved: boolean;
}

function BillForm({ title, params, source, isRemoved }: BillFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const showToast = useToast();
  const defaultValues = useDefaultValues(source, params);
  const { form, handleSave } = useDraftForm({ schema: billSchema, defaultValues });
  const { editedBill } = source;

  function showError(error: SaveBillError): void {
    const field = FIELDS_BY_ERROR[error];
    if (field) form.setError(field, { message: `bills.errors.${error}` }, { shouldFocus: true });
    else showToast(t(`bills.errors.${error}`), 'danger');
    if (error === 'farmer_mismatch') form.setValue('consultancyId', null, { shouldDirty: true });
  }

  async function submitBill(input: BillInput, saveContext: MemberContext): Promise<void> {
    const result = await saveBill(saveContext, input);
    if (result !== 'saved') return showError(result);
    showToast(t('bills.form.saved'));
    if (editedBill) navigation.goBack();
    else navigation.replace('BillDetail', { billId: input.id });
  }

  return (
    <FormScreen
      title={title}
      footer={
        <>
          <LiveTotal form={form} />
          <Button
            className="flex-1"
            label={t('bills.form.save')}
            onPress={handleSave(submitBill)}
          />
        </>
      }
    >
      {isRemoved && <RemovedRecordBanner />}
      {editedBill && <EditLimitsBanner bill={editedBill} />}
      <BillFields
        form={form}
        paidAmount={editedBill?.paidAmount ?? 0}
        lockedFarmerId={editedBill?.paidAmount ? editedBill.farmerId : null}
      />
    </FormScreen>
  );
}

export function BillFormScreen({ route: { params } }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getBillFormSource, params);
  const title = t(params.billId ? 'bills.edit' : 'bills.new');
  return (
    <FormLoader title={title} query={query}>
      {(firstSource, isRemoved) => (
        <BillForm
          title={title}
          params={params}
          source={query.data ?? firstSource}
          isRemoved={isRemoved}
        />
      )}
    </FormLoader>
  );
}
