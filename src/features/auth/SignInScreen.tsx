import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import {
  Banner,
  Button,
  FieldGroup,
  LanguageChips,
  OrchardScene,
  Text,
  TextField,
} from '@/components';
import { emailSchema } from '@/forms/fields';
import { getErrorMessageKey } from '@/i18n/errorMessages';
import { saveLanguage, useLanguage } from '@/i18n/language';
import { useServices } from '@/services/context';
import { useSessionController, useSessionState } from '@/session/hooks';

import { requestSignIn } from './requests';

/** Keeps the Sign in button above the keyboard while the password has the focus. */
const KEYBOARD_CLEARANCE = 140;

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'auth.passwordRequired'),
});

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { network, secureStorage } = useServices();
  const controller = useSessionController();
  const sessionState = useSessionState();
  const language = useLanguage();
  const expiredEmail = sessionState.status === 'signedOut' ? sessionState.expiredEmail : undefined;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const signIn = handleSubmit(async (values) => {
    try {
      await controller.signIn(await requestSignIn(network, values));
    } catch (error) {
      setError('password', { message: getErrorMessageKey(error) });
    }
  });

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled">
      <OrchardScene />
      <View className="items-center px-gutter pb-5 pt-3">
        <Text role="heading" variant="display" color="primary">
          {t('auth.appName')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('auth.tagline')}
        </Text>
      </View>
      <FieldGroup className="gap-3.5 px-gutter">
        {expiredEmail === undefined ? null : (
          <Banner tone="warning" message={t('auth.sessionExpired')} />
        )}
        <TextField
          control={control}
          name="email"
          kind="email"
          icon="email-outline"
          label={t('auth.email')}
        />
        <TextField
          control={control}
          name="password"
          kind="password"
          icon="lock-outline"
          label={t('auth.password')}
          onSubmit={signIn}
        />
        <Button
          className="mt-2"
          label={t('auth.signIn')}
          isLoading={formState.isSubmitting}
          onPress={() => signIn()}
        />
      </FieldGroup>
      <View className="items-center px-gutter pt-6" style={{ paddingBottom: insets.bottom + 24 }}>
        <LanguageChips value={language} onChange={(next) => saveLanguage(secureStorage, next)} />
      </View>
    </KeyboardAwareScrollView>
  );
}
