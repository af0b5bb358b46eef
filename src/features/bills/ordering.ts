import { desc, eq, sql } from 'drizzle-orm';

import { bills } from '@/database/tables/bills';

/** Within one date, drafts lead, and "GV-10" comes before "GV-9". */
export const LATEST_BILLS_FIRST = [
  desc(bills.issueDate),
  desc(eq(bills.number, bills.draftNumber)),
  desc(sql`length(${bills.number})`),
  desc(bills.number),
];
