import type { Control, UseFormReturn } from 'react-hook-form';

import type { VisitFormValues, VisitInput } from '../visitSchema';

export type VisitForm = UseFormReturn<VisitFormValues, unknown, VisitInput>;
export type VisitControl = Control<VisitFormValues, unknown, VisitInput>;
