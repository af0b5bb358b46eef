import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/auth/SignInScreen';

import { stackOptions } from './options';
import type { AuthRoutes } from './routes';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
