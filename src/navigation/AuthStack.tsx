import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { AcceptInvitationScreen } from '@/features/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '@/features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/features/auth/ResetPasswordScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';

import { stackOptions } from './options';
import type { AuthRoutes } from './routes';

const Stack = createStackNavigator<AuthRoutes>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
    </Stack.Navigator>
  );
}
