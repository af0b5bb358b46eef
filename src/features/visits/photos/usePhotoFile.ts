import { useEffect, useState } from 'react';

import { useApi, useMemberContext, useSyncState } from '@/session/hooks';
import { loadPhoto } from '@/sync/mediaDownloads';
import type { PhotoSize } from '@/sync/mediaFiles';

type PhotoFile = { status: 'loaded'; uri: string } | { status: 'loading' | 'offline' | 'failed' };

/** Downloads a photo that the phone lacks. A failed download repeats after each completed sync. */
export function usePhotoFile(photoKey: string, size: PhotoSize): PhotoFile {
  const context = useMemberContext();
  const api = useApi();
  const isOnline = useSyncState((state) => state.isOnline);
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  const [result, setResult] = useState<{ photoKey: string; uri: string | null } | null>(null);
  const uri = result?.photoKey === photoKey ? result.uri : undefined;
  const retryToken = uri === null ? `${isOnline}/${lastSyncedAt}` : null;
  const isLoaded = typeof uri === 'string';

  useEffect(() => {
    if (isLoaded) return undefined;
    let isCurrent = true;
    void loadPhoto(context, api, photoKey, size)
      .catch(() => null)
      .then((loadedUri) => isCurrent && setResult({ photoKey, uri: loadedUri }));
    return () => {
      isCurrent = false;
    };
  }, [api, context, isLoaded, photoKey, retryToken, size]);

  if (uri === undefined) return { status: 'loading' };
  if (uri === null) return { status: isOnline ? 'failed' : 'offline' };
  return { status: 'loaded', uri };
}
