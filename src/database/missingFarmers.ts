import { and, eq, isNull } from 'drizzle-orm';

import { isAnyOf } from './conditions';
import { bills } from './tables/bills';
import { farmers } from './tables/farmers';
import { missingFarmers } from './tables/missingFarmers';
import type { Transaction } from './types';

/** Recomputes the missingFarmers rows of `farmerIds`. Call after writing farmers or bills. */
export async function updateMissingFarmers(
  transaction: Transaction,
  farmerIds: readonly string[],
): Promise<void> {
  await transaction.delete(missingFarmers).where(isAnyOf(missingFarmers.farmerId, farmerIds));
  await transaction.insert(missingFarmers).select(
    transaction
      .selectDistinct({ farmerId: bills.farmerId })
      .from(bills)
      .leftJoin(farmers, eq(farmers.id, bills.farmerId))
      .where(and(isAnyOf(bills.farmerId, farmerIds), isNull(farmers.id))),
  );
}
