import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectNotifications(...states: [boolean | null, boolean | null][]) {
  const notifications: boolean[] = [];
  createConnectivity('https://api.example.com').subscribe((value) => notifications.push(value));
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const [isConnected, isInternetReachable] of states) {
    handleState({ isConnected, isInternetReachable } as NetInfoState);
  }
  return notifications;
}

test('probes the health endpoint of the API', () => {
  createConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health',
    useNativeReachability: false,
  });
});

test('counts an unknown state as online', () => {
  expect(collectNotifications([null, null])).toEqual([true]);
});

test('counts a network that does not reach the API as offline', () => {
  expect(collectNotifications([true, false])).toEqual([false]);
});

test('notifies only when the state changes', () => {
  const notifications = collectNotifications([true, null], [true, true], [false, null]);

  expect(notifications).toEqual([true, false]);
});
