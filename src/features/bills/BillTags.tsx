import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components';
import type { BillStatus } from '@/domain/records';

const STATUS_STYLES = {
  unpaid: { tone: 'info' },
  partial: { tone: 'warning' },
  paid: { tone: 'primary', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
} as const;

export function BillStatusTag({ status }: { status: BillStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`common.billStatus.${status}`)} {...STATUS_STYLES[status]} />;
}

export function OverdueTag({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation();
  return <Tag tone="danger" label={t('bills.overdueDays', { count: dayCount })} />;
}
