import { ImageManipulator } from 'expo-image-manipulator';

import { deleteCachedFile } from './files';
import { encodeLogo, encodePhoto } from './imageEncoding';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('./files', () => ({
  moveToCache: async (uri: string) => uri,
  deleteCachedFile: jest.fn(),
}));

let unreleasedCount = 0;

function createSharedObject() {
  unreleasedCount += 1;
  return { release: () => (unreleasedCount -= 1) };
}

/** In this fake, a URI such as "4000x3000.heic" states the size and format of its image. */
function createContext(uri: string) {
  let [width = 0, height = 0] = uri.split(/[x.]/).map(Number);
  return {
    ...createSharedObject(),
    resize(size: { width?: number; height?: number }) {
      const scale = size.width ? size.width / width : size.height! / height;
      [width, height] = [Math.round(width * scale), Math.round(height * scale)];
    },
    renderAsync: async () => ({
      ...createSharedObject(),
      width,
      height,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `${width}x${height}.${format}`,
      }),
    }),
  };
}

beforeEach(() => {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createContext as never);
});

test.each([
  ['4000x3000.heic', '1600x1200.jpeg', '400x300.jpeg'],
  ['3000x4000.jpeg', '1200x1600.jpeg', '300x400.jpeg'],
  ['800x600.png', '800x600.jpeg', '400x300.jpeg'],
])('encodes the photo %s as %s with the thumbnail %s', async (sourceUri, uri, thumbnailUri) => {
  expect(await encodePhoto(sourceUri)).toEqual({ uri, thumbnailUri });
});

test("deletes the picker's copy of a photo", async () => {
  await encodePhoto('5000x4000.heic');

  expect(deleteCachedFile).toHaveBeenLastCalledWith('5000x4000.heic');
});

test('encodes a logo as PNG', async () => {
  expect(await encodeLogo('2048x1024.heic')).toMatchObject({ uri: '512x256.png' });
});

test('releases every native object', async () => {
  await encodePhoto('4000x3000.heic');

  expect(unreleasedCount).toBe(0);
});
