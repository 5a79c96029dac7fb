import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Network } from '../services/network';

/** Connects TanStack Query, which knows only browser events, to the device's. */
export function useDeviceEvents(network: Network): void {
  useEffect(() => {
    onlineManager.setEventListener(setOnline => network.addListener(setOnline));
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', state =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}
