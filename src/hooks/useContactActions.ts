import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { createCallUrl, createWhatsAppUrl } from '@/domain/phones';
import { useServices } from '@/services/context';

interface ContactActions {
  startCall: () => Promise<void>;
  openChat: () => Promise<void>;
}

/** Each action shows a toast when no installed app handles it. */
export function useContactActions(phone: string): ContactActions {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  async function openUrl(url: string, failureText: string): Promise<void> {
    if (!(await sharing.openUrl(url))) showToast(failureText, 'danger');
  }

  return {
    startCall: () => openUrl(createCallUrl(phone), t('farmers.detail.cannotCall')),
    openChat: () => openUrl(createWhatsAppUrl(phone), t('farmers.detail.noWhatsApp')),
  };
}
