import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, ErrorText, Icon, Touchable } from '@/components';

import { PhotoGrid, Thumbnail } from './PhotoGrid';

interface SharePhotosSheetProps {
  photoKeys: readonly string[];
  /** Resolves to false when sharing failed, which keeps the selection. */
  onShare: (photoKeys: string[]) => Promise<boolean>;
  onClose: () => void;
}

export function SharePhotosSheet({
  photoKeys,
  onShare,
  onClose,
}: SharePhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  const [markedKeys, setMarkedKeys] = useState(photoKeys);
  const selectedKeys = photoKeys.filter((key) => markedKeys.includes(key));
  const isAllSelected = selectedKeys.length === photoKeys.length;

  function renderPhoto(photoKey: string, number: number): ReactElement {
    const isSelected = selectedKeys.includes(photoKey);
    const otherKeys = selectedKeys.filter((key) => key !== photoKey);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={t('visits.photos.label', { number })}
        onPress={() => setMarkedKeys(isSelected ? otherKeys : [...otherKeys, photoKey])}
      >
        <Thumbnail photoKey={photoKey} />
        <View className="absolute right-1.5 top-1.5 rounded-full bg-surface">
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={28}
            color={isSelected ? 'primary' : 'secondary'}
          />
        </View>
      </Touchable>
    );
  }

  async function shareSelection(): Promise<void> {
    if (await onShare(selectedKeys)) onClose();
  }

  return (
    <BottomSheet
      isOpen
      title={t('visits.photos.share')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outlined"
            className="shrink grow"
            label={t(isAllSelected ? 'visits.photos.selectNone' : 'visits.photos.selectAll')}
            onPress={() => setMarkedKeys(isAllSelected ? [] : photoKeys)}
          />
          <Button
            icon="share-variant-outline"
            className="shrink grow"
            label={t('visits.photos.shareCount', { count: selectedKeys.length })}
            isDisabled={selectedKeys.length === 0}
            onPress={shareSelection}
          />
        </>
      }
    >
      <PhotoGrid photoKeys={photoKeys} renderPhoto={renderPhoto} />
      {selectedKeys.length === 0 && <ErrorText>{t('visits.photos.selectionRequired')}</ErrorText>}
    </BottomSheet>
  );
}
