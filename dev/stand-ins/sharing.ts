import type { LocalFile, SharingService } from '@/services/types';

import type { FilesStandIn } from './files';

export type SharingEvent =
  | { type: 'whatsAppChat'; file: LocalFile; whatsAppNumber: string }
  | { type: 'files'; files: LocalFile[] }
  | { type: 'text'; text: string }
  | { type: 'url'; url: string }
  | { type: 'settings' };

/** Records what the app hands to other apps. */
export class SharingStandIn implements SharingService {
  readonly events: SharingEvent[] = [];
  isWhatsAppInstalled = true;
  /** False on iOS, where no route attaches a file to one chat. */
  canTargetChat = true;

  constructor(private readonly files: FilesStandIn) {}

  canShareToWhatsAppChat = async (): Promise<boolean> =>
    this.isWhatsAppInstalled && this.canTargetChat;

  shareToWhatsAppChat = async (file: LocalFile, whatsAppNumber: string): Promise<void> => {
    if (!(await this.canShareToWhatsAppChat())) {
      throw new Error('shareToWhatsAppChat was called while canShareToWhatsAppChat is false');
    }
    this.assertCached(file);
    this.events.push({ type: 'whatsAppChat', file, whatsAppNumber });
  };

  shareFiles = async (files: LocalFile[]): Promise<void> => {
    files.forEach((file) => this.assertCached(file));
    this.events.push({ type: 'files', files });
  };

  shareText = async (text: string): Promise<void> => {
    this.events.push({ type: 'text', text });
  };

  openUrl = async (url: string): Promise<boolean> => {
    if (url.startsWith('whatsapp:') && !this.isWhatsAppInstalled) return false;
    this.events.push({ type: 'url', url });
    return true;
  };

  openSettings = async (): Promise<void> => {
    this.events.push({ type: 'settings' });
  };

  private assertCached(file: LocalFile): void {
    if (!this.files.isCached(file.uri)) {
      throw new Error(`A shared file must exist in the cache directory: ${file.uri}`);
    }
  }
}
