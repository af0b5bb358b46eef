import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components';
import { setRequestError } from '@/forms/requestErrors';
import { SubmitButton } from '@/forms/SubmitButton';
import type { AuthScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/context';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { requestResetCode } from './requests';
import { forgotPasswordSchema } from './schemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const { network } = useServices();
  const form = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const { control } = form;

  const sendCode = form.handleSubmit(async (values) => {
    try {
      await requestResetCode(network, values);
      navigation.navigate('ResetPassword', values);
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <FormScreen
      title={t('auth.forgotPassword')}
      footer={<SubmitButton control={control} label={t('auth.forgot.send')} onPress={sendCode} />}
    >
      <FormIntro
        icon="lock-reset"
        heading={t('auth.forgot.heading')}
        message={t('auth.forgot.message')}
      />
      <EmailField control={control} name="email" />
    </FormScreen>
  );
}
