import { convertToLatinDigits } from './numbers';

const COUNTRY_CODE = '91';

/** Returns the ten digits of a typed number, or null when it is not a phone number. */
export function parsePhone(text: string): string | null {
  // Contact apps copy numbers with direction marks around them.
  const compactText = convertToLatinDigits(text).replace(/[\s()\u2010-\u2015\u202A-\u202E-]/g, '');
  return /^(?:\+91|91|0)?(\d{10})$/.exec(compactText)?.[1] ?? null;
}

/** "9000000000" gives "90000 00000". Any other text is returned unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{5})(\d{5})$/, '$1 $2');
}

export function getWhatsAppNumber(phone: string): string {
  return COUNTRY_CODE + phone;
}

export function createWhatsAppUrl(phone: string, text = ''): string {
  const chatUrl = `whatsapp://send?phone=${getWhatsAppNumber(phone)}`;
  return text === '' ? chatUrl : `${chatUrl}&text=${encodeURIComponent(text)}`;
}

export function createCallUrl(phone: string): string {
  return `tel:+${COUNTRY_CODE}${phone}`;
}
