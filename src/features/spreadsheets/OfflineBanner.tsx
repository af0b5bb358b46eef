import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useSyncState } from '@/session/hooks';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.isOnline);
  if (isOnline) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={t('spreadsheets.offline')} />;
}
