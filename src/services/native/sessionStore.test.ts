import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { sessionStore } from './sessionStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'es.atino.app.session';
const session = { userId: 'user-1', token: 'session-token' };
const keychainResult = { service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };

function createKeychainError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(async () => {
  jest.resetAllMocks();
  await AsyncStorage.clear();
  jest.mocked(setGenericPassword).mockResolvedValue(keychainResult);
  jest.mocked(resetGenericPassword).mockResolvedValue(true);
  jest.mocked(getGenericPassword).mockResolvedValue({
    ...keychainResult,
    username: session.userId,
    password: session.token,
  });
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('readSession in the installation that wrote the session', () => {
  beforeEach(() => sessionStore.writeSession(session));

  test('resolves the stored session', async () => {
    expect(await sessionStore.readSession()).toEqual(session);
  });

  test('reads from the service that it writes to', async () => {
    await sessionStore.readSession();

    expect(getGenericPassword).toHaveBeenCalledWith({ service });
  });

  test('resolves null when the keychain is empty', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);

    expect(await sessionStore.readSession()).toBeNull();
  });

  test.each(['E_STORAGE_ACCESS_ERROR', 'E_INTERNAL_ERROR'])(
    'resolves null when the keychain rejects with %s',
    async code => {
      jest
        .mocked(getGenericPassword)
        .mockRejectedValue(createKeychainError(code));

      expect(await sessionStore.readSession()).toBeNull();
    },
  );

  test('keeps the keychain item when the marker is unreadable', async () => {
    jest.spyOn(AsyncStorage, 'getItem').mockRejectedValue(new Error('I/O'));

    await sessionStore.readSession();

    expect(resetGenericPassword).not.toHaveBeenCalled();
  });
});

describe('readSession after a reinstall', () => {
  test("ignores the previous installation's session", async () => {
    expect(await sessionStore.readSession()).toBeNull();
  });

  test('resets the keychain', async () => {
    await sessionStore.readSession();

    expect(resetGenericPassword).toHaveBeenCalledWith({ service });
  });

  test('keeps ignoring the previous session after a failed reset', async () => {
    jest
      .mocked(resetGenericPassword)
      .mockRejectedValue(createKeychainError('E_STORAGE_ACCESS_ERROR'));
    await sessionStore.readSession();

    expect(await sessionStore.readSession()).toBeNull();
  });
});

describe('writeSession', () => {
  test('stores the session for this device only', async () => {
    await sessionStore.writeSession(session);

    expect(setGenericPassword).toHaveBeenCalledWith('user-1', 'session-token', {
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
  });

  test('stores only the installation marker in AsyncStorage', async () => {
    await sessionStore.writeSession(session);

    expect(await AsyncStorage.getAllKeys()).toEqual(['installation']);
  });

  test('rejects when the keychain resolves false', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);

    await expect(sessionStore.writeSession(session)).rejects.toThrow(
      'did not store the session',
    );
  });

  test('rejects when the keychain rejects', async () => {
    const error = createKeychainError('E_STORAGE_ACCESS_ERROR');
    jest.mocked(setGenericPassword).mockRejectedValue(error);

    await expect(sessionStore.writeSession(session)).rejects.toBe(error);
  });
});

test('clearSession resets the keychain', async () => {
  await sessionStore.clearSession();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
