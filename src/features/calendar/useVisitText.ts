import { useTranslation } from 'react-i18next';

import { useSyncTagLabel } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { getFarmerDisplayName } from '@/domain/farmers';
import { getDayNumber } from '@/domain/seasons';
import { joinParts } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useCurrentMember } from '@/session/hooks';

import type { VisitSummary } from './queries';

interface VisitText {
  farmerName: string;
  time: string;
  dayNumber: number | null;
  /** Names phone advice and a colleague. Empty for the member's own field visit. */
  note: string;
  accessibilityLabel: string;
}

export function useVisitText({ visit, farmer, cycle, memberName }: VisitSummary): VisitText {
  const { t } = useTranslation();
  const format = useFormat();
  const member = useCurrentMember();
  const syncLabel = useSyncTagLabel(visit.syncStatus);
  const farmerName = getFarmerDisplayName(farmer);
  const time = format.formatTime(visit.scheduledAt);
  const dayNumber = cycle && getDayNumber(cycle, getLocalDate(visit.scheduledAt));
  const note = joinParts([
    visit.visitType === 'call' && t('common.visitType.call'),
    visit.memberId !== member.id && memberName,
  ]);
  const accessibilityLabel = joinParts([
    farmerName,
    time,
    t(`common.visitStatus.${visit.status}`),
    farmer.village,
    dayNumber !== null && format.formatDayNumber(dayNumber),
    note,
    syncLabel,
  ]);
  return { farmerName, time, dayNumber, note, accessibilityLabel };
}
