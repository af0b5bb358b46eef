import { findRecord } from '@/database/rows';
import type { MemberContext } from '@/database/types';
import type { Bill } from '@/domain/records';
import { getConsultancyDetail, type ConsultancyDetail } from '@/features/consultancies/queries';

export interface BillFormSource {
  editedBill: Bill | null;
  consultancyDetail: ConsultancyDetail | null;
}

/** Returns null when the bill, the consultancy or the farmer that the arguments name is gone. */
export async function getBillFormSource(
  context: MemberContext,
  args: { billId?: string; consultancyId?: string; farmerId?: string },
): Promise<BillFormSource | null> {
  const { billId, consultancyId, farmerId } = args;
  const emptySource = { editedBill: null, consultancyDetail: null };
  if (billId) {
    const editedBill = await findRecord(context.database, 'bill', billId);
    return editedBill && { ...emptySource, editedBill };
  }
  if (consultancyId) {
    const consultancyDetail = await getConsultancyDetail(context, { consultancyId });
    return consultancyDetail && { ...emptySource, consultancyDetail };
  }
  if (farmerId && (await findRecord(context.database, 'farmer', farmerId)) === null) return null;
  return emptySource;
}
