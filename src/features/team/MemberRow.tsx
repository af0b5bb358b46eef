import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, Tag } from '@/components';
import type { Instant, Member } from '@/domain/records';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useCurrentMember } from '@/session/hooks';

interface MemberRowProps {
  /** Only the server's list, which admins read, has lastSyncAt. */
  member: Member & { lastSyncAt?: Instant | null };
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isSelf = useCurrentMember().id === member.id;
  const title = isSelf ? t('team.you', { name: member.name }) : member.name;
  const status = member.active ? t(`common.memberRole.${member.role}`) : t('team.deactivated');
  const roleTone = member.role === 'admin' ? 'primary' : 'info';

  function getSubtitle(): string {
    if (member.lastSyncAt === undefined) return member.email;
    if (member.lastSyncAt === null) return t('team.neverSynced');
    return t('team.lastSync', { time: format.formatTimeAgo(member.lastSyncAt, now) });
  }
  const subtitle = getSubtitle();

  return (
    <ListRow
      leading={<Avatar name={member.name} variant={isSelf ? 'gradient' : 'tint'} />}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${status}, ${subtitle}`}
      trailing={<Tag label={status} tone={member.active ? roleTone : 'neutral'} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
