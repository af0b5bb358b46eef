import { Asset } from 'expo-asset';

import type { ImagePickerResult, ImagePickerService } from '@/services/types';

import fruitPhoto from '../../sample-data/images/fruit.jpg';
import grapesPhoto from '../../sample-data/images/grapes.jpg';
import leafPhoto from '../../sample-data/images/leaf.jpg';
import logo from '../../sample-data/images/logo.png';
import rowsPhoto from '../../sample-data/images/rows.jpg';
import type { Device } from '../device';

const PHOTOS = [leafPhoto, fruitPhoto, rowsPhoto, grapesPhoto];
const DEFAULT_GALLERY_COUNT = 2;

/** Returns the drawn sample photos in rotation, or the result in device.nextImages. */
export function createImagePicker(device: Device): ImagePickerService {
  let photoIndex = 0;

  function pickImages(defaultCount: number, maxCount: number): ImagePickerResult {
    const script = device.nextImages.shift() ?? { status: 'picked', count: defaultCount };
    if (script.status !== 'picked') return script;

    const images = Array.from({ length: Math.min(script.count, maxCount) }, () => {
      const { uri } = Asset.fromModule(PHOTOS[photoIndex++ % PHOTOS.length] ?? leafPhoto);
      return { uri, thumbnailUri: uri };
    });
    return { status: 'picked', images };
  }

  return {
    takePhoto: async () => pickImages(1, 1),
    pickPhotos: async (maxCount) => pickImages(DEFAULT_GALLERY_COUNT, maxCount),
    pickLogo: async () => ({
      uri: Asset.fromModule(logo).uri,
      name: 'logo.png',
      mimeType: 'image/png',
    }),
    getPendingImages: async () => [],
  };
}
