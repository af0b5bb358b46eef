import type { CalendarDate } from '@/domain/records';
import type { Schedule } from '@/domain/schedule';

import type { ScheduleCycle } from '../timeline';

/** The visit form's schedule, which a copied visit or a template is added to. */
export interface EditedVisit {
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  farmerId: string | null;
  visitId: string;
  visitDate: CalendarDate;
  cycle: ScheduleCycle | null;
  /** The cycle's crop, or else the farmer's. Empty when it is unknown. */
  crop: string;
}
