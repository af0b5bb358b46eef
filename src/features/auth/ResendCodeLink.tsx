import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text, useToast } from '@/components';
import { useNow } from '@/hooks/useNow';
import { getErrorMessageKey } from '@/i18n/errorMessages';
import { useServices } from '@/services/context';

import { requestResetCode } from './requests';

const RESEND_DELAY_SECONDS = 60;
const SECOND_MS = 1000;

/** Counts down from its mounting, and again after each new code. */
export function ResendCodeLink({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { network, clock } = useServices();
  const showToast = useToast();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const elapsedSeconds = Math.round((now.getTime() - sentAt.getTime()) / SECOND_MS);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(elapsedSeconds, 0);

  async function resendCode(): Promise<void> {
    try {
      await requestResetCode(network, { email });
      setSentAt(clock.getNow());
      showToast(t('auth.reset.resent'));
    } catch (error) {
      showToast(t(getErrorMessageKey(error)), 'danger');
    }
  }

  if (remainingSeconds <= 0) {
    return <Button variant="link" label={t('auth.reset.resend')} onPress={resendCode} />;
  }
  return (
    <View className="min-h-touch justify-center">
      <Text variant="secondary" className="text-right">
        {t('auth.reset.resendIn', { seconds: remainingSeconds })}
      </Text>
    </View>
  );
}
