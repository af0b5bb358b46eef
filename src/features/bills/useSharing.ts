import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import type { PdfDocument } from '@/documents/context';
import { sharePdf } from '@/documents/sharing';
import { useMemberContext, useSyncState } from '@/session/hooks';

import { sendReminder, type ReminderArgs, type SharingError } from './sharing';

interface PdfSharing {
  sharePdf: () => Promise<void>;
  /** Opens the share sheet even where WhatsApp could take the PDF. */
  shareAnotherWay: () => Promise<void>;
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
  phone: string,
  loadDocument: () => Promise<PdfDocument | SharingError>,
): PdfSharing {
  const { t } = useTranslation();
  const { services } = useMemberContext();
  const showToast = useToast();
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

  return {
    sharePdf: () => runGuarded(() => shareDocument(false)),
    shareAnotherWay: () => runGuarded(() => shareDocument(true)),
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
