import type { Services } from '../../src/services';
import type { Network } from '../../src/services/network';
import type { SessionStore } from '../../src/services/sessionStore';
import { createFakeBilling } from '../fakeBilling';
import { appleSignIn } from './appleSignIn';
import { photoPicker } from './photoPicker';
import { previewState } from './previewState';

// Vite forwards this path to the development server.
const API_URL = '/api';
const SESSION_KEY = 'dev/session';

async function reportSystemAction(description: string): Promise<void> {
  previewState.update({ lastSystemAction: description });
}

const sessionStore: SessionStore = {
  readSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async session =>
    localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  clearSession: async () => localStorage.removeItem(SESSION_KEY),
};

const network: Network = {
  addListener(listener) {
    const notify = () =>
      listener(navigator.onLine && !previewState.getValue().isOffline);
    const controller = new AbortController();
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    const unsubscribe = previewState.subscribe(notify);
    notify();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

export const services: Services = {
  apiUrl: API_URL,
  // `?android` shows the app on a platform without Sign in with Apple.
  appleSignIn: new URLSearchParams(location.search).has('android')
    ? null
    : appleSignIn,
  billing: createFakeBilling({
    apiUrl: API_URL,
    sessionStore,
    links: {
      openManage: () => reportSystemAction('Opened the subscription page'),
    },
    getOutcome: () => previewState.getValue().storeOutcome,
  }),
  links: {
    dialNumber: phoneNumber => reportSystemAction(`Dialled ${phoneNumber}`),
    searchMaps: query => reportSystemAction(`Searched the map for ${query}`),
    openSettings: () => reportSystemAction('Opened Settings'),
  },
  network,
  photoPicker,
  sessionStore,
  sharing: {
    shareText: text => reportSystemAction(`Shared:\n${text}`),
    copyText: text => reportSystemAction(`Copied:\n${text}`),
  },
};
