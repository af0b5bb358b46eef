import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from './types';

/** Online means that our API answers. NetInfo's default probe asks a Google host instead. */
export function createConnectivity(apiUrl: string): ConnectivityService {
  // configure drops existing listeners, so it runs once, before the first subscription.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
