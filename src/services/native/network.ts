import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from '../network';

/** Call once: `NetInfo.configure` removes the existing listeners. */
export function createNetwork(): Network {
  // By default, NetInfo on iOS polls a Google URL to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    addListener(listener) {
      // `isConnected` is null while unknown, which counts as online.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS delivers no network events while the app is in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            NetInfo.refresh();
          }
        },
      );

      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
