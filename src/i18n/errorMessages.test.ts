import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getCodeMessageKey } from './errorMessages';

const PHONE_CODES = ['no_connection', 'invalid_reply', 'file_missing', 'lost_in_restore'];

function readServerCodes() {
  const source = readFileSync(path.join(__dirname, '../../server/common/error_codes.py'), 'utf8');
  return source.match(/(?<=^ {4}[A-Z_]+ = ")\w+/gm) ?? [];
}

function listCodesWithoutMessage(codes: string[]) {
  return codes.filter((code) => getCodeMessageKey(code) === 'errors.unknown');
}

test('every error code of the server has a message', () => {
  const serverCodes = readServerCodes();

  expect(serverCodes).toContain('payment_exceeds_balance');
  expect(listCodesWithoutMessage(serverCodes)).toEqual([]);
});

test('every error code of the phone has a message', () => {
  expect(listCodesWithoutMessage(PHONE_CODES)).toEqual([]);
});

test('a code from a newer server gets the general message', () => {
  expect(getCodeMessageKey('crop_not_licensed')).toBe('errors.unknown');
});
