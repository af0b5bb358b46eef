import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, TextField, useToast } from '@/components';
import { setRequestError } from '@/forms/requestErrors';
import { SubmitButton } from '@/forms/SubmitButton';
import type { RootScreenProps } from '@/navigation/routes';
import { useApi } from '@/session/hooks';

import { FormIntro } from './FormIntro';
import { NewPasswordField } from './NewPasswordField';
import { changePassword } from './requests';
import { changePasswordSchema } from './schemas';

export function ChangePasswordScreen({
  navigation,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { control } = form;

  const savePassword = form.handleSubmit(async (values) => {
    try {
      await changePassword(api, values);
      showToast(t('auth.passwordChanged'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <FormScreen
      title={t('auth.change.title')}
      footer={<SubmitButton control={control} label={t('common.save')} onPress={savePassword} />}
    >
      <FormIntro
        icon="shield-key-outline"
        heading={t('auth.change.heading')}
        message={t('auth.change.message')}
      />
      <TextField
        control={control}
        name="currentPassword"
        kind="password"
        icon="lock-outline"
        label={t('auth.change.currentPassword')}
      />
      <NewPasswordField control={control} name="newPassword" />
    </FormScreen>
  );
}
