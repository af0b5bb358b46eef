import type { Clinic, Language } from './records';

export const REMINDER_PLACEHOLDERS = ['farmer', 'billNo', 'balance', 'dueDate', 'upiId'] as const;
export type ReminderValues = Record<(typeof REMINDER_PLACEHOLDERS)[number], string>;

export const REMINDER_TEMPLATE_FIELDS = {
  en: 'reminderTemplate',
  mr: 'reminderTemplateMarathi',
  hi: 'reminderTemplateHindi',
} as const satisfies Record<Language, keyof Clinic>;

const PLACEHOLDER = /\{([^{}\n]*)\}/g;

function isKnownPlaceholder(name: string): name is keyof ReminderValues {
  return REMINDER_PLACEHOLDERS.some((knownName) => knownName === name);
}

/** Returns each unknown placeholder once, with its braces. */
export function findUnknownPlaceholders(template: string): string[] {
  const placeholders = new Set(template.match(PLACEHOLDER));
  return [...placeholders].filter((placeholder) => !isKnownPlaceholder(placeholder.slice(1, -1)));
}

function isUpiLine(line: string): boolean {
  return line.match(PLACEHOLDER)?.every((placeholder) => placeholder === '{upiId}') ?? false;
}

/** Without a UPI ID, a line whose only placeholder is {upiId} is omitted. */
export function fillReminderTemplate(template: string, values: ReminderValues): string {
  return template
    .split('\n')
    .filter((line) => values.upiId !== '' || !isUpiLine(line))
    .join('\n')
    .replace(PLACEHOLDER, (placeholder, name: string) =>
      isKnownPlaceholder(name) ? values[name] : placeholder,
    );
}
