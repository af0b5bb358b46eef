import type { SharingService } from '@/services/types';

import type { Device, ShareRecord } from '../device';

/** Sends nothing: each call is appended to device.shares and logged to the console. */
export function createSharing(device: Device): SharingService {
  async function recordShare(share: ShareRecord): Promise<void> {
    device.shares.push(share);
    console.info('Shared:', share);
  }

  return {
    canShareToWhatsAppChat: async () => device.isWhatsAppInstalled,
    shareToWhatsAppChat: (file, whatsAppNumber) =>
      recordShare({ type: 'whatsApp', file, whatsAppNumber }),
    shareFiles: (files) => recordShare({ type: 'files', files }),
    shareText: (text) => recordShare({ type: 'text', text }),
    async openUrl(url) {
      if (url.startsWith('whatsapp:') && !device.isWhatsAppInstalled) return false;
      await recordShare({ type: 'url', url });
      return true;
    },
    openSettings: () => recordShare({ type: 'settings' }),
  };
}
