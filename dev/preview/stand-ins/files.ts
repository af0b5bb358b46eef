import type { FileService } from '@/services/types';

import { createBlob, encodeBase64, fetchBlob } from './blobs';

const MISSING_FILE_URI = 'data:,';

/** Keeps files in Cache Storage, so that they survive a reload as the database does. */
export async function createFiles(): Promise<FileService> {
  const cache = await caches.open('documents');
  const urisByPath = new Map<string, string>();

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    if (response) urisByPath.set(path, URL.createObjectURL(await response.blob()));
  }

  async function storeBlob(path: string, blob: Blob): Promise<void> {
    await cache.put(getCacheKey(path), new Response(blob));
    urisByPath.set(path, URL.createObjectURL(blob));
  }

  async function deleteFile(path: string): Promise<void> {
    urisByPath.delete(path);
    await cache.delete(getCacheKey(path));
  }

  return {
    getUri: (path) => urisByPath.get(path) ?? MISSING_FILE_URI,
    hasFile: async (path) => urisByPath.has(path),
    async readBase64(path) {
      const uri = urisByPath.get(path);
      if (!uri) throw new Error(`No file exists at path "${path}".`);
      return encodeBase64(await fetchBlob(uri));
    },
    writeFile: (path, bytes) => storeBlob(path, createBlob(bytes)),
    copyFile: async (sourceUri, path) => storeBlob(path, await fetchBlob(sourceUri)),
    deleteFile,
    async deleteDirectory(directory) {
      const paths = [...urisByPath.keys()].filter((path) => path.startsWith(`${directory}/`));
      await Promise.all(paths.map(deleteFile));
    },
    copyToCache: async (sourceUri) => sourceUri,
    writeToCache: async (_fileName, bytes) => URL.createObjectURL(createBlob(bytes)),
    // Cached files are blob URLs, which end with the page.
    clearCache: async () => {},
  };
}

function getCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}
