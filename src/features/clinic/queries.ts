import type { RecordRow } from '@/database/entities';
import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import { readClinicLogo } from '@/sync/mediaDownloads';

export interface ClinicSettings {
  clinic: RecordRow<'clinic'>;
  logoDataUri: string | null;
}

/** Null until the first sync delivers the clinic. */
export async function getClinicSettings(context: MemberContext): Promise<ClinicSettings | null> {
  const clinic = await findRecord(context.database, 'clinic', context.clinicId);
  return clinic && { clinic, logoDataUri: await readClinicLogo(context) };
}
