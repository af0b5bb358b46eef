import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField, FormScreen } from '@/components';
import { SubmitButton } from '@/forms/SubmitButton';

import { EmailField } from './EmailField';
import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';
import { acceptInvitation } from './requests';
import { CODE_LENGTH } from './schemas';
import { useRedeemCodeForm } from './useRedeemCodeForm';

export function AcceptInvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm } = useRedeemCodeForm(acceptInvitation);
  return (
    <FormScreen
      title={t('auth.invitation.title')}
      footer={
        <SubmitButton control={control} label={t('auth.invitation.submit')} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="email-open-outline"
        heading={t('auth.invitation.heading')}
        message={t('auth.invitation.message')}
      />
      <EmailField control={control} name="email" />
      <CodeField
        control={control}
        name="code"
        length={CODE_LENGTH}
        label={t('auth.code')}
        hint={t('auth.invitation.codeHint')}
      />
      <NewPasswordField control={control} name="password" />
    </FormScreen>
  );
}
