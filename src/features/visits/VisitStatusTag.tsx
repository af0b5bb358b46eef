import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components';
import type { VisitStatus } from '@/domain/records';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<VisitStatus, Tone> = {
  planned: 'info',
  done: 'primary',
  cancelled: 'neutral',
};

export function VisitStatusTag({ status }: { status: VisitStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.visitStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
