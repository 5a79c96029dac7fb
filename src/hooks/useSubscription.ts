import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';

export type StoreAction = 'subscribe' | 'restore';

export type StoreOutcome =
  | 'subscribed'
  | 'restored'
  | 'cancelled'
  | 'nothingToRestore'
  | 'storeFailed'
  | 'inUse'
  | 'rejected'
  | 'unverified';

export function useOfferQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.offer,
    queryFn: () => billing.getOffer(),
  });
}

export function useManageSubscriptionMutation() {
  const { billing } = useServices();
  return useMutation({ mutationFn: () => billing.openManage() });
}

/** Asks the store for a signed result and has the server verify it. Never rejects. */
export function useStoreMutation() {
  const { billing } = useServices();
  const { api, queryClient } = useUser();

  async function verifyResult(
    signedResult: string,
    action: StoreAction,
  ): Promise<StoreOutcome> {
    try {
      const account = await api.verifySubscription({ signedResult });
      queryClient.setQueryData(queryKeys.account, account);
      queryClient.invalidateQueries({ queryKey: queryKeys.credits });
      if (account.plan === 'pro') {
        return action === 'subscribe' ? 'subscribed' : 'restored';
      }
      return action === 'subscribe' ? 'unverified' : 'nothingToRestore';
    } catch (error) {
      if (hasErrorCode(error, 'subscription_in_use')) {
        return 'inUse';
      }
      return hasErrorCode(error, 'invalid_signed_result')
        ? 'rejected'
        : 'unverified';
    }
  }

  return useMutation({
    mutationFn: async (action: StoreAction): Promise<StoreOutcome> => {
      let signedResult: string | null;
      try {
        signedResult = await billing[action]();
      } catch {
        return 'storeFailed';
      }
      if (signedResult === null) {
        return action === 'subscribe' ? 'cancelled' : 'nothingToRestore';
      }
      return verifyResult(signedResult, action);
    },
  });
}
