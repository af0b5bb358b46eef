import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, FormScreen } from '@/components';
import { SubmitButton } from '@/forms/SubmitButton';
import type { AuthScreenProps } from '@/navigation/routes';

import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';
import { resetPassword } from './requests';
import { ResendCodeLink } from './ResendCodeLink';
import { CODE_LENGTH } from './schemas';
import { useRedeemCodeForm } from './useRedeemCodeForm';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { control, submitForm } = useRedeemCodeForm(resetPassword, email);
  return (
    <FormScreen
      title={t('auth.reset.title')}
      footer={
        <SubmitButton control={control} label={t('auth.reset.submit')} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="email-check-outline"
        heading={t('auth.reset.heading')}
        message={t('auth.reset.message', { email })}
      />
      <CodeField
        control={control}
        name="code"
        length={CODE_LENGTH}
        label={t('auth.code')}
        link={<ResendCodeLink email={email} />}
      />
      <NewPasswordField control={control} name="password" />
    </FormScreen>
  );
}
