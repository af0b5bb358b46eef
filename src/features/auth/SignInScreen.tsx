import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Banner,
  Button,
  FieldGroup,
  LanguageChips,
  OrchardScene,
  Text,
  TextField,
} from '@/components';
import { getErrorMessageKey } from '@/i18n/errorMessages';
import { saveLanguage, useLanguage } from '@/i18n/language';
import type { AuthScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/context';
import { useSessionController, useSessionState } from '@/session/hooks';

import { EmailField } from './EmailField';
import { requestSignIn } from './requests';
import { signInSchema } from './schemas';

/** Keeps the Sign in button above the keyboard while the password has the focus. */
const KEYBOARD_CLEARANCE = 160;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { network, secureStorage } = useServices();
  const controller = useSessionController();
  const sessionState = useSessionState();
  const language = useLanguage();
  const expiredEmail = sessionState.status === 'signedOut' ? sessionState.expiredEmail : undefined;
  const { control, handleSubmit, getValues, setError, formState } = useForm({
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
        <EmailField control={control} name="email" />
        <TextField
          control={control}
          name="password"
          kind="password"
          icon="lock-outline"
          label={t('auth.password')}
          onSubmit={formState.isSubmitting ? undefined : signIn}
          link={
            <Button
              variant="link"
              label={t('auth.forgotPassword')}
              onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
            />
          }
        />
        <Button
          className="-mt-1.5"
          label={t('auth.signIn')}
          isLoading={formState.isSubmitting}
          onPress={() => signIn()}
        />
        <Button
          variant="link"
          className="-mt-1.5"
          label={t('auth.haveInvitation')}
          onPress={() => navigation.navigate('AcceptInvitation')}
        />
      </FieldGroup>
      <View className="items-center px-gutter pt-2" style={{ paddingBottom: insets.bottom + 24 }}>
        <LanguageChips value={language} onChange={(next) => saveLanguage(secureStorage, next)} />
      </View>
    </KeyboardAwareScrollView>
  );
}
