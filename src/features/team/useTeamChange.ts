import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { getErrorMessageKey } from '@/i18n/errorMessages';

interface TeamChange {
  confirmation?: Parameters<ReturnType<typeof useConfirm>>[0];
  /** Resolves to the message that reports the success. */
  sendRequest: () => Promise<string>;
}

/** Returns a function that confirms a change, sends it and reports its outcome in a toast. */
export function useTeamChange(refreshTeam: () => unknown): (change: TeamChange) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();

  return async ({ confirmation, sendRequest }) => {
    if (confirmation && !(await confirm(confirmation))) return;
    try {
      showToast(await sendRequest());
    } catch (error) {
      showToast(t(getErrorMessageKey(error)), 'danger');
    }
    // A request that timed out may still have been applied.
    refreshTeam();
  };
}
