import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  PagedList,
  SectionHeader,
  Skeleton,
  StackScreen,
} from '@/components';
import type { Member } from '@/domain/records';
import { useIsAdmin, useSyncState } from '@/session/hooks';

import { InvitationList } from './InvitationList';
import { InviteSheet } from './InviteSheet';
import { MemberMenu } from './MemberMenu';
import { MemberRow } from './MemberRow';
import { useTeam } from './useTeam';

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const isOnline = useSyncState((state) => state.isOnline);
  const { members, invitations, canManage, refreshTeam } = useTeam();
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [isInviting, setIsInviting] = useState(false);

  function renderReadOnlyBanner(): ReactElement {
    if (!isAdmin) return <Banner tone="info" icon="lock-outline" message={t('team.readOnly')} />;
    if (!isOnline) {
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('errors.codes.no_connection')}
          message={t('team.offline')}
        />
      );
    }
    const action = { label: t('common.retry'), onPress: refreshTeam };
    return <Banner tone="warning" message={t('team.loadFailed')} action={action} />;
  }

  function renderListFooter(): ReactElement | undefined {
    if (invitations.length > 0) {
      return <InvitationList invitations={invitations} onChanged={refreshTeam} />;
    }
    if (!canManage || members.data?.length !== 1) return undefined;
    return (
      <EmptyState
        illustration="farmers"
        title={t('team.alone.title')}
        message={t('team.alone.message')}
      />
    );
  }

  return (
    <StackScreen
      title={t('team.title')}
      footer={
        canManage && (
          <Button
            className="flex-1"
            icon="account-plus-outline"
            label={t('team.invite.action')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <PagedList
        query={members}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <MemberRow
            member={member}
            onPress={canManage ? () => setSelectedMember(member) : undefined}
          />
        )}
        onRefresh={refreshTeam}
        header={
          <View className="gap-3">
            {!canManage && renderReadOnlyBanner()}
            <SectionHeader title={t('team.members')} count={members.data?.length} />
          </View>
        }
        footer={renderListFooter()}
        // The stored list is empty only until the first sync delivers it.
        empty={<Skeleton shape="rows" />}
      />
      <MemberMenu
        member={selectedMember}
        members={members.data ?? []}
        onClose={() => setSelectedMember(null)}
        onChanged={refreshTeam}
      />
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} onInvited={refreshTeam} />}
    </StackScreen>
  );
}
