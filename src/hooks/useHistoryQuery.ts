import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { queryKeys } from '../api/queryKeys';
import type { Topic } from '../api/types';
import { useUser } from '../contexts/UserContext';
import type { UserScope } from '../session/userScope';
import { useIsOnline } from './useIsOnline';

interface PageStart {
  cursor?: string;
  createdBefore?: string;
}

const FIRST_PAGE: PageStart = {};

/** Loads pages into the store. The query holds only where each next page starts. */
export function createHistoryQueryOptions(
  { api, questions }: UserScope,
  topic?: Topic,
) {
  return infiniteQueryOptions({
    queryKey: queryKeys.history(topic),
    queryFn: async ({
      pageParam: { cursor, createdBefore },
    }): Promise<PageStart | null> => {
      const revision = questions.getRevision();
      const { items, nextCursor } = await api.listQuestions(cursor, topic);
      const createdAfter = nextCursor ? items.at(-1)?.createdAt : undefined;
      questions.savePage(
        items,
        { topic, createdBefore, createdAfter },
        revision,
      );
      return nextCursor
        ? { cursor: nextCursor, createdBefore: createdAfter }
        : null;
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: nextPageStart => nextPageStart,
    staleTime: 10_000,
  });
}

export function useHistoryQuery(topic?: Topic) {
  const user = useUser();
  const isOnline = useIsOnline();
  const query = useInfiniteQuery(createHistoryQueryOptions(user, topic));
  const knownQuestions = useSyncExternalStore(
    user.questions.subscribe,
    user.questions.getValue,
  );

  // While more pages can load, older stored questions would leave gaps in the list.
  const canLoadMore = isOnline && !query.isError;
  const oldestCreatedAt =
    (canLoadMore && query.data?.pages.at(-1)?.createdBefore) || '';
  const questions = useMemo(
    () =>
      knownQuestions.filter(
        question =>
          (!topic || question.topic === topic) &&
          question.createdAt >= oldestCreatedAt,
      ),
    [knownQuestions, topic, oldestCreatedAt],
  );

  function reloadFirstPage() {
    user.queryClient.setQueryData<InfiniteData<PageStart | null>>(
      queryKeys.history(topic),
      data =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
    );
    return query.refetch();
  }

  return {
    query,
    questions,
    hasAnyQuestion: knownQuestions.length > 0,
    reloadFirstPage,
  };
}
