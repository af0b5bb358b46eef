import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontFace } from './fontFaces';

/** Each weight adds about 560 kB to the page, so documents use only these two. */
const FONT_MODULES = [
  { weight: 400, moduleId: Mukta_400Regular },
  { weight: 700, moduleId: Mukta_700Bold },
];

async function readAssetBase64(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (localUri === null) throw new Error(`The asset ${name} has no localUri.`);
  return new File(localUri).base64();
}

/** Returns no faces when a file is unreadable, so the document prints in the system font. */
export async function readPrintFonts(): Promise<FontFace[]> {
  try {
    return await Promise.all(
      FONT_MODULES.map(async ({ weight, moduleId }) => ({
        family: 'Mukta',
        weight,
        base64: await readAssetBase64(moduleId),
      })),
    );
  } catch (error) {
    console.warn('The print fonts could not be read.', error);
    return [];
  }
}
