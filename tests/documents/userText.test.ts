import { createBillDocument } from '@/documents/billDocument';
import { getMonogram } from '@/documents/page';
import { createReceiptDocument } from '@/documents/receiptDocument';
import { createStatementDocument } from '@/documents/statementDocument';
import { createVisitDocument } from '@/documents/visitDocument';

import { buildBillInput, buildReceiptInput, buildStatementInput, buildVisitInput } from './samples';

const MARKUP = '"><script>../a&b</script>';
const TEXT_FIELDS = new Set([
  'address',
  'consultantName',
  'crop',
  'description',
  'label',
  'name',
  'note',
  'number',
  'observations',
  'packSize',
  'plotName',
  'receivedByName',
  'reference',
  'seasonLabel',
  'text',
  'upiId',
  'village',
]);

/** Replaces every text that a member can type, at any depth, with MARKUP. */
function insertMarkup<Input>(input: Input): Input {
  if (typeof input !== 'object' || input === null) return input;
  const children = input instanceof Map ? [...input.values()] : Object.values(input);
  children.forEach(insertMarkup);
  const fields = Object.keys(input).filter((field) => TEXT_FIELDS.has(field));
  return Object.assign(input, ...fields.map((field) => ({ [field]: MARKUP })));
}

describe.each([
  ['visit report', () => createVisitDocument(insertMarkup(buildVisitInput()))],
  ['bill', () => createBillDocument(insertMarkup(buildBillInput()))],
  ['receipt', () => createReceiptDocument(insertMarkup(buildReceiptInput()))],
  ['statement', () => createStatementDocument(insertMarkup(buildStatementInput()))],
])('a %s with markup in every text', (_name, createDocument) => {
  test('escapes it', () => {
    const { html } = createDocument();

    expect(html).toContain('&#60;script&#62;../a&#38;b');
    expect(html).not.toContain('<script');
  });

  test('escapes it only once', () => {
    expect(createDocument().html).not.toMatch(/&#38;(#|lt;|gt;|amp;|quot;)/);
  });

  test('has a file name of letters, digits and hyphens', () => {
    expect(createDocument().fileName).toMatch(/^[\w-]+\.pdf$/);
  });
});

test('a monogram does not split a letter of two UTF-16 units', () => {
  expect(getMonogram('𝗚reen valley')).toBe('𝗚V');
});
