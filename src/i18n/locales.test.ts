import { en } from './locales/en';
import { hi } from './locales/hi';
import { mr } from './locales/mr';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenMessages(value as object, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      [...new Set(text.match(/\{+\w+\}+/g))].sort(),
    ]),
  );
}

describe.each([
  ['mr', mr],
  ['hi', hi],
])('the %s messages', (_language, messages) => {
  test('have the keys and placeholders of the English messages', () => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  });

  test('use Latin digits', () => {
    expect(flattenMessages(messages).filter(([, text]) => /[०-९]/.test(text))).toEqual([]);
  });

  test('have no empty text', () => {
    expect(flattenMessages(messages).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
