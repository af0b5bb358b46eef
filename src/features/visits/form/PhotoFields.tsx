import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  FieldFrame,
  Icon,
  SectionHeader,
  Touchable,
  useField,
  type IconName,
} from '@/components';

import { PhotoGrid, Thumbnail } from '../photos/PhotoGrid';
import { PhotoViewer } from '../photos/PhotoViewer';
import {
  applyPhotoChanges,
  type PhotoChanges,
  type VisitFormValues,
  type VisitInput,
} from '../visitSchema';
import type { VisitControl } from './types';
import type { PhotoSource } from './usePhotoPicker';

const SOURCES: { source: PhotoSource; icon: IconName }[] = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'image-multiple-outline' },
];

interface PhotoFieldsProps {
  control: VisitControl;
  storedKeys: readonly string[];
  onAdd: (source: PhotoSource) => Promise<void>;
}

export function PhotoFields({ control, storedKeys, onAdd }: PhotoFieldsProps): ReactElement {
  const { t } = useTranslation();
  const title = t('visits.photos.title');
  const field = useField<PhotoChanges, VisitFormValues, VisitInput>({
    control,
    name: 'photos',
    label: title,
    isLabelHidden: true,
  });
  const [openKey, setOpenKey] = useState<string | null>(null);
  const photoKeys = applyPhotoChanges(storedKeys, field.value);

  function removePhoto(photoKey: string): void {
    const { addedKeys, removedKeys } = field.value;
    field.setValue(
      addedKeys.includes(photoKey)
        ? { addedKeys: addedKeys.filter((key) => key !== photoKey), removedKeys }
        : { addedKeys, removedKeys: [...removedKeys, photoKey] },
    );
  }

  function renderPhoto(photoKey: string, number: number): ReactElement {
    return (
      <View>
        <Touchable
          accessibilityLabel={t('visits.photos.label', { number })}
          onPress={() => setOpenKey(photoKey)}
        >
          <Thumbnail photoKey={photoKey} />
        </Touchable>
        <Touchable
          accessibilityLabel={t('visits.photos.remove', { number })}
          className="absolute right-0 top-0 h-touch w-touch items-end p-1.5"
          onPress={() => removePhoto(photoKey)}
        >
          <View className="rounded-full bg-surface p-1">
            <Icon name="close" size={18} />
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <FieldFrame {...field.frameProps}>
      <View className="gap-2.5">
        <SectionHeader title={title} count={photoKeys.length || undefined} />
        {photoKeys.length > 0 && <PhotoGrid photoKeys={photoKeys} renderPhoto={renderPhoto} />}
        <View className="flex-row gap-2.5">
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="outlined"
              size="medium"
              className="flex-1"
              icon={icon}
              label={t(`visits.photos.${source}`)}
              onPress={() => onAdd(source)}
            />
          ))}
        </View>
      </View>
      <PhotoViewer photoKeys={photoKeys} openKey={openKey} onOpenKeyChange={setOpenKey} />
    </FieldFrame>
  );
}
