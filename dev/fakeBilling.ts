import type { Billing } from '../src/services/billing';
import type { SessionStore } from '../src/services/sessionStore';
import { createDevApi } from './devApi';

export type BillingOutcome = 'success' | 'cancel' | 'failure';

interface FakeBillingOptions {
  apiUrl: string;
  sessionStore: SessionStore;
  links: Pick<Billing, 'openManage'>;
  getOutcome?: () => BillingOutcome;
}

/** A store whose purchases the development server keeps and signs. */
export function createFakeBilling({
  apiUrl,
  sessionStore,
  links,
  getOutcome = () => 'success',
}: FakeBillingOptions): Billing {
  const { runStoreCommand } = createDevApi(apiUrl, sessionStore);

  function throwIfFailing(): void {
    if (getOutcome() === 'failure') {
      throw new Error('The fake store is set to fail');
    }
  }

  return {
    async getOffer() {
      throwIfFailing();
      return { price: '4,99\u00a0€' };
    },
    async subscribe() {
      throwIfFailing();
      return getOutcome() === 'cancel' ? null : runStoreCommand('purchase');
    },
    async restore() {
      throwIfFailing();
      return runStoreCommand('restore');
    },
    openManage: () => links.openManage(),
  };
}
