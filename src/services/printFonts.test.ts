import { readPrintFonts } from './printFonts';

const mockReadBase64 = jest.fn<Promise<string>, [uri: string]>();

jest.mock('@expo-google-fonts/mukta/400Regular', () => ({ Mukta_400Regular: 1 }));
jest.mock('@expo-google-fonts/mukta/700Bold', () => ({ Mukta_700Bold: 2 }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ localUri: `file:///${moduleId}.ttf` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ base64: () => mockReadBase64(uri) })),
}));

test('reads the regular and the bold weight from their local files', async () => {
  mockReadBase64.mockImplementation(async (uri) => `bytes of ${uri}`);

  expect(await readPrintFonts()).toEqual([
    { family: 'Mukta', weight: 400, base64: 'bytes of file:///1.ttf' },
    { family: 'Mukta', weight: 700, base64: 'bytes of file:///2.ttf' },
  ]);
});

test('returns no faces when a file is unreadable', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockReadBase64.mockRejectedValue(new Error('ENOENT'));

  expect(await readPrintFonts()).toEqual([]);
});
