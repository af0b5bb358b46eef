import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { stackOptions } from './options';
import type { RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootRoutes>();

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
    </Stack.Navigator>
  );
}
