import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const addNetInfoListener = jest.mocked(NetInfo.addEventListener);
const addAppStateListener = jest.mocked(AppState.addEventListener);

function emitConnectivity(isConnected: boolean | null) {
  const [handler] = addNetInfoListener.mock.calls[0];
  // Without reachability requests, iOS always reports the internet unreachable.
  handler({ isConnected, isInternetReachable: false } as NetInfoState);
}

function emitAppState(appState: AppStateStatus) {
  const [, handler] = addAppStateListener.mock.calls[0];
  handler(appState);
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('disables reachability requests', () => {
  createNetwork();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('does not reconfigure NetInfo when a listener is added', () => {
  createNetwork().addListener(jest.fn());

  expect(NetInfo.configure).toHaveBeenCalledTimes(1);
});

test.each([
  { isConnected: true, expected: true },
  { isConnected: false, expected: false },
  { isConnected: null, expected: true },
])(
  'reports isOnline $expected when isConnected is $isConnected',
  ({ isConnected, expected }) => {
    const listener = jest.fn();
    createNetwork().addListener(listener);

    emitConnectivity(isConnected);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test('refreshes connectivity when the app becomes active', () => {
  createNetwork().addListener(jest.fn());

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test.each(['background', 'inactive'] as const)(
  'does not refresh connectivity when the app state is %s',
  appState => {
    createNetwork().addListener(jest.fn());

    emitAppState(appState);

    expect(NetInfo.refresh).not.toHaveBeenCalled();
  },
);

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  addNetInfoListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetwork().addListener(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the AppState listener', () => {
  const remove = jest.fn();
  addAppStateListener.mockReturnValueOnce({ remove });
  const unsubscribe = createNetwork().addListener(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
