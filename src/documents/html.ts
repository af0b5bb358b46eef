import { insertNoBreakSpaces } from '@/domain/text';

/** Markup that the `html` tag produced, and that it therefore does not escape again. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeText(insertNoBreakSpaces(String(value)));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** Escapes every interpolated string. iOS runs the scripts of a page that it prints. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
