import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  QueryState,
  SwitchRow,
  Tag,
  Text,
  useConfirm,
  useToast,
} from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { canManageFarmer } from '@/domain/permissions';
import type { Farmer, Member } from '@/domain/records';
import { useMemberContext } from '@/session/hooks';
import { useLocalQuery } from '@/store/useLocalQuery';

import { listMemberAccess, type MemberAccess } from './detailQueries';
import { setFarmerShared } from './sharing';

interface ShareFarmerSheetProps {
  farmer: Farmer;
  onClose: () => void;
}

export function ShareFarmerSheet({ farmer, onClose }: ShareFarmerSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useMemberContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const query = useLocalQuery(listMemberAccess, { farmerId: farmer.id });

  async function changeAccess(member: Member, isShared: boolean): Promise<void> {
    const names = { member: member.name, farmer: getFarmerDisplayName(farmer) };
    if (!isShared) {
      const isConfirmed = await confirm({
        title: t('farmers.sharing.unshareTitle', names),
        message: t('farmers.sharing.unshareMessage', names),
        confirmLabel: t('farmers.sharing.unshare'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await setFarmerShared(context, { farmerId: farmer.id, memberId: member.id, isShared });
    showToast(t(isShared ? 'farmers.sharing.shared' : 'farmers.sharing.unshared', names));
  }

  function renderAccess({ member, isShared }: MemberAccess): ReactElement {
    if (canManageFarmer(member, farmer)) {
      const isCreator = member.id === farmer.createdBy;
      return (
        <View key={member.id} accessible className="flex-row items-center gap-3 py-1.5">
          <View className="flex-1">
            <Text weight="medium">{member.name}</Text>
            <Text variant="secondary">
              {t(isCreator ? 'farmers.sharing.creator' : 'farmers.sharing.admin')}
            </Text>
          </View>
          <Tag label={t('farmers.sharing.always')} tone="primary" icon="check" />
        </View>
      );
    }
    return (
      <SwitchRow
        key={member.id}
        label={member.name}
        description={t(isShared ? 'farmers.sharing.hasAccess' : 'farmers.sharing.noAccess')}
        value={isShared}
        onChange={(value) => changeAccess(member, value)}
      />
    );
  }

  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('farmers.sharing.title')}
      subtitle={t('farmers.sharing.explanation')}
      footer={<Button className="flex-1" label={t('common.done')} onPress={onClose} />}
    >
      <QueryState query={query} skeleton="rows">
        {(accessList) => (
          <View>
            {accessList.map(renderAccess)}
            {accessList.every(({ member }) => canManageFarmer(member, farmer)) && (
              <Text variant="secondary" className="pt-2">
                {t('farmers.sharing.noColleagues')}
              </Text>
            )}
          </View>
        )}
      </QueryState>
    </BottomSheet>
  );
}
