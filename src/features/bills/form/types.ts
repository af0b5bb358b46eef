import type { UseFormReturn } from 'react-hook-form';

import type { BillFormValues, BillInput } from '../billSchema';

export type BillFormState = UseFormReturn<BillFormValues, unknown, BillInput>;
