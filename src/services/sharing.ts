import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share, TurboModuleRegistry } from 'react-native';
import type * as ShareLibrary from 'react-native-share';

import type { SharingService } from './types';

interface WhatsApp {
  library: typeof ShareLibrary;
  social: ShareLibrary.Social.Whatsapp | ShareLibrary.Social.Whatsappbusiness;
}

const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp', social: 'Whatsapp' },
  { packageName: 'com.whatsapp.w4b', social: 'Whatsappbusiness' },
] as const;

export const sharing: SharingService = {
  canShareToWhatsAppChat: async () => (await findWhatsApp()) !== null,

  async shareToWhatsAppChat(file, whatsAppNumber) {
    const whatsApp = await findWhatsApp();
    if (!whatsApp) throw new Error('shareToWhatsAppChat needs WhatsApp on Android.');

    // The native module reads whatsAppNumber, which ShareSingleOptions does not declare.
    const options = { social: whatsApp.social, url: file.uri, type: file.mimeType, whatsAppNumber };
    await whatsApp.library.default.shareSingle(options);
  },

  async shareFiles(files) {
    const library = loadShareLibrary();
    if (library && files.length > 1) {
      const urls = files.map((file) => file.uri);
      await library.default.open({ urls, type: files[0]?.mimeType, failOnCancel: false });
      return;
    }
    // expo-sharing takes one file, so Expo Go opens a sheet for each.
    for (const file of files) await shareAsync(file.uri, { mimeType: file.mimeType });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => Linking.openSettings(),
};

/** Returns null in Expo Go, which lacks the native module and would throw at the import. */
function loadShareLibrary(): typeof ShareLibrary | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return TurboModuleRegistry.get('RNShare') ? require('react-native-share') : null;
}

/**
 * shareSingle reports success in two failures: on Android without WhatsApp it opens the Play
 * Store, and on iOS it pastes the file's path as text.
 */
async function findWhatsApp(): Promise<WhatsApp | null> {
  const library = Platform.OS === 'android' ? loadShareLibrary() : null;
  if (!library) return null;

  for (const { packageName, social } of WHATSAPP_APPS) {
    const { isInstalled } = await library.default.isPackageInstalled(packageName);
    if (isInstalled) return { library, social: library.Social[social] };
  }
  return null;
}
