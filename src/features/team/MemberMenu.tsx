import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, PickerSheet, type PickerOption, type SheetAction } from '@/components';
import type { Member } from '@/domain/records';
import { useApi, useCurrentMember } from '@/session/hooks';

import { endMemberSessions, transferWork, updateMember } from './requests';
import { useTeamChange } from './useTeamChange';

const CHANGE_APPEARANCES = {
  makeAdmin: { icon: 'shield-account-outline', isDestructive: false },
  makeConsultant: { icon: 'account-outline', isDestructive: false },
  endSessions: { icon: 'cellphone-lock', isDestructive: false },
  deactivate: { icon: 'account-off-outline', isDestructive: true },
  reactivate: { icon: 'account-check-outline', isDestructive: false },
} as const;

interface MemberMenuProps {
  /** Null closes the menu. */
  member: Member | null;
  members: readonly Member[];
  onClose: () => void;
  onChanged: () => unknown;
}

export function MemberMenu({ member, members, onClose, onChanged }: MemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const currentMemberId = useCurrentMember().id;
  const applyChange = useTeamChange(onChanged);
  const [transferSource, setTransferSource] = useState<Member | null>(null);

  function listRecipients(source: Member): PickerOption[] {
    return members
      .filter(({ id, active }) => active && id !== source.id)
      .map(({ id, name, email }) => ({ value: id, label: name, description: email }));
  }

  function transferFarmers(source: Member, recipient: PickerOption): Promise<void> {
    const names = { name: source.name, recipient: recipient.label };
    return applyChange({
      confirmation: {
        title: t('team.transfer.title', names),
        message: t('team.transfer.message', names),
        confirmLabel: t('team.transfer.action'),
      },
      async sendRequest() {
        const result = await transferWork(api, {
          fromMemberId: source.id,
          toMemberId: recipient.value,
        });
        return t('team.transfer.done', {
          farmers: t('team.transfer.farmerCount', { count: result.farmerCount }),
          visits: t('team.transfer.visitCount', { count: result.visitCount }),
        });
      },
    });
  }

  function listActions(target: Member): (SheetAction | false)[] {
    const { id, name, role, active } = target;
    const isActiveColleague = active && id !== currentMemberId;

    function createAction(
      change: keyof typeof CHANGE_APPEARANCES,
      request: () => Promise<void>,
    ): SheetAction {
      const label = t(`team.${change}.action`);
      const confirmation = {
        title: t(`team.${change}.title`, { name }),
        message: t(`team.${change}.message`),
        confirmLabel: label,
        isDestructive: CHANGE_APPEARANCES[change].isDestructive,
      };
      const sendRequest = () => request().then(() => t(`team.${change}.done`, { name }));
      return {
        ...CHANGE_APPEARANCES[change],
        label,
        onPress: () => applyChange({ confirmation, sendRequest }),
      };
    }

    return [
      !active && createAction('reactivate', () => updateMember(api, id, { active: true })),
      active &&
        role === 'consultant' &&
        createAction('makeAdmin', () => updateMember(api, id, { role: 'admin' })),
      active &&
        role === 'admin' &&
        createAction('makeConsultant', () => updateMember(api, id, { role: 'consultant' })),
      listRecipients(target).length > 0 && {
        label: t('team.transfer.action'),
        description: t('team.transfer.description'),
        icon: 'account-switch-outline',
        onPress: () => setTransferSource(target),
      },
      isActiveColleague && {
        ...createAction('endSessions', () => endMemberSessions(api, id)),
        description: t('team.endSessions.description'),
      },
      isActiveColleague &&
        createAction('deactivate', () => updateMember(api, id, { active: false })),
    ];
  }

  return (
    <>
      {member && (
        <ActionSheet
          isOpen
          onClose={onClose}
          title={member.name}
          subtitle={member.email}
          actions={listActions(member)}
        />
      )}
      {transferSource && (
        <PickerSheet
          isOpen
          hasAvatars
          onClose={() => setTransferSource(null)}
          title={t('team.transfer.choose')}
          subtitle={transferSource.name}
          options={listRecipients(transferSource)}
          onSelect={(recipient) => transferFarmers(transferSource, recipient)}
        />
      )}
    </>
  );
}
