import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Touchable } from '@/components';

import type { VisitDetail } from '../detailQueries';
import { PhotoGrid, Thumbnail } from '../photos/PhotoGrid';
import { PhotoViewer } from '../photos/PhotoViewer';
import { SharePhotosSheet } from '../photos/SharePhotosSheet';
import { useVisitSharing } from '../useVisitSharing';

export function VisitPhotos({ detail }: { detail: VisitDetail }): ReactElement {
  const { t } = useTranslation();
  const { sharePhotos } = useVisitSharing();
  const [openKey, setOpenKey] = useState<string | null>(null);
  const [isSelecting, setIsSelecting] = useState(false);
  const { photoKeys } = detail.visit;
  return (
    <>
      <SectionHeader
        title={t('visits.photos.title')}
        count={photoKeys.length}
        action={{
          label: t('visits.photos.share'),
          icon: 'share-variant-outline',
          onPress: () => setIsSelecting(true),
        }}
      />
      <PhotoGrid
        photoKeys={photoKeys}
        renderPhoto={(photoKey, number) => (
          <Touchable
            accessibilityLabel={t('visits.photos.label', { number })}
            onPress={() => setOpenKey(photoKey)}
          >
            <Thumbnail photoKey={photoKey} />
          </Touchable>
        )}
      />
      <PhotoViewer
        photoKeys={photoKeys}
        openKey={openKey}
        onOpenKeyChange={setOpenKey}
        onShare={(photoKey) => sharePhotos(detail, [photoKey])}
      />
      {isSelecting && (
        <SharePhotosSheet
          photoKeys={photoKeys}
          onShare={(selectedKeys) => sharePhotos(detail, selectedKeys)}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
}
