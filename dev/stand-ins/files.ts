import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileService } from '@/services/types';

import { runInProcess } from './appProcess';

export function readUri(uri: string): Buffer {
  return fs.readFileSync(fileURLToPath(uri));
}

function writePath(path: string, bytes: Uint8Array): string {
  fs.mkdirSync(dirname(path), { recursive: true });
  fs.writeFileSync(path, bytes);
  return pathToFileURL(path).href;
}

function listFiles(directory: string): string[] {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort();
}

export class FilesStandIn {
  /** Makes every write to the document directory fail. */
  isDiskFull = false;
  private documentDirectory: string;
  private readonly cacheDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.documentDirectory = join(rootDirectory, 'documents');
    this.cacheDirectory = join(rootDirectory, 'cache');
    fs.mkdirSync(this.documentDirectory);
  }

  /** Moves the document directory, as an app update on iOS does. */
  moveDocumentDirectory(): void {
    const newDirectory = join(this.rootDirectory, `documents-${randomUUID()}`);
    fs.renameSync(this.documentDirectory, newDirectory);
    this.documentDirectory = newDirectory;
  }

  listDocuments(): string[] {
    return listFiles(this.documentDirectory);
  }

  listCachedFiles(): string[] {
    return listFiles(this.cacheDirectory);
  }

  isCached(uri: string): boolean {
    const path = fileURLToPath(uri);
    return path.startsWith(this.cacheDirectory) && fs.existsSync(path);
  }

  writeCachedFile(fileName: string, bytes: Uint8Array): string {
    if (fileName.includes('/')) throw new Error(`fileName contains "/": ${fileName}`);
    return writePath(join(this.cacheDirectory, randomUUID(), fileName), bytes);
  }

  /** Returns the URI of a file outside the app's directories, as a picker does. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
    return writePath(join(this.rootDirectory, 'temporary', randomUUID(), fileName), bytes);
  }

  createService(exitSignal: AbortSignal): FileService {
    const run = <Result>(operation: () => Result): Promise<Result> =>
      runInProcess(exitSignal, operation);
    const resolvePath = (path: string): string => join(this.documentDirectory, path);
    const removePath = (path: string): void => fs.rmSync(path, { recursive: true, force: true });
    const writeDocument = (path: string, bytes: Uint8Array): void => {
      if (this.isDiskFull) throw new Error(`No space left on device: ${path}`);
      writePath(resolvePath(path), bytes);
    };
    return {
      getUri: (path) => pathToFileURL(resolvePath(path)).href,
      hasFile: (path) => run(() => fs.existsSync(resolvePath(path))),
      readBase64: (path) => run(() => fs.readFileSync(resolvePath(path), 'base64')),
      writeFile: (path, bytes) => run(() => writeDocument(path, bytes)),
      copyFile: (sourceUri, path) => run(() => writeDocument(path, readUri(sourceUri))),
      deleteFile: (path) => run(() => fs.rmSync(resolvePath(path), { force: true })),
      deleteDirectory: (path) => run(() => removePath(resolvePath(path))),
      copyToCache: (sourceUri, fileName) =>
        run(() => this.writeCachedFile(fileName, readUri(sourceUri))),
      writeToCache: (fileName, bytes) => run(() => this.writeCachedFile(fileName, bytes)),
      clearCache: () => run(() => removePath(this.cacheDirectory)),
    };
  }
}
