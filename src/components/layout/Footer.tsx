import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '../overlays/toastClearance';

/** A fixed row of actions above the home bar. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View className="border-t border-outline bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View
        className="flex-row gap-2.5 px-gutter py-3"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}
