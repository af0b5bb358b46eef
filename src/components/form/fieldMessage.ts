import type { ParseKeys, TFunction } from 'i18next';

import { i18n } from '@/i18n';

const SEPARATOR = '|';

type MessageParameters = Record<string, string | number>;

/** Packs a translation key and its parameters into the string that zod takes as a message. */
export function formatFieldMessage(key: ParseKeys, parameters?: MessageParameters): string {
  return parameters ? `${key}${SEPARATOR}${JSON.stringify(parameters)}` : key;
}

/** A message that is not a key, such as one of zod's English defaults, becomes a general one. */
export function translateFieldMessage(t: TFunction, message: string): string {
  const [key = '', ...rest] = message.split(SEPARATOR);
  const parameters = rest.length > 0 ? (JSON.parse(rest.join(SEPARATOR)) as MessageParameters) : {};
  if (!i18n.exists(key, parameters)) return t('common.invalidValue');
  return t(key, { ...parameters, defaultValue: key });
}
