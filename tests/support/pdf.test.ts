import createQrCode from 'qrcode-generator';

import { readSampleImage } from '../../dev/stand-ins/pickers';
import { decodeQrCode, printHtmlToPdf, readPdf, renderPdfPages } from './pdf';

test('readPdf returns the text of each page and counts the images', async () => {
  const logo = `<img src="data:image/png;base64,${readSampleImage('logo.png').toString('base64')}">`;
  const pdf = await printHtmlToPdf(`${logo}<p>First</p><p style="break-before: page">Second</p>`);

  expect(await readPdf(pdf)).toMatchObject({ pages: ['First', 'Second'], imageCount: 1 });
});

test('a QR code is readable on a rendered page', async () => {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData('upi://pay?pa=clinic@upi');
  qrCode.make();

  const pages = await renderPdfPages(await printHtmlToPdf(qrCode.createSvgTag(4)));

  expect(pages.map(decodeQrCode)).toEqual(['upi://pay?pa=clinic@upi']);
});
