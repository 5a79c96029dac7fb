import { Linking, Platform } from 'react-native';

import type { Billing } from '../billing';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

async function rejectStoreRequest(): Promise<never> {
  throw new Error('The store is unavailable: this build has no store adapter');
}

/** Opens the system's subscription page, and cannot sell or restore. */
export const billing: Billing = {
  getOffer: rejectStoreRequest,
  subscribe: rejectStoreRequest,
  restore: rejectStoreRequest,

  async openManage() {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? APP_STORE_SUBSCRIPTIONS_URL
        : PLAY_STORE_SUBSCRIPTIONS_URL,
    );
  },
};
