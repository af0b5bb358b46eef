import { useLocalQuery, type LocalQuery } from '@/store/useLocalQuery';

import { getVariantPathsById, type VariantPathsById } from './variantQueries';

/** Keeps the loaded paths while a new variant loads, so that the other lines do not flicker. */
export function useVariantPaths(
  lines: readonly { variantId: string }[],
): LocalQuery<VariantPathsById> {
  const variantIds = [...new Set(lines.map((line) => line.variantId))].sort();
  return useLocalQuery(getVariantPathsById, { variantIds }, { keepsPreviousData: true });
}
