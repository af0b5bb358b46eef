import { z } from 'zod';

const formDraftSchema = z.object({
  routeName: z.string(),
  params: z.record(z.string(), z.unknown()),
  values: z.record(z.string(), z.unknown()),
});

/** A form's unsaved values, with the route that reopens it. */
export type FormDraft = z.infer<typeof formDraftSchema>;

export function parseFormDraft(value: unknown): FormDraft | null {
  return formDraftSchema.safeParse(value).data ?? null;
}

/** A form has one draft per set of params, whatever their order. */
export function getDraftKey(routeName: string, params: object): string {
  return `${routeName}:${JSON.stringify(params, Object.keys(params).sort())}`;
}
