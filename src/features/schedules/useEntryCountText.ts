import { useTranslation } from 'react-i18next';

import { joinParts } from '@/domain/text';

type Entries = Record<'lines' | 'instructions', readonly unknown[]>;

/** Returns a function that gives "4 products · 1 instruction". */
export function useEntryCountText(): (schedule: Entries) => string {
  const { t } = useTranslation();
  return ({ lines, instructions }) =>
    joinParts([
      lines.length > 0 && t('schedules.productCount', { count: lines.length }),
      instructions.length > 0 && t('schedules.instructionCount', { count: instructions.length }),
    ]);
}
