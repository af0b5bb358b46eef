import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { i18n } from '@/i18n';
import { en } from '@/i18n/locales/en';

import { IMPORT_FIELDS } from './importFields';
import { formatProblem } from './messages';

function listMatches(serverFileName: string, pattern: RegExp) {
  const path = join(__dirname, '../../../server/spreadsheets/importing', serverFileName);
  return Array.from(readFileSync(path, 'utf8').matchAll(pattern), ([, match]) => match);
}

test('every problem code of the server has a message', () => {
  const codes = listMatches('problems.py', /^ {4}[A-Z_]+ = "(\w+)"$/gm);

  expect(Object.keys(en.spreadsheets.problems).sort()).toEqual(codes.sort());
});

test('the app offers the fields of the server', () => {
  const fields = listMatches('fields.py', /"(\w+)": ImportField/g);

  expect([...IMPORT_FIELDS.farmers, ...IMPORT_FIELDS.catalog]).toEqual(fields);
});

test('a code from a newer server gets the general message', () => {
  const problem = { code: 'new', row: 2, column: 'A', field: 'name', value: 'x', otherRow: null };

  expect(formatProblem(i18n.getFixedT('en'), problem)).toBe('“x” cannot be saved. Type it again.');
});
