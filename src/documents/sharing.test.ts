import { createTestDevice } from '../../tests/support/device';
import { sendWhatsAppText, sharePdf } from './sharing';

const DOCUMENT = { html: '<p>Bill</p>', fileName: 'Bill-7.pdf' };
const PHONE = '8123456789';

describe('sharePdf', () => {
  test("opens the farmer's chat with the file", async () => {
    const device = createTestDevice();

    expect(await sharePdf(device.services, DOCUMENT, { phone: PHONE })).toBe('whatsApp');
    expect(device.sharing.events).toMatchObject([
      { type: 'whatsAppChat', whatsAppNumber: '918123456789', file: { name: 'Bill-7.pdf' } },
    ]);
  });

  test.each([
    ['the farmer has no phone', { phone: '' }, {}],
    ['the caller asks for it', { phone: PHONE, forceShareSheet: true }, {}],
    ['WhatsApp is not installed', { phone: PHONE }, { isWhatsAppInstalled: false }],
    ['the platform cannot target a chat', { phone: PHONE }, { canTargetChat: false }],
  ])('opens the share sheet when %s', async (_name, options, sharingState) => {
    const device = createTestDevice();
    Object.assign(device.sharing, sharingState);

    expect(await sharePdf(device.services, DOCUMENT, options)).toBe('shareSheet');
    expect(device.sharing.events).toMatchObject([{ files: [{ name: 'Bill-7.pdf' }] }]);
  });

  test('opens the share sheet when the chat fails to open', async () => {
    const device = createTestDevice();
    const shareToWhatsAppChat = () => Promise.reject(new Error('No activity found'));
    const sharing = { ...device.sharing, shareToWhatsAppChat };

    await sharePdf({ ...device.services, sharing }, DOCUMENT, { phone: PHONE });

    expect(device.sharing.events).toMatchObject([{ type: 'files' }]);
  });

  test('rejects when printing fails', async () => {
    const device = createTestDevice();
    device.printer.isFailing = true;

    await expect(sharePdf(device.services, DOCUMENT, { phone: PHONE })).rejects.toThrow('Printing');
  });
});

describe('sendWhatsAppText', () => {
  test("opens the farmer's chat with the text", async () => {
    const device = createTestDevice();

    await sendWhatsAppText(device.services, PHONE, 'Bill 7');

    expect(device.sharing.events).toEqual([
      { type: 'url', url: 'whatsapp://send?phone=918123456789&text=Bill%207' },
    ]);
  });

  test.each([
    ['the farmer has no phone', '', true],
    ['WhatsApp is not installed', PHONE, false],
  ])('opens the share sheet when %s', async (_name, phone, isWhatsAppInstalled) => {
    const device = createTestDevice();
    device.sharing.isWhatsAppInstalled = isWhatsAppInstalled;

    await sendWhatsAppText(device.services, phone, 'Bill 7');

    expect(device.sharing.events).toEqual([{ type: 'text', text: 'Bill 7' }]);
  });
});
