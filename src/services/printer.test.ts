import { printToFileAsync } from 'expo-print';

import { waitUntil } from '../../tests/support/waitUntil';
import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./files', () => ({
  moveToCache: async (_uri: string, fileName: string) => `file:///cache/${fileName}`,
}));
jest.mock('./printFonts', () => ({
  readPrintFonts: async () => [{ family: 'Mukta', weight: 400, base64: 'AAEA' }],
}));

const printToFile = jest.mocked(printToFileAsync);
const NEVER_SETTLED = new Promise<never>(() => {});

function createPrinterWithTimers() {
  const timers = new Set<() => void>();
  const printer = createPrinter({
    getNow: () => new Date(),
    startTimer(callback) {
      timers.add(callback);
      return () => timers.delete(callback);
    },
  });
  return { printer, timers };
}

beforeEach(() => {
  printToFile.mockReset().mockResolvedValue({ uri: 'file:///Print/uuid.pdf', numberOfPages: 1 });
});

test('prints on A4 pages', async () => {
  await createPrinterWithTimers().printer.printToPdf('<p>Bill</p>', 'Bill.pdf');

  expect(printToFile).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842 }));
});

test('embeds the fonts in the head of the page', async () => {
  await createPrinterWithTimers().printer.printToPdf('<head></head><p>Bill</p>', 'Bill.pdf');

  expect(printToFile.mock.calls[0]?.[0]?.html).toMatch(/Mukta.*base64,AAEA.*<\/head>/s);
});

test('returns the PDF under the requested name', async () => {
  const file = await createPrinterWithTimers().printer.printToPdf('<p>Bill</p>', 'Bill.pdf');

  expect(file).toEqual({
    uri: 'file:///cache/Bill.pdf',
    name: 'Bill.pdf',
    mimeType: 'application/pdf',
  });
});

test('starts no render while another one runs', async () => {
  const { printer } = createPrinterWithTimers();
  printToFile.mockReturnValueOnce(NEVER_SETTLED);

  void printer.printToPdf('first', 'first.pdf');
  void printer.printToPdf('second', 'second.pdf');
  await new Promise(setImmediate);

  expect(printToFile).toHaveBeenCalledTimes(1);
});

test('a render that times out fails and lets the next one run', async () => {
  const { printer, timers } = createPrinterWithTimers();
  printToFile.mockReturnValueOnce(NEVER_SETTLED);
  const first = printer.printToPdf('first', 'first.pdf');
  const second = printer.printToPdf('second', 'second.pdf');

  await waitUntil(() => expect(timers.size).toBe(1));
  for (const fireTimer of [...timers]) fireTimer();

  await expect(first).rejects.toThrow('did not finish');
  await expect(second).resolves.toMatchObject({ name: 'second.pdf' });
});
