import { shareAsync } from 'expo-sharing';
import { Linking, Platform, TurboModuleRegistry } from 'react-native';
import ShareLibrary from 'react-native-share';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({
  Linking: { openURL: jest.fn() },
  Platform: {},
  TurboModuleRegistry: { get: jest.fn() },
}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn(), isPackageInstalled: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const PDF = { uri: 'file:///cache/Bill.pdf', name: 'Bill.pdf', mimeType: 'application/pdf' };
const PHOTOS = ['1.jpg', '2.jpg'].map((name) => ({
  uri: `file:///cache/${name}`,
  name,
  mimeType: 'image/jpeg',
}));

function configurePhone({ os = 'android', packages = ['com.whatsapp'], isExpoGo = false } = {}) {
  jest.resetAllMocks();
  Object.assign(Platform, { OS: os });
  jest.mocked(TurboModuleRegistry.get).mockReturnValue(isExpoGo ? null : {});
  jest.mocked(ShareLibrary.isPackageInstalled).mockImplementation(async (name) => ({
    isInstalled: packages.includes(name),
    message: '',
  }));
}

test.each([
  ['Android with WhatsApp', {}, true],
  ['Android without WhatsApp', { packages: [] }, false],
  ['Expo Go', { isExpoGo: true }, false],
  ['iOS', { os: 'ios' }, false],
])('canShareToWhatsAppChat on %s', async (_name, phone, expected) => {
  configurePhone(phone);

  expect(await sharing.canShareToWhatsAppChat()).toBe(expected);
});

test.each([
  ['com.whatsapp', 'whatsapp'],
  ['com.whatsapp.w4b', 'whatsappbusiness'],
])('sends a file to one chat in %s', async (packageName, social) => {
  configurePhone({ packages: [packageName] });

  await sharing.shareToWhatsAppChat(PDF, '915000012301');

  expect(ShareLibrary.shareSingle).toHaveBeenCalledWith({
    social,
    url: PDF.uri,
    type: 'application/pdf',
    whatsAppNumber: '915000012301',
  });
});

test('refuses to send to a chat without WhatsApp', async () => {
  configurePhone({ packages: [] });

  await expect(sharing.shareToWhatsAppChat(PDF, '915000012301')).rejects.toThrow('WhatsApp');
});

test('shares several files in one sheet that may be cancelled', async () => {
  configurePhone();

  await sharing.shareFiles(PHOTOS);

  expect(ShareLibrary.open).toHaveBeenCalledWith({
    urls: ['file:///cache/1.jpg', 'file:///cache/2.jpg'],
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

test('shares files one by one in Expo Go', async () => {
  configurePhone({ isExpoGo: true });

  await sharing.shareFiles(PHOTOS);

  expect(jest.mocked(shareAsync).mock.calls.map(([uri]) => uri)).toEqual([
    'file:///cache/1.jpg',
    'file:///cache/2.jpg',
  ]);
});

test('openUrl resolves to false when no app opens the URL', async () => {
  configurePhone();
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  expect(await sharing.openUrl('whatsapp://send')).toBe(false);
});
