import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, SyncTag, Text } from '@/components';
import { getFarmerDisplayName } from '@/domain/farmers';
import { formatPhone } from '@/domain/phones';
import { joinParts } from '@/domain/text';
import { useContactActions } from '@/hooks/useContactActions';
import { useFormat } from '@/hooks/useFormat';

import type { FarmerRow } from './listQueries';

const BUTTON_PROPS = { variant: 'outlined', size: 'medium', className: 'flex-1' } as const;

function ContactButtons({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { startCall, openChat } = useContactActions(phone);
  return (
    <>
      <Button {...BUTTON_PROPS} icon="phone" label={t('common.call')} onPress={startCall} />
      <Button {...BUTTON_PROPS} icon="whatsapp" label={t('common.whatsApp')} onPress={openChat} />
    </>
  );
}

export function FarmerProfile({ farmer }: { farmer: FarmerRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const detailLines = [
    joinParts([
      farmer.village,
      farmer.areaAcres && format.formatArea(farmer.areaAcres),
      farmer.treeCount !== null && format.formatTreeCount(farmer.treeCount),
    ]),
    joinParts([
      farmer.crop,
      formatPhone(farmer.phone),
      farmer.language && t(`common.languageName.${farmer.language}`),
    ]),
  ].filter(Boolean);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={farmer.name} size="large" />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {getFarmerDisplayName(farmer)}
          </Text>
          {detailLines.length > 0 && <Text variant="secondary">{detailLines.join('\n')}</Text>}
          <SyncTag status={farmer.syncStatus} />
        </View>
      </View>
      <View className="flex-row gap-2.5">
        {farmer.phone ? (
          <ContactButtons phone={farmer.phone} />
        ) : (
          <Button
            {...BUTTON_PROPS}
            icon="phone-plus-outline"
            label={t('farmers.detail.addPhone')}
            onPress={() => navigation.navigate('FarmerForm', { farmerId: farmer.id })}
          />
        )}
      </View>
    </>
  );
}
