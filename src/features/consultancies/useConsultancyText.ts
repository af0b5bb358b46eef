import { useTranslation } from 'react-i18next';

import type { VisitAllowance } from '@/domain/consultancies';
import { useFormat } from '@/hooks/useFormat';

import type { ConsultancySummary } from './queries';

interface ConsultancyText {
  /** A consultancy has no name of its own, so it takes its cycle's label or its period. */
  formatTitle: (summary: ConsultancySummary) => string;
  /** "4 of 12 visits", or "4 visits" without a limit. */
  formatAllowance: (allowance: VisitAllowance) => string;
}

export function useConsultancyText(): ConsultancyText {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    formatTitle: ({ consultancy, cycleLabel }) => cycleLabel ?? format.formatDateRange(consultancy),
    formatAllowance: ({ usedCount, includedCount }) =>
      includedCount === null
        ? t('consultancies.visitCount', { count: usedCount })
        : t('consultancies.visitsUsed', { usedCount, count: includedCount }),
  };
}
