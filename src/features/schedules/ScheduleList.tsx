import type { ReactElement } from 'react';

import type { Schedule } from '@/domain/schedule';

import { ScheduleCards } from './cards/ScheduleCards';
import type { ScheduleCycle } from './timeline';

interface ScheduleListProps {
  schedule: Schedule;
  cycle: ScheduleCycle | null;
}

/** A visit's schedule, read-only. Renders nothing when it is empty. */
export function ScheduleList({ schedule, cycle }: ScheduleListProps): ReactElement {
  return <ScheduleCards schedule={schedule} timeline={{ kind: 'dates', cycle }} />;
}
