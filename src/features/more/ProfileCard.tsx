import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Text } from '@/components';
import { joinParts } from '@/domain/text';
import { useClinic, useCurrentMember } from '@/session/hooks';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const clinic = useClinic();
  return (
    <Card variant="gradient" className="flex-row items-center gap-3.5">
      <Avatar name={member.name} size="large" variant="surface" />
      <View accessible className="flex-1">
        <Text variant="section" color="inverse">
          {member.name}
        </Text>
        <Text variant="label" color="inverse">
          {joinParts([t(`common.memberRole.${member.role}`), clinic?.name])}
        </Text>
        <Text variant="secondary" color="inverse" numberOfLines={1}>
          {member.email}
        </Text>
      </View>
    </Card>
  );
}
