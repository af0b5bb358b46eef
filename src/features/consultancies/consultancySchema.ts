import { z } from 'zod';

import { formatAmountInput } from '@/domain/money';
import {
  CONSULTANCY_STATUSES,
  type CalendarDate,
  type Consultancy,
  type SeasonCycle,
} from '@/domain/records';
import {
  allowEmpty,
  amountSchema,
  createIntegerSchema,
  createSelectionSchema,
  dateSchema,
  notesSchema,
} from '@/forms/fields';

const MAX_VISITS_INCLUDED = 999;

export const consultancySchema = z
  .object({
    id: z.string(),
    baseOpId: z.string().nullable(),
    farmerId: createSelectionSchema('farmers.choose'),
    cycleId: z.string().nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
    fee: amountSchema,
    visitsIncluded: allowEmpty(createIntegerSchema(0, MAX_VISITS_INCLUDED)),
    status: z.enum(CONSULTANCY_STATUSES),
    notes: notesSchema,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'consultancies.form.endBeforeStart',
  });

export type ConsultancyFormValues = z.input<typeof consultancySchema>;
export type ConsultancyInput = z.output<typeof consultancySchema>;

interface NewConsultancy {
  id: string;
  farmerId: string | null;
  activeCycle: SeasonCycle | null;
  today: CalendarDate;
}

/** A new consultancy runs from today to the active cycle's harvest, when that is still ahead. */
export function getNewConsultancyValues({
  id,
  farmerId,
  activeCycle,
  today,
}: NewConsultancy): ConsultancyFormValues {
  const harvestDate = activeCycle?.expectedHarvestDate;
  return {
    id,
    baseOpId: null,
    farmerId,
    cycleId: activeCycle?.id ?? null,
    startDate: today,
    endDate: harvestDate && harvestDate >= today ? harvestDate : null,
    fee: '',
    visitsIncluded: '',
    status: 'active',
    notes: '',
  };
}

export function getStoredConsultancyValues(consultancy: Consultancy): ConsultancyFormValues {
  return {
    id: consultancy.id,
    baseOpId: consultancy.lastOpId,
    farmerId: consultancy.farmerId,
    cycleId: consultancy.cycleId,
    startDate: consultancy.startDate,
    endDate: consultancy.endDate,
    fee: formatAmountInput(consultancy.fee),
    visitsIncluded: consultancy.visitsIncluded?.toString() ?? '',
    status: consultancy.status,
    notes: consultancy.notes,
  };
}
