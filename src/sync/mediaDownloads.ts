import { eq } from 'drizzle-orm';

import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { findRecord } from '@/database/rows';
import { clinics, getLogoKey } from '@/database/tables/clinics';
import type { MemberContext } from '@/database/types';

import { deleteMediaAfterCommit, getMediaPath, type PhotoSize } from './mediaFiles';
import { createReplyError } from './replies';
import type { SyncRuntime } from './runtime';
import { runInScope } from './scope';
import { readSyncValue, writeSyncValue } from './syncValues';

const DOWNLOAD_TIMEOUT_MS = 120_000;
/** The first bytes of every JPEG file, in base64. */
const JPEG_PREFIX = '/9j/';

async function downloadMedia(
  { context, api, signal }: { context: MemberContext; api: ApiClient; signal?: AbortSignal },
  mediaKey: string,
  kind: PhotoSize | 'logo',
): Promise<void> {
  const path = getMediaPath(context.memberId, mediaKey, kind);
  const reply = await api.get<ArrayBuffer>(`/media/${mediaKey}`, {
    params: kind === 'thumbnail' ? { size: 'thumbnail' } : {},
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  // A Wi-Fi portal answers 200 with a page, which must not be cached as the image.
  const contentType = String(reply.headers['content-type']);
  if (!contentType.startsWith('image/')) {
    throw createReplyError(`The content type is ${contentType}, not an image.`);
  }
  await context.services.files.writeFile(path, new Uint8Array(reply.data));
}

/** Returns the URI of a photo's file, which it downloads first when the phone lacks it. */
export async function loadPhoto(
  context: MemberContext,
  api: ApiClient,
  mediaKey: string,
  size: PhotoSize,
): Promise<string> {
  const { files } = context.services;
  const path = getMediaPath(context.memberId, mediaKey, size);
  if (!(await files.hasFile(path))) await downloadMedia({ context, api }, mediaKey, size);
  return files.getUri(path);
}

/** Returns the cached logo as a data URI, or null. It never uses the network. */
export async function readClinicLogo(context: MemberContext): Promise<string | null> {
  const clinic = await findRecord(context.database, 'clinic', context.clinicId);
  const logoKey = clinic && getLogoKey(clinic);
  if (logoKey === null) return null;

  const path = getMediaPath(context.memberId, logoKey, 'logo');
  if (!(await context.services.files.hasFile(path))) return null;
  const base64 = await context.services.files.readBase64(path);
  return `data:image/${base64.startsWith(JPEG_PREFIX) ? 'jpeg' : 'png'};base64,${base64}`;
}

/** Downloads the clinic's logo when its file is missing, and deletes the previous one. */
export async function cacheClinicLogo(runtime: SyncRuntime): Promise<void> {
  const { context } = runtime;
  const clinic = await findRecord(context.database, 'clinic', context.clinicId);
  const logoKey = clinic?.syncStatus === 'synced' ? getLogoKey(clinic) : null;
  if (logoKey === null) return;

  const previousKey = await readSyncValue(context.database, 'logoKey');
  const hasFile = await context.services.files.hasFile(
    getMediaPath(context.memberId, logoKey, 'logo'),
  );
  if (hasFile && previousKey === logoKey) return;

  try {
    if (!hasFile) await downloadMedia(runtime, logoKey, 'logo');
  } catch (error) {
    // A logo that the server has lost is no reason to report the sync as failed.
    if (error instanceof ApiError && error.status === 404) return;
    throw error;
  }
  await runInScope(context, async (scope) => {
    await writeSyncValue(scope.transaction, 'logoKey', logoKey);
    // Touches the row, so that queries that call readClinicLogo run again.
    await scope.transaction
      .update(clinics)
      .set({ id: clinics.id })
      .where(eq(clinics.id, context.clinicId));
    if (previousKey !== null && previousKey !== logoKey)
      deleteMediaAfterCommit(scope, [previousKey]);
  });
}
