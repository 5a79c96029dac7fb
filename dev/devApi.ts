import AsyncStorage from '@react-native-async-storage/async-storage';

import { createHttpClient } from '../src/api/http';
import type { SessionStore } from '../src/services/sessionStore';

export type ModelOutcome =
  | 'answer'
  | 'error'
  | 'invalid_output'
  | 'no_answer'
  | 'delay';
export type StoreCommand =
  | 'purchase'
  | 'restore'
  | 'renew'
  | 'expire'
  | 'revoke';

const STORE_ACCOUNT_KEY = 'dev/storeAccountId';

/** Like an Apple or Google account, this belongs to the phone and outlives an Atino account. */
async function getStoreAccountId(): Promise<string> {
  const id =
    (await AsyncStorage.getItem(STORE_ACCOUNT_KEY)) ??
    Math.random().toString(36).slice(2);
  await AsyncStorage.setItem(STORE_ACCOUNT_KEY, id);
  return id;
}

/** The development server's routes, called as the signed-in user. */
export function createDevApi(apiUrl: string, sessionStore: SessionStore) {
  async function createClient() {
    return createHttpClient({
      apiUrl,
      token: (await sessionStore.readSession())?.token,
    });
  }

  return {
    async setModelOutcome(outcome: ModelOutcome): Promise<void> {
      const client = await createClient();
      await client.request('PUT', '/dev/model-outcome', { outcome });
    },
    /** Resolves the store's latest signed result. */
    async runStoreCommand(command: StoreCommand): Promise<string | null> {
      const client = await createClient();
      const { signedResult } = await client.request<{
        signedResult: string | null;
      }>('POST', `/dev/store/${command}`, {
        storeAccountId: await getStoreAccountId(),
      });
      return signedResult;
    },
  };
}
