import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { LifecycleService } from './types';

export const lifecycle: LifecycleService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      listener(state === 'active');
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hideAsync(),
};
