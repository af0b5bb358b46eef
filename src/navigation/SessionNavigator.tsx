import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { UiProvider } from '@/components';
import { FailureScreen } from '@/features/startup/FailureScreen';
import { LoadingScreen } from '@/features/startup/LoadingScreen';
import { useServices } from '@/services/context';
import { useSessionController, useSessionState } from '@/session/hooks';
import { MemberProvider } from '@/session/MemberProvider';

import { AuthStack } from './AuthStack';
import { navigationTheme } from './options';
import { RootStack } from './RootStack';

/** Provides overlays and navigation to screens, and hides the splash screen when it mounts. */
export function ScreenHost({ children }: { children: ReactNode }): ReactElement {
  const { lifecycle } = useServices();
  useEffect(() => void lifecycle.hideSplashScreen(), [lifecycle]);
  return (
    <UiProvider>
      <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>
    </UiProvider>
  );
}

export function SessionNavigator(): ReactElement {
  const controller = useSessionController();
  const state = useSessionState();

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <ScreenHost key="failed">
          <FailureScreen cause="storage" onRetry={controller.restore} />
        </ScreenHost>
      );
    case 'signedOut':
      return (
        <ScreenHost key="signedOut">
          <AuthStack />
        </ScreenHost>
      );
    case 'signedIn':
      return (
        <MemberProvider session={state.session}>
          <ScreenHost>
            <RootStack />
          </ScreenHost>
        </MemberProvider>
      );
  }
}
