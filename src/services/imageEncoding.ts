import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { deleteCachedFile, moveToCache } from './files';
import type { LocalFile, PickedImage } from './types';

const PHOTO_MAX_SIDE = 1600;
const THUMBNAIL_MAX_SIDE = 400;
const LOGO_MAX_SIDE = 512;
const JPEG_QUALITY = 0.8;
const LOGO_FILE_NAME = 'logo.png';

/** Re-encoding also converts HEIC, applies the orientation and drops the location metadata. */
export async function encodePhoto(sourceUri: string): Promise<PickedImage> {
  const uri = await encodeImage(sourceUri, PHOTO_MAX_SIDE, SaveFormat.JPEG, 'photo.jpg');
  const thumbnailUri = await encodeImage(uri, THUMBNAIL_MAX_SIDE, SaveFormat.JPEG, 'thumbnail.jpg');
  // The picker's full-size copy takes megabytes, keeps the location and would outlive sign-out.
  deleteCachedFile(sourceUri);
  return { uri, thumbnailUri };
}

export async function encodeLogo(sourceUri: string): Promise<LocalFile> {
  const uri = await encodeImage(sourceUri, LOGO_MAX_SIDE, SaveFormat.PNG, LOGO_FILE_NAME);
  return { uri, name: LOGO_FILE_NAME, mimeType: 'image/png' };
}

async function encodeImage(
  sourceUri: string,
  maxSide: number,
  format: SaveFormat,
  fileName: string,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  try {
    // The picker may report a size of 0 or one before rotation, so the decoded image is measured.
    let image = await context.renderAsync();
    images.push(image);
    if (Math.max(image.width, image.height) > maxSide) {
      context.resize(image.width >= image.height ? { width: maxSide } : { height: maxSide });
      image = await context.renderAsync();
      images.push(image);
    }
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return await moveToCache(uri, fileName);
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    for (const sharedObject of [context, ...images]) sharedObject.release();
  }
}
