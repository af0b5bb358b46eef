import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components';
import type { ConsultancyStatus } from '@/domain/records';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<ConsultancyStatus, Tone> = {
  draft: 'info',
  active: 'primary',
  completed: 'neutral',
  cancelled: 'neutral',
};

export function ConsultancyStatusTag({ status }: { status: ConsultancyStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.consultancyStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
