import { z } from 'zod';

const dataSchema = z.record(z.string(), z.unknown());
const sheetDraftSchema = z.object({ target: dataSchema, values: dataSchema });
const formDraftSchema = z.object({
  routeName: z.string(),
  params: dataSchema,
  values: dataSchema,
  sheet: sheetDraftSchema.nullish(),
});

/** The unconfirmed values of a form's open sheet. `target` says which sheet it is. */
export type SheetDraft = z.infer<typeof sheetDraftSchema>;

/** A form's unsaved values, with the route that reopens it. */
export type FormDraft = z.infer<typeof formDraftSchema>;

export function parseFormDraft(value: unknown): FormDraft | null {
  return formDraftSchema.safeParse(value).data ?? null;
}

function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1));
  return Object.fromEntries(entries);
}

/** A form has one draft per set of params, whatever their order. */
export function getDraftKey(routeName: string, params: object): string {
  return `${routeName}:${JSON.stringify(params, sortKeys)}`;
}
