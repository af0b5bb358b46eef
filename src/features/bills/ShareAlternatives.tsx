import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components';
import { formatPhone } from '@/domain/phones';
import { useContactActions } from '@/hooks/useContactActions';

interface ShareAlternativesProps {
  phone: string;
  onShareAnotherWay: () => Promise<void>;
  /** Margins only. */
  className: string;
}

/**
 * Goes beside a button that shares a PDF. iOS cannot attach a file to one chat, so its user needs
 * the number and the chat. Renders nothing without a phone, when the share sheet is the only route.
 */
export function ShareAlternatives({
  phone,
  onShareAnotherWay,
  className,
}: ShareAlternativesProps): ReactElement | null {
  const { t } = useTranslation();
  const { openChat } = useContactActions(phone);
  if (phone === '') return null;
  return (
    <View className={`flex-row justify-evenly gap-2.5 ${className}`}>
      <Button
        variant="link"
        className="shrink"
        label={t('bills.sharing.openChat', { phone: formatPhone(phone).replace(' ', '\u00A0') })}
        onPress={openChat}
      />
      <Button
        variant="link"
        className="shrink"
        label={t('bills.sharing.anotherWay')}
        onPress={onShareAnotherWay}
      />
    </View>
  );
}
