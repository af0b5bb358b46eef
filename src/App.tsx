import '../global.css';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FailureScreen } from '@/features/startup/FailureScreen';
import { TodayProvider } from '@/hooks/useToday';
import { ScreenHost, SessionNavigator } from '@/navigation/SessionNavigator';
import { ServicesContext } from '@/services/context';
import type { Services } from '@/services/types';
import { SessionControllerContext } from '@/session/contexts';
import { createSessionController } from '@/session/sessionController';
import { fontAssets } from '@/theme/fonts';

function RenderFailure({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenHost>
      <FailureScreen cause="render" onRetry={resetErrorBoundary} />
    </ScreenHost>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [controller] = useState(() => createSessionController(services));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    void controller.restore();
    return () => void controller.close();
  }, [controller]);

  /** The session's cache may hold the result that failed to render. */
  async function reopenSession(): Promise<void> {
    await controller.close();
    await controller.restore();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionControllerContext value={controller}>
              <TodayProvider>
                <StatusBar style="dark" />
                <ErrorBoundary
                  FallbackComponent={RenderFailure}
                  onReset={() => void reopenSession()}
                >
                  {(areFontsLoaded || fontError !== null) && <SessionNavigator />}
                </ErrorBoundary>
              </TodayProvider>
            </SessionControllerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
