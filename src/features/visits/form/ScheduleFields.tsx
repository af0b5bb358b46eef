import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, useField } from '@/components';
import { getLocalDate } from '@/domain/dates';
import type { Schedule } from '@/domain/schedule';
import { PurchaseInputs } from '@/features/schedules/PurchaseInputs';
import { ScheduleEditor } from '@/features/schedules/ScheduleEditor';
import { useLocalQuery } from '@/store/useLocalQuery';

import { getVisitCycle } from '../visitCycle';
import type { VisitFormValues, VisitInput } from '../visitSchema';
import type { VisitControl } from './types';

/** Subscribes only to the fields that it reads, so typing elsewhere does not rerender the lines. */
export function ScheduleFields({ control }: { control: VisitControl }): ReactElement {
  const { t } = useTranslation();
  const [visitId, farmerId, scheduledAt] = useWatch({
    control,
    name: ['id', 'farmerId', 'scheduledAt'],
  });
  const schedule = useField<Schedule, VisitFormValues, VisitInput>({
    control,
    name: 'schedule',
    label: t('visits.detail.schedule'),
    isLabelHidden: true,
  });
  const { field: purchase } = useController({ control, name: 'purchase' });
  const visitDate = getLocalDate(scheduledAt);
  const { data: cycle = null } = useLocalQuery(
    getVisitCycle,
    { visitId, farmerId, visitDate },
    { keepsPreviousData: true },
  );

  return (
    <>
      <FieldFrame {...schedule.frameProps}>
        <ScheduleEditor
          value={schedule.value}
          onChange={schedule.setValue}
          farmerId={farmerId}
          visitId={visitId}
          visitDate={visitDate}
          cycle={cycle}
        />
      </FieldFrame>
      <PurchaseInputs
        value={purchase.value}
        onChange={purchase.onChange}
        lines={schedule.value.lines}
        farmerId={farmerId}
      />
    </>
  );
}
