import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';

import { useIsScreenFocused } from '@/store/useIsScreenFocused';

/** Sets the count of floating buttons that are visible above the tab bar. */
export const FloatingButtonCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => undefined,
);

/** Raises toasts above the calling floating button. Without a tab bar they already clear it. */
export function useToastClearance(): void {
  const setButtonCount = use(FloatingButtonCountContext);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!hasTabBar || !isFocused) return undefined;
    setButtonCount((count) => count + 1);
    return () => setButtonCount((count) => count - 1);
  }, [hasTabBar, isFocused, setButtonCount]);
}
