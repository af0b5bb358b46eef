import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

import type { Member } from '@/domain/records';

import { Refusal } from './refusal';
import { createEmptyReply, type Routes } from './routing';
import type { RecordStore } from './store';

const uploadSchema = z.object({ id: z.uuid(), visitId: z.uuid().optional(), file: z.file() });

/** Stores each file as it arrives, and serves the same bytes as its thumbnail. */
export function createMediaRoutes(store: RecordStore, mediaDirectory: string): Routes {
  /** A logo has no visitId. */
  const filesByKey = new Map<string, { visitId: string | undefined }>();

  function canSeeFile(member: Member, key: string): boolean {
    const file = filesByKey.get(key);
    return file !== undefined && (!file.visitId || store.canSee(member, file.visitId));
  }

  function setPhotoKeys(visitId = '', getKeys: (keys: string[]) => string[]): void {
    const visit = store.find('visit', visitId);
    if (visit) store.save('visit', { ...visit, photoKeys: getKeys(visit.photoKeys) });
  }

  return {
    async 'POST /media'({ request, authenticate }) {
      const member = authenticate();
      const form = (await request.formData()) as unknown as Iterable<[string, unknown]>;
      const { id: key, visitId, file } = uploadSchema.parse(Object.fromEntries(form));
      if (visitId && !store.canSee(member, visitId)) throw new Refusal('not_found', 'visitId', 404);
      if (!filesByKey.has(key)) {
        await writeFile(join(mediaDirectory, key), new Uint8Array(await file.arrayBuffer()));
        filesByKey.set(key, { visitId });
        setPhotoKeys(visitId, (keys) => [...keys, key]);
      }
      return Response.json({ key });
    },
    async 'GET /media/:key'({ key, authenticate }) {
      if (!canSeeFile(authenticate(), key)) throw new Refusal('not_found', null, 404);
      return new Response(new Uint8Array(await readFile(join(mediaDirectory, key))));
    },
    async 'DELETE /media/:key'({ key, authenticate }) {
      if (canSeeFile(authenticate(), key)) {
        setPhotoKeys(filesByKey.get(key)?.visitId, (keys) => keys.filter((other) => other !== key));
        filesByKey.delete(key);
        await rm(join(mediaDirectory, key));
      }
      return createEmptyReply();
    },
  };
}
