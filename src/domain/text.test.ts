import { createFileName, insertNoBreakSpaces } from './text';

test.each([
  [['Bill GV/27/1', 'Ramesh Patil'], 'Bill-GV-27-1-Ramesh-Patil.pdf'],
  [['../../a?b#c%20'], 'a-b-c-20.pdf'],
  [['किरण शिंदे', ''], 'किरण-शिंदे.pdf'],
  [['///'], 'file.pdf'],
])('%j is named %s', (parts, expected) => {
  expect(createFileName(parts, 'pdf')).toBe(expected);
});

test.each([
  ['Sangola · Grape', 'Sangola_· Grape'],
  ['Urea · 45 kg bag', 'Urea_· 45_kg bag'],
  ['Day 42 · East plot', 'Day_42_· East plot'],
  ['Irrigate for 2 hours', 'Irrigate for 2 hours'],
])('"%s" gets no-break spaces as in "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text).replaceAll('\u00A0', '_')).toBe(expected);
});

test('a file name fits in 255 bytes', () => {
  expect(Buffer.byteLength(createFileName(['श'.repeat(400)], 'pdf'))).toBeLessThanOrEqual(255);
});
