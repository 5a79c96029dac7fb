import { useMutation } from '@tanstack/react-query';

import { type AuthApi, createAuthApi } from '../api/client';
import type { Schemas, SessionResponse } from '../api/types';
import { useServices } from '../contexts/ServicesContext';
import { useSessionManager } from '../contexts/SessionContext';

/** `authenticate` resolves null when the user cancels. */
function useSignInMutation<Input>(
  authenticate: (api: AuthApi, input: Input) => Promise<SessionResponse | null>,
) {
  const { apiUrl } = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (input: Input) => {
      const response = await authenticate(createAuthApi(apiUrl), input);
      if (response) {
        await sessionManager.signIn(response);
      }
    },
    // The variables hold the password.
    gcTime: 0,
  });
}

export function useEmailSignInMutation(isNewAccount: boolean) {
  return useSignInMutation((api, body: Schemas['LoginRequest']) =>
    isNewAccount ? api.signUp(body) : api.logIn(body),
  );
}

export function useAppleSignInMutation() {
  const { appleSignIn } = useServices();
  return useSignInMutation<void>(async api => {
    const credential = await appleSignIn?.requestCredential();
    return credential ? api.logInWithApple(credential) : null;
  });
}

export function useConfirmResetMutation() {
  return useSignInMutation((api, body: Schemas['PasswordResetConfirmation']) =>
    api.confirmPasswordReset(body),
  );
}

export function useRequestResetMutation() {
  const { apiUrl } = useServices();
  return useMutation({
    mutationFn: (email: string) =>
      createAuthApi(apiUrl).requestPasswordReset({ email }),
  });
}
