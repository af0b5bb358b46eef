/**
 * Turns a field's value into lines of text. The sync log holds payloads as they were sent, so a
 * value that fails its schema is shown verbatim.
 */
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isCalendarDate } from '@/domain/dates';
import { APPLICATION_METHODS, DOSE_BASES, DOSE_UNITS } from '@/domain/records';
import { joinParts } from '@/domain/text';
import type { Formatter } from '@/i18n/formatter';
import { en } from '@/i18n/locales/en';

import type { References } from './references';

export interface FormatContext {
  t: TFunction;
  format: Formatter;
  references: References;
}

/** One item of a list, such as a product with its dose, date and method. */
export interface ListItemLine {
  title: string;
  value?: string;
  detail?: string;
}

export type ValueLine = string | ListItemLine;

/** Returns no lines for an empty value, and one line per item for a list. */
export type ValueFormatter = (value: unknown, context: FormatContext) => ValueLine[];

export function formatVerbatim(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function defineFormatter<Value>(
  schema: z.ZodType<Value>,
  formatValue: (value: Value, context: FormatContext) => ValueLine,
): ValueFormatter {
  return (value, context) => {
    if (value === undefined || value === null || value === '') return [];
    const result = schema.safeParse(value);
    return [result.success ? formatValue(result.data, context) : formatVerbatim(value)];
  };
}

function defineListFormatter<Item>(
  itemSchema: z.ZodType<Item>,
  formatItem: (item: Item, context: FormatContext) => ListItemLine,
): ValueFormatter {
  const formatter = defineFormatter(itemSchema, formatItem);
  return (value, context) => [value].flat().flatMap((item) => formatter(item, context));
}

type EnumName =
  | 'anchorType'
  | 'billStatus'
  | 'consultancyStatus'
  | 'cycleStatus'
  | 'discountType'
  | 'languageName'
  | 'paymentMethod'
  | 'visitStatus'
  | 'visitType';

export function defineEnumFormatter(enumName: EnumName): ValueFormatter {
  return defineFormatter(z.enum(Object.keys(en.common[enumName])), (value, { t }) =>
    t(`common.${enumName}.${value}`, { defaultValue: value }),
  );
}

const decimalSchema = z.string().regex(/^\d+(\.\d+)?$/);
const dateSchema = z.string().refine(isCalendarDate);
const methodSchema = z.enum(APPLICATION_METHODS);
const timingSchema = z.union([
  z.object({ scheduledDate: dateSchema }),
  z.object({ dayNumber: z.int() }),
]);

function formatTiming(timing: z.infer<typeof timingSchema>, format: Formatter): string {
  return 'dayNumber' in timing
    ? format.formatDayNumber(timing.dayNumber)
    : format.formatShortDate(timing.scheduledDate);
}

function getName(id: string, { t, references }: FormatContext): string {
  return references.names[id] ?? t('sync.values.unknown');
}

const productLineSchema = z.object({
  variantId: z.string(),
  dose: decimalSchema,
  unit: z.enum(DOSE_UNITS),
  doseBasis: z.enum(DOSE_BASES).nullable().default(null),
  method: methodSchema,
  mixGroup: z.int().nullable().default(null),
  note: z.string().optional(),
});

const billLineSchema = z.object({ description: z.string(), qty: decimalSchema, rate: z.int() });

export const valueFormatters = {
  text: defineFormatter(z.string(), (text) => text),
  number: defineFormatter(z.union([decimalSchema, z.int()]), (value, { format }) =>
    format.formatNumber(value),
  ),
  area: defineFormatter(decimalSchema, (acres, { format }) => format.formatArea(acres)),
  money: defineFormatter(z.int(), (amount, { format }) => format.formatMoney(amount)),
  date: defineFormatter(dateSchema, (date, { format }) => format.formatDate(date)),
  instant: defineFormatter(z.iso.datetime({ offset: true }), (instant, { format }) =>
    format.formatDateTime(instant),
  ),
  flag: defineFormatter(z.boolean(), (isSet, { t }) =>
    t(isSet ? 'sync.values.yes' : 'sync.values.no'),
  ),
  reference: defineFormatter(z.string(), getName),
  consultancy: defineFormatter(z.string(), (id, { t, format, references }) => {
    const period = references.periods[id];
    return period ? format.formatDateRange(period) : t('sync.values.unknown');
  }),
  productLines: defineListFormatter(productLineSchema.and(timingSchema), (line, context) => ({
    title: getName(line.variantId, context),
    value: context.format.formatDose(line),
    detail: joinParts([
      formatTiming(line, context.format),
      context.format.formatMethod(line.method),
      line.mixGroup !== null && context.t('sync.values.mixGroup', { number: line.mixGroup }),
      line.note,
    ]),
  })),
  instructions: defineListFormatter(
    z.object({ text: z.string() }).and(timingSchema),
    (instruction, { format }) => ({
      title: instruction.text,
      detail: formatTiming(instruction, format),
    }),
  ),
  billLines: defineListFormatter(billLineSchema, ({ description, qty, rate }, { format }) => ({
    title: description,
    value: `${format.formatNumber(qty)} × ${format.formatMoney(rate)}`,
  })),
  waterVolumes: defineListFormatter(
    z.object({ method: methodSchema, litresPerAcre: decimalSchema }),
    ({ method, litresPerAcre }, { t, format }) => ({
      title: format.formatMethod(method),
      value: t('sync.values.litresPerAcre', { litres: format.formatNumber(litresPerAcre) }),
    }),
  ),
  intervals: defineListFormatter(
    z.object({ crop: z.string(), days: z.int() }),
    ({ crop, days }, { t }) => ({ title: crop, value: t('sync.values.dayCount', { count: days }) }),
  ),
};
