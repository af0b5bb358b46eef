import { useTranslation } from 'react-i18next';

import { useConfirm } from './confirmContext';

/** Returns a function that shows a dialog with only an OK button, and resolves when it closes. */
export function useNotice(): (notice: { title: string; message: string }) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (notice) => {
    await confirm({ ...notice, confirmLabel: t('common.ok'), cancelLabel: null });
  };
}
