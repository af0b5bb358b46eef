import { createVisitDocument } from '@/documents/visitDocument';
import type { Visit } from '@/domain/records';

import { printHtmlToPdf } from '../support/pdf';
import { printDocument, printToText } from './printing';
import { buildLine, buildManyLines, buildVisitInput } from './samples';

function printVisit(fields: Partial<Visit> = {}) {
  return printToText(createVisitDocument(buildVisitInput(fields)));
}

describe('the sample visit', () => {
  let text: string;
  beforeAll(async () => {
    text = await printVisit();
  });

  test.each([
    ['the clinic', 'Green Valley Agri Clinic Market Yard Road, Sangola · 98220 12345'],
    ['the plot', 'Ramesh Patil · East plot'],
    ['the day number', 'Day 42 after defoliation'],
    ['a mix group', 'Spray Mix together Spinetoram 11.7 SC 1 ml per L Neem oil'],
    ['a date above its lines', 'Fri 5 Mar · Day 42 Product Dose Spray'],
    ['a note', 'Spray in the evening'],
    ['an instruction', 'Instruction Remove water shoots'],
    ['a purchase total', 'Spinetoram 11.7 SC 100 ml 1.8 L'],
    ['the inputs of the totals', 'Area: 4.5 acres · Spray water: 400 L per acre'],
    ['the consultant and the next visit', 'Consultant: Sneha Joshi Next visit: 17 Mar 2027'],
  ])('prints %s', (_name, expected) => {
    expect(text).toContain(expected);
  });

  test.each(['Revised', 'harvest'])('does not print "%s"', (word) => {
    expect(text).not.toContain(word);
  });
});

test('a line of 5 March prints before a line of 10 March that was entered first', async () => {
  const lines = [buildLine({ scheduledDate: '2027-03-10' }), buildLine()];
  expect(await printVisit({ lines })).toMatch(/Fri 5 Mar.*Wed 10 Mar/);
});

test('unmixed lines of one date each say "Apply separately"', async () => {
  const text = await printVisit({ lines: [buildLine(), buildLine({ variantId: 'neem' })] });
  expect(text.match(/Apply separately/g)).toHaveLength(2);
});

test('a line inside the pre-harvest interval has a warning', async () => {
  const text = await printVisit({ lines: [buildLine({ scheduledDate: '2027-07-10' })] });
  expect(text).toContain('wait 14 days after this before harvesting');
});

test("totals never come from the farmer's own area", async () => {
  const text = await printVisit({ treatedAreaAcres: null });
  expect(text).toMatch(/Purchase list Product Pack Spinetoram 11.7 SC 100 ml Neem oil/);
});

test('a line’s total comes with its inputs although its product has no total', async () => {
  const lines = [
    buildLine({ dose: '200', unit: 'ml', doseBasis: 'acre' }),
    buildLine({ dose: '50', unit: 'ppm', doseBasis: null }),
  ];
  expect(await printVisit({ lines })).toContain('Area: 4.5 acres');
});

test('a revised visit prints the date of its revision', async () => {
  const revisedAt = new Date(2027, 2, 6, 17, 45).toISOString();
  expect(await printVisit({ revisedAt })).toContain('Revised 6 Mar 2027, 5:45 pm');
});

test('a line whose variant has not synced says that its name is missing', async () => {
  const text = await printVisit({ lines: [buildLine({ variantId: 'unknown' })] });
  expect(text).toContain('Product name missing');
});

test('a visit without a cycle has no day numbers', async () => {
  const text = await printToText(createVisitDocument({ ...buildVisitInput(), cycle: null }));
  expect(text).not.toMatch(/Day \d/);
});

test("a farmer without a language gets the app's language", () => {
  const input = buildVisitInput();
  const farmer = { ...input.farmer, language: null };
  const { html } = createVisitDocument({ ...input, farmer, appLanguage: 'hi' });
  expect(html).toContain('<title>विज़िट रिपोर्ट</title>');
});

test('failure case 19: markup in an observation prints as typed', async () => {
  const observations = '<b>pH < 7 & falling';
  expect(await printVisit({ observations })).toContain(observations);
});

test('failure case 19: Devanagari reaches a page that declares UTF-8 and its language', () => {
  const { html } = createVisitDocument(buildVisitInput({}, 'mr'));
  expect(html).toMatch(/<html lang="mr">.*<meta charset="utf-8".*किरण शिंदे.*द्राक्ष/s);
});

test('a Marathi visit prints in Mukta alone', async () => {
  const pdf = await printHtmlToPdf(createVisitDocument(buildVisitInput({}, 'mr')).html);
  const fontNames = pdf.toString('latin1').match(/(?<=\/FontName \/\w+\+)[\w-]+/g);
  expect(new Set(fontNames)).toEqual(new Set(['Mukta-Regular', 'Mukta-Bold']));
});

test('failure case 20: a visit with 2 lines is one page with the logo', async () => {
  const document = createVisitDocument(buildVisitInput({ lines: buildManyLines(2) }));
  const { pages, imageCount } = await printDocument(document);
  expect({ pageCount: pages.length, imageCount }).toEqual({ pageCount: 1, imageCount: 1 });
});

describe.each([
  ['20 dates', buildManyLines(60)],
  [
    'one date',
    buildManyLines(60).map((line) => ({ ...line, scheduledDate: '2027-03-05', mixGroup: null })),
  ],
])('a visit with 60 lines on %s', (_name, lines) => {
  let pages: string[];
  beforeAll(async () => {
    ({ pages } = await printDocument(createVisitDocument(buildVisitInput({ lines }))));
  });

  function listLineNumbers(marker: string) {
    const pattern = new RegExp(`(?<=${marker} )\\d+`, 'g');
    return pages.map((page) => page.match(pattern) ?? []);
  }

  test('failure case 20: prints each line once and splits no row', () => {
    expect(listLineNumbers('Start').flat()).toHaveLength(60);
    expect(listLineNumbers('End')).toEqual(listLineNumbers('Start'));
  });

  test('every page of the schedule starts with a date and the column headings', () => {
    const schedulePages = pages.slice(1).filter((page) => page.includes('Start'));
    expect(schedulePages.filter((page) => !/^\w+ \d+ Mar.*Product\sDose/.test(page))).toEqual([]);
  });

  test('failure case 20: has no blank page', () => {
    expect(pages.filter((page) => !/Neem oil|Calcium nitrate/.test(page))).toEqual([]);
  });
});

test('ten times the lines make at most ten times the HTML', () => {
  const getLength = (lineCount: number) =>
    createVisitDocument({
      ...buildVisitInput({ lines: buildManyLines(lineCount) }),
      logoDataUri: null,
    }).html.length;
  expect(getLength(300)).toBeLessThanOrEqual(10 * getLength(30));
});
