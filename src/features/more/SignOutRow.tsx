import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, useConfirm } from '@/components';
import { useMemberContext, useSessionController } from '@/session/hooks';
import { countUnsentWork } from '@/sync/memberData';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const controller = useSessionController();
  const confirm = useConfirm();

  async function signOut(): Promise<void> {
    const count = await countUnsentWork(context);
    const isConfirmed = await confirm({
      title: t('more.signOutTitle'),
      message: count === 0 ? t('more.signOutMessage') : t('more.signOutUnsent', { count }),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await controller.signOut();
  }

  return (
    <ListRow
      icon="logout"
      tone="danger"
      title={t('more.signOut')}
      hasDivider={false}
      onPress={signOut}
    />
  );
}
