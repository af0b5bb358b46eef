import { createWhatsAppUrl, formatPhone, getWhatsAppNumber, parsePhone } from './phones';

test.each([
  ['9100012345', '919100012345'],
  ['+91 81234 56789', '918123456789'],
  ['08123456789', '918123456789'],
])('failure case 18: %s has the WhatsApp number %s', (text, expected) => {
  expect(getWhatsAppNumber(parsePhone(text) ?? '')).toBe(expected);
});

test.each(['91-81234-56789', '८१२३४५६७८९', '\u202A+91 81234 56789\u202C'])('%s is read', (text) => {
  expect(parsePhone(text)).toBe('8123456789');
});

test.each(['812345678', '81234567890', '+91 81234 567', '+44 8123456789', '81234x6789', ''])(
  '"%s" is refused',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('a phone number is shown in two groups', () => {
  expect(formatPhone('8123456789')).toBe('81234 56789');
});

test('a WhatsApp URL keeps its text in one parameter', () => {
  const text = 'A & B #1 +₹5\n100%';
  const { searchParams } = new URL(createWhatsAppUrl('8123456789', text));
  expect(Object.fromEntries(searchParams)).toEqual({ phone: '918123456789', text });
});
