/** Which queries rerun after a pulled page, with the real store, hooks and tab navigator. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';

import { createPublicClient } from '@/api/client';
import { bills } from '@/database/tables/bills';
import { farmers } from '@/database/tables/farmers';
import type { MemberContext } from '@/database/types';
import { createMemberStore } from '@/store/createStore';
import { useLocalQuery } from '@/store/useLocalQuery';
import { runInScope } from '@/sync/scope';
import { applyServerChanges } from '@/sync/serverChanges';

import { buildFarmer } from '../support/builders';
import { registerCleanup } from '../support/cleanup';
import { openLocalContext } from '../support/localContext';

const Tabs = createBottomTabNavigator();

const countFarmers = jest.fn(async ({ database }: MemberContext) => database.$count(farmers));
const countBills = jest.fn(async ({ database }: MemberContext) => database.$count(bills));
const countFarmersAgain = jest.fn(async ({ database }: MemberContext) => database.$count(farmers));

function FirstScreen() {
  const farmerCount = useLocalQuery(countFarmers).data;
  const billCount = useLocalQuery(countBills).data;
  return <Text>{`${farmerCount} farmers, ${billCount} bills`}</Text>;
}

function SecondScreen() {
  return <Text>{`${useLocalQuery(countFarmersAgain).data} farmers again`}</Text>;
}

function pressTab(name: string) {
  fireEvent.press(screen.getByText(name));
}

/** Leaves the second screen mounted and out of focus, then stores a page of 3 farmers. */
async function pullFarmersOnFirstScreen() {
  const context = await openLocalContext();
  const { store, dispose } = createMemberStore(
    context,
    createPublicClient(context.services.network),
  );
  registerCleanup(() => act(dispose));
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Tabs.Navigator initialRouteName="Second" screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="First" component={FirstScreen} />
          <Tabs.Screen name="Second" component={SecondScreen} />
        </Tabs.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  await screen.findByText('0 farmers again');
  pressTab('First');
  await screen.findByText('0 farmers, 0 bills');
  [countFarmers, countBills, countFarmersAgain].forEach((query) => query.mockClear());

  const changes = [buildFarmer(), buildFarmer(), buildFarmer()].map((record) => ({
    entity: 'farmer' as const,
    entityId: record.id,
    record: { ...record },
  }));
  await act(() => runInScope(context, (scope) => applyServerChanges(scope, changes)));
  await screen.findByText('3 farmers, 0 bills');
}

test('a page reruns a query of a changed table once', async () => {
  await pullFarmersOnFirstScreen();

  expect(countFarmers).toHaveBeenCalledTimes(1);
});

test('a page does not rerun a query of an untouched table', async () => {
  await pullFarmersOnFirstScreen();

  expect(countBills).not.toHaveBeenCalled();
});

test("a page does not rerun an unfocused screen's query", async () => {
  await pullFarmersOnFirstScreen();

  expect(countFarmersAgain).not.toHaveBeenCalled();
});

test('an unfocused screen shows the page when it returns', async () => {
  await pullFarmersOnFirstScreen();

  pressTab('Second');

  expect(await screen.findByText('3 farmers again')).toBeOnTheScreen();
});
