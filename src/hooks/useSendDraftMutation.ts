import { useIsMutating, useMutation } from '@tanstack/react-query';

import { mutationKeys, queryKeys } from '../api/queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { useUser } from '../contexts/UserContext';
import {
  sendDraft,
  type SendRequest,
  type SendResult,
} from '../session/sendDraft';

export function useSendDraftMutation(draftId: string) {
  const user = useUser();
  const { photoPicker } = useServices();
  const mutationKey = mutationKeys.sendDraft(draftId);
  const { mutate, error, reset } = useMutation({
    mutationKey,
    mutationFn: (request: SendRequest) => sendDraft(user, photoPicker, request),
    onSettled: () => {
      user.queryClient.invalidateQueries({ queryKey: queryKeys.credits });
    },
    onError: () => {
      // The server may have accepted a question whose response was lost.
      user.queryClient.invalidateQueries({ queryKey: queryKeys.allHistory });
    },
  });
  // Also true on an Ask screen that was reopened during the send.
  const isSending = useIsMutating({ mutationKey }) > 0;

  function send(
    request: SendRequest,
    onSuccess: (result: SendResult) => void,
  ): void {
    // A double tap arrives before the button renders as disabled.
    if (user.queryClient.isMutating({ mutationKey }) === 0) {
      mutate(request, { onSuccess });
    }
  }

  return { send, isSending, error, reset };
}
