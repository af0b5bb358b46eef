import type { MemberContext } from '@/database/types';
import { saveVisit, type SaveVisitResult } from '@/features/visits/commands';
import { getVisitFormSource, getVisitFormValues } from '@/features/visits/formValues';
import { visitSchema, type VisitFormValues } from '@/features/visits/visitSchema';
import type { RootRoutes } from '@/navigation/routes';

/** Returns the values with which the Visit Form opens. */
export async function loadVisitFormValues(
  context: MemberContext,
  params: RootRoutes['VisitForm'],
): Promise<VisitFormValues> {
  const source = await getVisitFormSource(context, params);
  if (source === null) throw new Error(`No visit has visitId ${params.visitId}.`);
  return getVisitFormValues(context, source, params);
}

/** Opens the Visit Form's values, applies `changes` and saves, without rendering. */
export async function submitVisitForm(
  context: MemberContext,
  params: RootRoutes['VisitForm'],
  changes: Partial<VisitFormValues> = {},
): Promise<{ visitId: string; result: SaveVisitResult }> {
  const values = { ...(await loadVisitFormValues(context, params)), ...changes };
  return { visitId: values.id, result: await saveVisit(context, visitSchema.parse(values)) };
}
