import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  formatFieldMessage,
  FormScreen,
  SectionHeader,
  StackScreen,
  Tag,
  Text,
  useToast,
  useGoBackAction,
} from '@/components';
import type { MemberContext } from '@/database/types';
import { getOutstandingBalance } from '@/domain/bills';
import { allocatePayment } from '@/domain/dues';
import { getFarmerDisplayName } from '@/domain/farmers';
import { AmountHeadline } from '@/features/bills/AmountHeadline';
import { PaymentFields } from '@/features/bills/PaymentFields';
import { paymentSchema, type PaymentInput } from '@/features/bills/paymentSchema';
import { usePaymentForm } from '@/features/bills/usePaymentForm';
import { FormLoader, RemovedRecordBanner } from '@/forms/FormLoader';
import { useFormat } from '@/hooks/useFormat';
import type { RootScreenProps } from '@/navigation/routes';
import { useLocalQuery } from '@/store/useLocalQuery';

import { AllocationCard } from './AllocationCard';
import { receivePayment } from './commands';
import { getFarmerAccount, type FarmerAccount } from './queries';

type ScreenProps = RootScreenProps<'ReceivePayment'>;

interface ReceivePaymentFormProps extends FarmerAccount {
  /** True when the farmer had no balance as the screen opened. */
  isSettled: boolean;
  isRemoved: boolean;
}

function ReceivePaymentForm(props: ReceivePaymentFormProps): ReactElement {
  const { farmer, openBills } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps['navigation']>();
  const goBackAction = useGoBackAction();
  const format = useFormat();
  const showToast = useToast();
  const balance = getOutstandingBalance(openBills);
  const { form, handleSave } = usePaymentForm(balance);

  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = paymentSchema.shape.amount.safeParse(amountText).data ?? 0;
  const preview = allocatePayment(openBills, amount);
  const name = getFarmerDisplayName(farmer);

  async function submitPayment(input: PaymentInput, saveContext: MemberContext): Promise<void> {
    const result = await receivePayment(saveContext, { ...input, farmerId: farmer.id, preview });
    if (result === 'saved') {
      showToast(t('bills.payment.saved', { amount: format.formatMoney(input.amount) }));
      navigation.replace('Receipt', { receiptId: input.id });
    } else {
      const parameters = { balance: format.formatMoney(balance) };
      const message = formatFieldMessage(`bills.errors.${result}`, parameters);
      form.setError('amount', { message }, { shouldFocus: true });
    }
  }

  // usePaymentForm has run by now, so leaving also deletes a draft that can no longer be saved.
  if (props.isSettled && balance === 0) {
    return (
      <StackScreen title={t('collections.receive.title')}>
        <EmptyState
          illustration="done"
          title={t('collections.receive.nothingDue')}
          message={t('collections.receive.nothingDueMessage', { name })}
          action={goBackAction}
        />
      </StackScreen>
    );
  }

  return (
    <FormScreen
      title={t('collections.receive.title')}
      footer={
        <Button
          className="flex-1"
          label={t('bills.payment.save')}
          onPress={handleSave(submitPayment)}
        />
      }
    >
      {props.isRemoved && <RemovedRecordBanner />}
      <AmountHeadline caption={t('bills.detail.balanceFrom', { name })} amount={balance}>
        <Tag label={t('collections.billCount', { count: openBills.length })} />
      </AmountHeadline>
      <PaymentFields form={form} balance={balance} />
      <View className="gap-1">
        <SectionHeader title={t('collections.receive.split')} />
        {preview?.length ? (
          <AllocationCard
            allocations={preview}
            balanceLabel={t('collections.receive.balanceAfter')}
            balance={balance - amount}
          />
        ) : (
          <Text color="secondary">
            {t('collections.receive.splitHint', { balance: format.formatMoney(balance) })}
          </Text>
        )}
      </View>
    </FormScreen>
  );
}

export function ReceivePaymentScreen({ route }: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useLocalQuery(getFarmerAccount, route.params);
  return (
    <FormLoader title={t('collections.receive.title')} query={query}>
      {(firstAccount, isRemoved) => (
        <ReceivePaymentForm
          {...(query.data ?? firstAccount)}
          isSettled={firstAccount.openBills.length === 0}
          isRemoved={isRemoved}
        />
      )}
    </FormLoader>
  );
}
