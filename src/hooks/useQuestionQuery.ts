import { queryOptions, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { hasErrorCode } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';
import type { UserScope } from '../session/userScope';

/** Refreshes one question in the store. The query itself holds no data. */
export function createQuestionQueryOptions(
  { api, questions }: UserScope,
  id: string,
) {
  return queryOptions({
    queryKey: queryKeys.question(id),
    queryFn: async () => {
      const revision = questions.getRevision();
      try {
        questions.save(await api.getQuestion(id), revision);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        questions.remove(id);
      }
      return null;
    },
  });
}

export function useQuestionQuery(id: string) {
  const user = useUser();
  const { isSuccess, error, refetch } = useQuery(
    createQuestionQueryOptions(user, id),
  );
  const question = useSyncExternalStore(user.questions.subscribe, () =>
    user.questions.find(id),
  );
  return { question, isDeleted: isSuccess && !question, error, refetch };
}
