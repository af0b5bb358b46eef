import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileService } from './types';

const CACHE_DIRECTORY = 'temporary';
/** Expo's modules leave photos, spreadsheets and PDFs in these parts of the cache directory. */
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

export const files: FileService = {
  getUri: (path) => getDocumentFile(path).uri,
  hasFile: async (path) => getDocumentFile(path).exists,
  readBase64: async (path) => getDocumentFile(path).base64(),
  writeFile: (path, bytes) => writeAtomically(path, async (file) => file.write(bytes)),
  copyFile: (sourceUri, path) => writeAtomically(path, (file) => new File(sourceUri).copy(file)),
  deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  async copyToCache(sourceUri, fileName) {
    const file = createCacheLocation(fileName);
    await new File(sourceUri).copy(file);
    return file.uri;
  },
  async writeToCache(fileName, bytes) {
    const file = createCacheLocation(fileName);
    file.write(bytes);
    return file.uri;
  },
  async clearCache() {
    for (const name of [CACHE_DIRECTORY, ...LIBRARY_CACHE_DIRECTORIES]) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  },
};

/** Renames a library's output file and brings it within the reach of clearCache. */
export async function moveToCache(sourceUri: string, fileName: string): Promise<string> {
  const file = createCacheLocation(fileName);
  await new File(sourceUri).move(file);
  return file.uri;
}

/** Deletes a library's file in the cache directory. On a failure it stays until the OS evicts it. */
export function deleteCachedFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch (error) {
    console.warn(`The cached file ${uri} could not be deleted.`, error);
  }
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Each file gets a directory of its own, so that equal names never replace a file being shared. */
function createCacheLocation(fileName: string): File {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, fileName);
}

/** Writes beside the destination and renames, so that a kill or a full disk leaves no half file. */
async function writeAtomically(
  path: string,
  writeContent: (file: File) => Promise<void>,
): Promise<void> {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });

  const partialFile = getDocumentFile(`${path}.${randomUUID()}.partial`);
  try {
    await writeContent(partialFile);
    await partialFile.move(destination, { overwrite: true });
  } catch (error) {
    deleteIfPresent(partialFile);
    throw error;
  }
}
