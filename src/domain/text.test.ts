import { createFileName } from './text';

test.each([
  [['Bill GV/27/1', 'Ramesh Patil'], 'Bill-GV-27-1-Ramesh-Patil.pdf'],
  [['../../a?b#c%20'], 'a-b-c-20.pdf'],
  [['किरण शिंदे', ''], 'किरण-शिंदे.pdf'],
  [['///'], 'file.pdf'],
])('%j is named %s', (parts, expected) => {
  expect(createFileName(parts, 'pdf')).toBe(expected);
});

test('a file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(createFileName(['श'.repeat(400)], 'pdf'))).toBeLessThanOrEqual(255);
});
