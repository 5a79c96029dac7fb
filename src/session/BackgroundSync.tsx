import { useInfiniteQuery, useQueries } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';
import { useAccountQuery } from '../hooks/useAccountQuery';
import { useForegroundTime } from '../hooks/useForegroundTime';
import { createHistoryQueryOptions } from '../hooks/useHistoryQuery';
import { useIsOnline } from '../hooks/useIsOnline';
import { createQuestionQueryOptions } from '../hooks/useQuestionQuery';
import { useStoreMutation } from '../hooks/useSubscription';

const POLL_INTERVAL_MS = 1000;

/** Polls every pending question, whichever screen is open. */
function usePendingQuestionPolling(): void {
  const user = useUser();
  const pendingIds = useSyncExternalStore(
    user.questions.subscribe,
    user.questions.getValue,
  )
    .filter(question => question.status === 'pending')
    .map(question => question.id);
  useQueries({
    queries: pendingIds.map(id => ({
      ...createQuestionQueryOptions(user, id),
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });

  // A question that starts or stops being pending has moved credits.
  const pendingKey = pendingIds.join();
  useEffect(() => {
    user.queryClient.invalidateQueries({ queryKey: queryKeys.credits });
  }, [user, pendingKey]);
}

function useAccountPersistence(): void {
  const { storage } = useUser();
  const { data: account } = useAccountQuery();
  useEffect(() => {
    if (account) {
      storage.write('account', () => account);
    }
  }, [storage, account]);
}

/** While the last Pro period is over, asks the store for a renewal once per foreground. */
function useRenewalCheck(): void {
  const { data: account } = useAccountQuery();
  const { mutate } = useStoreMutation();
  const isOnline = useIsOnline();
  const foregroundTime = useForegroundTime();
  const checkedForegroundTime = useRef<Date>(null);
  // The server's plan decides, because the phone's clock may be wrong.
  const hasLapsed = account?.plan === 'free' && account.proPeriodEnd !== null;

  useEffect(() => {
    if (
      hasLapsed &&
      isOnline &&
      checkedForegroundTime.current !== foregroundTime
    ) {
      checkedForegroundTime.current = foregroundTime;
      mutate('restore');
    }
  }, [hasLapsed, isOnline, foregroundTime, mutate]);
}

/** Keeps the signed-in user's data current. Renders nothing, so it re-renders no screen. */
export function BackgroundSync() {
  // Fills the offline cache even if History is never opened.
  useInfiniteQuery(createHistoryQueryOptions(useUser()));
  usePendingQuestionPolling();
  useAccountPersistence();
  useRenewalCheck();
  return null;
}
