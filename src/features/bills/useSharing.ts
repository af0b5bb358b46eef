import { useTranslation } from 'react-i18next';

import { useToast, type SheetAction } from '@/components';
import type { PdfDocument } from '@/documents/context';
import { sharePdf } from '@/documents/sharing';
import { formatPhone } from '@/domain/phones';
import type { Farmer } from '@/domain/records';
import { useContactActions } from '@/hooks/useContactActions';
import { useMemberContext, useSyncState } from '@/session/hooks';

import { sendReminder, type ReminderArgs, type SharingError } from './sharing';

interface PdfSharing {
  sharePdf: () => Promise<void>;
  /** For a menu. Empty without a phone, when sharePdf already opens the share sheet. */
  alternativeActions: SheetAction[];
}

/** Runs `share` unless the first sync is unfinished, when a balance may still lack payments. */
function useCompleteRecordsGuard(): (share: () => Promise<void>) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const isFirstSync = useSyncState((state) => state.isFirstSync);
  return async (share) => {
    if (isFirstSync) showToast(t('bills.sharing.firstSync'), 'info');
    else await share();
  };
}

/** Shares the document that `loadDocument` builds from the records at the time of the press. */
export function usePdfSharing(
  { name, phone }: Pick<Farmer, 'name' | 'phone'>,
  loadDocument: () => Promise<PdfDocument | SharingError>,
): PdfSharing {
  const { t } = useTranslation();
  const { services } = useMemberContext();
  const showToast = useToast();
  const { openChat } = useContactActions(phone);
  const runGuarded = useCompleteRecordsGuard();

  async function shareDocument(forceShareSheet: boolean): Promise<void> {
    try {
      const document = await loadDocument();
      if (typeof document === 'string') showToast(t(`bills.errors.${document}`), 'danger');
      else await sharePdf(services, document, { phone, forceShareSheet });
    } catch (error) {
      console.error('sharePdf failed', error);
      showToast(t('bills.sharing.failed'), 'danger');
    }
  }

  const alternativeActions: SheetAction[] = [
    {
      label: t('bills.sharing.anotherWay'),
      icon: 'share-variant-outline',
      onPress: () => runGuarded(() => shareDocument(true)),
    },
    {
      label: t('bills.sharing.openChat'),
      description: `${name}, ${formatPhone(phone)}`,
      icon: 'whatsapp',
      onPress: openChat,
    },
  ];
  return {
    sharePdf: () => runGuarded(() => shareDocument(false)),
    alternativeActions: phone === '' ? [] : alternativeActions,
  };
}

export function useSendReminder(): (args: ReminderArgs) => Promise<void> {
  const { t } = useTranslation();
  const context = useMemberContext();
  const showToast = useToast();
  const runGuarded = useCompleteRecordsGuard();
  return (args) =>
    runGuarded(async () => {
      const result = await sendReminder(context, args);
      if (result !== 'opened') showToast(t(`bills.errors.${result}`), 'danger');
    });
}
