import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import { Icon, Text } from '@/components';
import { colors } from '@/theme/tokens';

import { usePhotoFile } from './usePhotoFile';

export function Thumbnail({ photoKey }: { photoKey: string }): ReactElement {
  const { t } = useTranslation();
  const file = usePhotoFile(photoKey, 'thumbnail');
  return (
    <View className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-card bg-field">
      {file.status === 'loaded' && (
        <Image testID="photo-thumbnail" source={{ uri: file.uri }} className="h-full w-full" />
      )}
      {file.status === 'loading' && <ActivityIndicator color={colors.primary} />}
      {(file.status === 'offline' || file.status === 'failed') && (
        <>
          <Icon
            name={file.status === 'offline' ? 'cloud-off-outline' : 'image-off-outline'}
            color="secondary"
          />
          <Text variant="caption" color="secondary" className="px-2 text-center">
            {t(`visits.photos.${file.status}`)}
          </Text>
        </>
      )}
    </View>
  );
}

interface PhotoGridProps {
  photoKeys: readonly string[];
  /** `number` counts from 1. */
  renderPhoto: (photoKey: string, number: number) => ReactElement;
}

export function PhotoGrid({ photoKeys, renderPhoto }: PhotoGridProps): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photoKeys.map((photoKey, index) => (
        <View key={photoKey} className="w-[33.33%] p-1">
          {renderPhoto(photoKey, index + 1)}
        </View>
      ))}
    </View>
  );
}
