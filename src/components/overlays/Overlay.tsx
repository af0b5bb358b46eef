/**
 * Sheets and dialogs are views above the navigator rather than native modals. iOS presents one
 * modal at a time, so a native one would block the next sheet, the share sheet or the camera.
 */
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useIsScreenFocused } from '@/store/useIsScreenFocused';

import { FULL_CLEARANCE, useToastClearance } from './toastClearance';

type Layers = ReadonlyMap<string, ReactNode>;

const LayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/** Stacks the open overlays in opening order. Screen readers reach only the top one. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <LayersContext value={setLayers}>
      {/* Without collapsable={false}, toggling aria-hidden would re-parent the native views. */}
      <View aria-hidden={layers.size > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <Animated.View
          key={id}
          aria-hidden={index < layers.size - 1}
          entering={FadeIn.duration(150)}
          exiting={FadeOut.duration(150)}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </Animated.View>
      ))}
    </LayersContext>
  );
}

/** Catches a press outside a panel. Screen readers use the panel's own buttons instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="overlay-backdrop"
      className="absolute inset-0"
      onPress={onPress}
    />
  );
}

interface OverlayProps {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

function Layer({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const setLayers = useContext(LayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  if (!setLayers) throw new Error('Overlay must be rendered inside UiProvider');
  useToastClearance(FULL_CLEARANCE);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <View className="flex-1 bg-backdrop" onAccessibilityEscape={onDismiss}>
            {children}
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayers((layers) => new Map(layers).set(id, content));
  }, [children, id, navigation, onDismiss, route, setLayers]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([key]) => key !== id)));
  }, [id, setLayers]);

  // BackHandler calls the newest listener first, so each layer subscribes only once.
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return null;
}

/**
 * Renders children in OverlayHost while the calling screen is focused. They receive the contexts
 * above UiProvider and the screen's navigation, but no other context of the screen.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  return useIsScreenFocused() ? <Layer {...props} /> : null;
}
