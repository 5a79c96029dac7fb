import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../api/errors';
import { queryKeys } from '../api/queryKeys';
import { useUser } from '../contexts/UserContext';

export function useRetryQuestionMutation(id: string) {
  const { api, questions, queryClient } = useUser();
  return useMutation({
    mutationFn: async () => questions.save(await api.retryQuestion(id)),
    onError: () => {
      // The server may have accepted a retry whose response was lost.
      queryClient.invalidateQueries({ queryKey: queryKeys.question(id) });
      queryClient.invalidateQueries({ queryKey: queryKeys.credits });
    },
  });
}

export function useDeleteQuestionMutation() {
  const { api, questions } = useUser();
  return useMutation({
    mutationFn: async (id: string) => {
      try {
        await api.deleteQuestion(id);
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
      questions.remove(id);
    },
  });
}
