import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';

interface SectionErrorProps {
  title: string;
  onRetry: () => unknown;
}

/** Replaces one section whose query failed, so that the others stay usable. */
export function SectionError({ title, onRetry }: SectionErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={title}
      message={t('common.loadFailed.title')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
