import { createContext, use, useEffect, useId, type Dispatch, type SetStateAction } from 'react';

import { useIsScreenFocused } from '@/store/useIsScreenFocused';

/** The clearance of an overlay, whose controls can be at any height. Toasts move to the top. */
export const FULL_CLEARANCE = Infinity;

/** By caller id. */
export type Clearances = ReadonlyMap<string, number>;

export const ClearancesContext = createContext<Dispatch<SetStateAction<Clearances>>>(
  () => undefined,
);

/** While the calling screen is focused, toasts avoid `height` dp above the bottom safe area. */
export function useToastClearance(height: number): void {
  const id = useId();
  const setClearances = use(ClearancesContext);
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused || height === 0) return undefined;
    setClearances((clearances) => new Map(clearances).set(id, height));
    return () =>
      setClearances((clearances) => new Map([...clearances].filter(([key]) => key !== id)));
  }, [height, id, isFocused, setClearances]);
}
