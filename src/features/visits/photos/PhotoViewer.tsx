import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StatusBar, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import { IconButton, Tag, Text } from '@/components';
import { Overlay } from '@/components/overlays/Overlay';
import { colors } from '@/theme/tokens';

import { usePhotoFile } from './usePhotoFile';

interface ZoomablePhotoProps {
  photoKey: string;
  label: string;
  onSwipe: (direction: SwipeDirection) => void;
}

/** Shows the thumbnail until the full photo is on the phone. */
function ZoomablePhoto({ photoKey, label, onSwipe }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const fullFile = usePhotoFile(photoKey, 'full');
  const thumbnailFile = usePhotoFile(photoKey, 'thumbnail');
  const file = fullFile.status === 'loaded' ? fullFile : thumbnailFile;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <ResumableZoom onSwipe={onSwipe}>
        <View style={{ width: layout?.width, height: layout?.height }}>
          {file.status === 'loaded' && (
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri: file.uri }}
              resizeMode="contain"
              // Android would otherwise decode at the view's size, which blurs a zoomed photo.
              resizeMethod="scale"
              className="h-full w-full"
            />
          )}
        </View>
      </ResumableZoom>
      <View className="absolute inset-x-0 top-2 items-center">
        {fullFile.status === 'loading' && <ActivityIndicator color={colors.inverse} />}
        {(fullFile.status === 'offline' || fullFile.status === 'failed') && (
          <Tag
            tone="warning"
            icon="cloud-off-outline"
            label={t(`visits.photos.${fullFile.status}`)}
          />
        )}
      </View>
    </View>
  );
}

interface PhotoViewerProps {
  photoKeys: readonly string[];
  /** The viewer is closed while this is null or is not in `photoKeys`. */
  openKey: string | null;
  onOpenKeyChange: (photoKey: string | null) => void;
  onShare?: (photoKey: string) => unknown;
}

export function PhotoViewer({
  photoKeys,
  openKey,
  onOpenKeyChange,
  onShare,
}: PhotoViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (openKey === null || !photoKeys.includes(openKey)) return null;
  const index = photoKeys.indexOf(openKey);

  const close = (): void => onOpenKeyChange(null);
  const showPrevious = (): void => onOpenKeyChange(photoKeys[index - 1] ?? openKey);
  const showNext = (): void => onOpenKeyChange(photoKeys[index + 1] ?? openKey);
  const swipeHandlers = { left: showNext, right: showPrevious, up: close, down: close };

  return (
    <Overlay onDismiss={close}>
      <View
        role="dialog"
        aria-modal
        aria-label={t('visits.photos.title')}
        className="flex-1 bg-foreground"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <StatusBar barStyle="light-content" />
        <View className="flex-row justify-between px-3.5 py-2">
          <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={close} />
          {onShare && (
            <IconButton
              icon="share-variant-outline"
              accessibilityLabel={t('visits.photos.shareOne')}
              onPress={() => onShare(openKey)}
            />
          )}
        </View>
        <ZoomablePhoto
          key={openKey}
          photoKey={openKey}
          label={t('visits.photos.label', { number: index + 1 })}
          onSwipe={(direction) => swipeHandlers[direction]()}
        />
        <View className="flex-row items-center justify-center gap-6 py-3">
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('visits.photos.previous')}
            isDisabled={index === 0}
            onPress={showPrevious}
          />
          <Text variant="strong" color="inverse">
            {t('visits.photos.position', { number: index + 1, total: photoKeys.length })}
          </Text>
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t('visits.photos.next')}
            isDisabled={index === photoKeys.length - 1}
            onPress={showNext}
          />
        </View>
      </View>
    </Overlay>
  );
}
