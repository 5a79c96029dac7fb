import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Session, SessionStore } from '../sessionStore';

const KEYCHAIN_SERVICE = 'es.atino.app.session';

/**
 * The iOS keychain survives an uninstall and AsyncStorage does not, so a
 * session without this marker belongs to a previous installation.
 */
const INSTALLATION_MARKER_KEY = 'installation';

async function clearSession(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

async function readSession(): Promise<Session | null> {
  try {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearSession();
      return null;
    }
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials
      ? { userId: credentials.username, token: credentials.password }
      : null;
  } catch {
    return null;
  }
}

async function writeSession({ userId, token }: Session): Promise<void> {
  const result = await setGenericPassword(userId, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error('setGenericPassword did not store the session');
  }
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export const sessionStore: SessionStore = {
  readSession,
  writeSession,
  clearSession,
};
