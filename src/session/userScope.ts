import type { QueryClient } from '@tanstack/react-query';

import { createUserApi, type UserApi } from '../api/client';
import type { HttpConfig } from '../api/http';
import { createQueryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import type { Account, Question } from '../api/types';
import { type Drafts, DraftStore } from '../storage/DraftStore';
import { QuestionStore } from '../storage/QuestionStore';
import { selectSnapshot } from '../storage/snapshot';
import { UserStorage } from '../storage/UserStorage';

/**
 * Everything that holds one user's data. A request that outlives its session
 * writes only here, where the next account cannot see it.
 */
export interface UserScope {
  api: UserApi;
  queryClient: QueryClient;
  storage: UserStorage;
  questions: QuestionStore;
  drafts: DraftStore;
}

/** Loads the user's data from the device. `freshAccount` comes from a sign-in. */
export async function openUserScope(
  userId: string,
  httpConfig: HttpConfig,
  freshAccount?: Account,
): Promise<UserScope> {
  const storage = new UserStorage(userId);
  const [storedAccount, storedQuestions = [], storedDrafts = {}] =
    await Promise.all([
      storage.read<Account>('account'),
      storage.read<Question[]>('questions'),
      storage.read<Drafts>('drafts'),
    ]);

  const drafts = new DraftStore(storage, storedDrafts);
  const questions = new QuestionStore(storedQuestions, id => drafts.remove(id));
  questions.subscribe(() =>
    storage.write('questions', () => selectSnapshot(questions.getValue())),
  );

  const queryClient = createQueryClient();
  queryClient.setQueryData(queryKeys.account, freshAccount ?? storedAccount, {
    updatedAt: freshAccount ? Date.now() : 1,
  });

  return {
    api: createUserApi(httpConfig),
    queryClient,
    storage,
    questions,
    drafts,
  };
}
