import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import { getLanguage } from '@/i18n/language';
import { readClinicLogo } from '@/sync/mediaDownloads';

import type { DocumentInput } from './context';

/** Reads what every PDF prints, with no network. Null when the clinic or the farmer is missing. */
export async function loadDocumentBase(
  context: MemberContext,
  { farmerId }: { farmerId: string },
): Promise<DocumentInput | null> {
  const clinic = await findRecord(context.database, 'clinic', context.clinicId);
  const farmer = await findRecord(context.database, 'farmer', farmerId);
  if (clinic === null || farmer === null) return null;
  return { clinic, farmer, appLanguage: getLanguage(), logoDataUri: await readClinicLogo(context) };
}
