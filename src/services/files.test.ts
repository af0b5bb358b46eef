import { files } from './files';

const mockContents = new Map<string, string>();
let mockIsDiskFull = false;

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    parentDirectory = { create: () => {} };
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockContents.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    write(bytes: Uint8Array) {
      mockContents.set(this.uri, mockIsDiskFull ? 'truncated' : bytes.join());
      if (mockIsDiskFull) throw new Error('ENOSPC');
    }
    async move(destination: Entry) {
      mockContents.set(destination.uri, mockContents.get(this.uri)!);
      this.delete();
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of mockContents.keys()) if (uri.startsWith(this.uri)) mockContents.delete(uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
});

beforeEach(() => {
  mockContents.clear();
  mockIsDiskFull = false;
});

test('writeFile leaves only the complete file', async () => {
  await files.writeFile('photos/a.jpg', Uint8Array.of(1, 2));

  expect([...mockContents]).toEqual([['documents/photos/a.jpg', '1,2']]);
});

test('a failed write keeps the previous content and leaves no partial file', async () => {
  await files.writeFile('logo.png', Uint8Array.of(1, 2));
  mockIsDiskFull = true;

  await expect(files.writeFile('logo.png', Uint8Array.of(3, 4))).rejects.toThrow('ENOSPC');

  expect([...mockContents]).toEqual([['documents/logo.png', '1,2']]);
});

test('deleteFile accepts a missing file', async () => {
  await expect(files.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('cached files with equal names do not replace each other', async () => {
  const firstUri = await files.writeToCache('Bill.pdf', Uint8Array.of(1));
  await files.writeToCache('Bill.pdf', Uint8Array.of(2));

  expect(mockContents.get(firstUri)).toBe('1');
});

test('clearCache deletes cached files and keeps documents', async () => {
  await files.writeToCache('Bill.pdf', Uint8Array.of(1));
  await files.writeFile('logo.png', Uint8Array.of(2));

  await files.clearCache();

  expect([...mockContents.keys()]).toEqual(['documents/logo.png']);
});

test("clearCache deletes the camera's own copy of a photo", async () => {
  mockContents.set('cache/ImagePicker/original.jpg', '1');

  await files.clearCache();

  expect([...mockContents.keys()]).toEqual([]);
});
