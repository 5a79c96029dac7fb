import type { Topic } from './types';

// Each session has its own QueryClient, so no key needs the user id.
export const queryKeys = {
  /** The prefix of everything that a charge or a grant changes. */
  credits: ['credits'],
  account: ['credits', 'account'],
  ledger: ['credits', 'ledger'],
  offer: ['offer'],
  allHistory: ['history'],
  history: (topic?: Topic) => ['history', topic ?? 'all'],
  question: (id: string) => ['question', id],
  photo: (id: string | null) => ['photo', id],
};

export const mutationKeys = {
  pickPhoto: ['pickPhoto'],
  sendDraft: (draftId: string) => ['sendDraft', draftId],
};
