import { openSocket } from './socket';
import type { NetworkService } from './types';

export function createNetwork(apiUrl: string): NetworkService {
  return {
    apiUrl,
    // Expo's global fetch rejects a form part that names a file by URI.
    httpAdapter: 'xhr',
    async appendFile(form, fieldName, { uri, name, mimeType }) {
      // React Native's FormData streams this object's file. The DOM's type allows only a Blob.
      form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
    },
    openSocket,
  };
}
