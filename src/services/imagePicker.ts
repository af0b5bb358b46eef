import * as ImagePicker from 'expo-image-picker';

import { encodeLogo, encodePhoto } from './imageEncoding';
import type { ImagePickerResult, ImagePickerService, PickedImage } from './types';

/** With a quality of 1 the picker skips its own compression, so a photo is compressed once. */
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export const imagePicker: ImagePickerService = {
  async takePhoto() {
    const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied', canAskAgain };

    try {
      return await encodeResult(await ImagePicker.launchCameraAsync(OPTIONS), 1);
    } catch (error) {
      // Android 7 to 9 also asks for storage here, without telling whether it can ask again.
      if (isPermissionError(error)) return { status: 'denied', canAskAgain: false };
      throw error;
    }
  },

  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...OPTIONS,
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return encodeResult(result, maxCount);
  },

  async pickLogo() {
    const { assets } = await ImagePicker.launchImageLibraryAsync(OPTIONS);
    return assets?.[0] ? encodeLogo(assets[0].uri) : null;
  },

  async getPendingImages() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodeAssets(result.assets ?? []) : [];
  },
};

async function encodeResult(
  result: ImagePicker.ImagePickerResult,
  maxCount: number,
): Promise<ImagePickerResult> {
  if (result.canceled) return { status: 'cancelled' };
  // Android's older document picker ignores selectionLimit.
  return { status: 'picked', images: await encodeAssets(result.assets.slice(0, maxCount)) };
}

/** Decodes one photo at a time, because 30 at once would exhaust a phone's memory. */
async function encodeAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedImage[]> {
  const images: PickedImage[] = [];
  for (const asset of assets) images.push(await encodePhoto(asset.uri));
  return images;
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}
