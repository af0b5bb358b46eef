import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/errors';
import { useNotice, useToast } from '@/components';
import { useApi, useMemberContext } from '@/session/hooks';

import type { VisitDetail } from './detailQueries';
import { shareVisitPdf, shareVisitPhotos, type ShareVisitArgs } from './sharing';

interface VisitSharing {
  sharePdf: (args: ShareVisitArgs) => Promise<void>;
  /** Resolves to false when a photo could not be downloaded. */
  sharePhotos: (detail: VisitDetail, photoKeys: readonly string[]) => Promise<boolean>;
}

/** Each function tells the user why it could not share, also after its screen has closed. */
export function useVisitSharing(): VisitSharing {
  const { t } = useTranslation();
  const context = useMemberContext();
  const api = useApi();
  const showNotice = useNotice();
  const showToast = useToast();

  async function sharePdf(args: ShareVisitArgs): Promise<void> {
    try {
      const result = await shareVisitPdf(context, args);
      if (result === 'whatsApp' || result === 'shareSheet') return;
      await showNotice({
        title: t('visits.share.notReady'),
        message: t(`visits.share.${result}`),
      });
    } catch (error) {
      console.error('shareVisitPdf failed', error);
      showToast(t('visits.share.failed'), 'danger');
    }
  }

  async function sharePhotos(detail: VisitDetail, photoKeys: readonly string[]): Promise<boolean> {
    try {
      await shareVisitPhotos(context, api, detail, photoKeys);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      showToast(t('visits.photos.downloadFailed'), 'danger');
      return false;
    }
  }

  return { sharePdf, sharePhotos };
}
