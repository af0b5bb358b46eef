import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation } from '@/api/generated/types.gen';
import { ActionSheet, ListRow, SectionHeader, Tag, type SheetAction } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useApi } from '@/session/hooks';

import { resendInvitation, revokeInvitation } from './requests';
import { useTeamChange } from './useTeamChange';

function InvitationRow({
  invitation,
  onPress,
}: {
  invitation: Invitation;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isExpired = Date.parse(invitation.expiresAt) <= useNow().getTime();
  const date = format.formatShortDate(getLocalDate(invitation.expiresAt));
  const status = isExpired
    ? t('team.invitation.expired')
    : t('team.invitation.validUntil', { date });
  return (
    <ListRow
      icon="email-outline"
      title={invitation.name}
      subtitle={invitation.email}
      accessibilityLabel={`${invitation.name}, ${invitation.email}, ${status}`}
      trailing={<Tag label={status} tone={isExpired ? 'danger' : 'warning'} />}
      hasChevron
      onPress={onPress}
    />
  );
}

interface InvitationListProps {
  invitations: Invitation[];
  onChanged: () => unknown;
}

export function InvitationList({ invitations, onChanged }: InvitationListProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const applyChange = useTeamChange(onChanged);
  const [selected, setSelected] = useState<Invitation | null>(null);

  function listActions({ id, name }: Invitation): SheetAction[] {
    return [
      {
        label: t('team.invitation.resend'),
        description: t('team.invitation.resendDescription'),
        icon: 'email-sync-outline',
        onPress: () =>
          applyChange({
            sendRequest: () =>
              resendInvitation(api, id).then(() => t('team.invite.sent', { name })),
          }),
      },
      {
        label: t('team.revoke.action'),
        icon: 'email-remove-outline',
        isDestructive: true,
        onPress: () =>
          applyChange({
            confirmation: {
              title: t('team.revoke.title', { name }),
              message: t('team.revoke.message'),
              confirmLabel: t('team.revoke.action'),
              isDestructive: true,
            },
            sendRequest: () => revokeInvitation(api, id).then(() => t('team.revoke.done')),
          }),
      },
    ];
  }

  return (
    <View className="pt-4">
      <SectionHeader title={t('team.invitations')} count={invitations.length} />
      {invitations.map((invitation) => (
        <InvitationRow
          key={invitation.id}
          invitation={invitation}
          onPress={() => setSelected(invitation)}
        />
      ))}
      {selected && (
        <ActionSheet
          isOpen
          onClose={() => setSelected(null)}
          title={selected.name}
          subtitle={joinParts([t(`common.memberRole.${selected.role}`), selected.email])}
          actions={listActions(selected)}
        />
      )}
    </View>
  );
}
