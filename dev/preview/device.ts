import type { LocalFile } from '@/services/types';

/** The next result of the camera or the gallery. */
export type ImagePickerScript =
  | { status: 'picked'; count: number }
  | { status: 'cancelled' }
  | { status: 'denied'; canAskAgain: boolean };

export interface SpreadsheetScript {
  name: string;
  mimeType: string;
  base64: string;
}

export type ShareRecord =
  | { type: 'whatsApp'; file: LocalFile; whatsAppNumber: string }
  | { type: 'files'; files: LocalFile[] }
  | { type: 'text'; text: string }
  | { type: 'url'; url: string }
  | { type: 'settings' };

/** The simulated phone. Scenes and the browser's console reach it as `window.device`. */
export interface Device {
  isOnline: boolean;
  isWhatsAppInstalled: boolean;
  /** Added to the browser's time. */
  clockOffsetMs: number;
  /** Each picker consumes its script once. A date is YYYY-MM-DD and a time is HH:mm. */
  nextDates: string[];
  nextImages: ImagePickerScript[];
  nextSpreadsheets: SpreadsheetScript[];
  shares: ShareRecord[];
  /** SQL statements that match fail as on a full disk. */
  failingStatements: RegExp | null;
  /** The queries and requests in progress. Scenes wait for 0 before each step. */
  pendingTaskCount: number;
  setOnline(isOnline: boolean): void;
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
}

declare global {
  interface Window {
    device: Device;
    /** Replaces EXPO_PUBLIC_API_URL, so that one bundler can serve several API servers. */
    previewApiUrl?: string;
  }
}

export const CONNECTIVITY_EVENT = 'deviceconnectivitychange';

export function createDevice(): Device {
  return {
    isOnline: true,
    isWhatsAppInstalled: true,
    clockOffsetMs: 0,
    nextDates: [],
    nextImages: [],
    nextSpreadsheets: [],
    shares: [],
    failingStatements: null,
    pendingTaskCount: 0,
    trackTask(task) {
      this.pendingTaskCount += 1;
      return task.finally(() => {
        this.pendingTaskCount -= 1;
      });
    },
    setOnline(isOnline) {
      this.isOnline = isOnline;
      window.dispatchEvent(new Event(CONNECTIVITY_EVENT));
    },
  };
}
