import { createHttpClient, type HttpConfig } from './http';
import type {
  Account,
  Question,
  Schemas,
  SessionResponse,
  Topic,
} from './types';

const PAGE_SIZE = 30;

function createPageQuery(cursor?: string, topic?: Topic): string {
  return [
    `limit=${PAGE_SIZE}`,
    cursor && `cursor=${encodeURIComponent(cursor)}`,
    topic && `topic=${topic}`,
  ]
    .filter(Boolean)
    .join('&');
}

/** The routes that need no session. */
export function createAuthApi(apiUrl: string) {
  const { request } = createHttpClient({ apiUrl });
  return {
    signUp: (body: Schemas['SignupRequest']) =>
      request<SessionResponse>('POST', '/auth/signup', body),
    logIn: (body: Schemas['LoginRequest']) =>
      request<SessionResponse>('POST', '/auth/login', body),
    logInWithApple: (body: Schemas['AppleLoginRequest']) =>
      request<SessionResponse>('POST', '/auth/apple', body),
    requestPasswordReset: (body: Schemas['PasswordResetRequest']) =>
      request('POST', '/auth/password-reset', body),
    confirmPasswordReset: (body: Schemas['PasswordResetConfirmation']) =>
      request<SessionResponse>('POST', '/auth/password-reset/confirm', body),
  };
}

/** The routes of one signed-in user. */
export function createUserApi(config: HttpConfig) {
  const { request, upload, downloadDataUri } = createHttpClient(config);
  return {
    logOut: () => request('POST', '/auth/logout'),
    getAccount: () => request<Account>('GET', '/account'),
    deleteAccount: () => request('DELETE', '/account'),
    listLedgerEntries: (cursor?: string) =>
      request<Schemas['LedgerPage']>(
        'GET',
        `/credits/ledger?${createPageQuery(cursor)}`,
      ),
    verifySubscription: (body: Schemas['VerificationRequest']) =>
      request<Account>('POST', '/subscription/verify', body),
    uploadPhoto: (body: FormData) =>
      upload<Schemas['PhotoResponse']>('/photos', body),
    getPhotoDataUri: (id: string) => downloadDataUri(`/photos/${id}`),
    createQuestion: (body: Schemas['QuestionRequest']) =>
      request<Question>('POST', '/questions', body),
    retryQuestion: (id: string) =>
      request<Question>('POST', `/questions/${id}/retry`),
    getQuestion: (id: string) => request<Question>('GET', `/questions/${id}`),
    listQuestions: (cursor?: string, topic?: Topic) =>
      request<Schemas['QuestionPage']>(
        'GET',
        `/questions?${createPageQuery(cursor, topic)}`,
      ),
    deleteQuestion: (id: string) => request('DELETE', `/questions/${id}`),
  };
}

export type AuthApi = ReturnType<typeof createAuthApi>;
export type UserApi = ReturnType<typeof createUserApi>;
