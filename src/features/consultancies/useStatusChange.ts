import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import type { ConsultancyStatus } from '@/domain/records';
import { useMemberContext } from '@/session/hooks';

import { setConsultancyStatus } from './commands';

export type TargetStatus = Exclude<ConsultancyStatus, 'draft'>;

/** Returns a function that changes the consultancy's status. Cancelling asks first. */
export function useStatusChange(consultancyId: string): (status: TargetStatus) => Promise<void> {
  const { t } = useTranslation();
  const context = useMemberContext();
  const confirm = useConfirm();
  const showToast = useToast();

  function confirmCancellation(): Promise<boolean> {
    return confirm({
      title: t('consultancies.cancel.title'),
      message: t('consultancies.cancel.message'),
      confirmLabel: t('consultancies.setStatus.cancelled'),
      cancelLabel: t('consultancies.cancel.keep'),
      isDestructive: true,
    });
  }

  return async (status) => {
    if (status === 'cancelled' && !(await confirmCancellation())) return;
    await setConsultancyStatus(context, { consultancyId, status });
    showToast(t(`consultancies.statusChanged.${status}`));
  };
}
