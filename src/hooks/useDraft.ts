import { useState, useSyncExternalStore } from 'react';

import { useUser } from '../contexts/UserContext';
import { createIdempotencyKey, type Draft } from '../storage/DraftStore';

/** Returns the stored draft, or a new one with `initialText`, and its updater. */
export function useDraft(
  draftId: string,
  initialText: string,
): [Draft, (changes: Partial<Draft>) => void] {
  const { drafts } = useUser();
  const storedDraft = useSyncExternalStore(
    drafts.subscribe,
    () => drafts.getValue()[draftId],
  );
  const [newDraft] = useState<Draft>(() => ({
    text: initialText,
    photo: null,
    idempotencyKey: createIdempotencyKey(),
  }));

  function updateDraft(changes: Partial<Draft>): void {
    drafts.save(draftId, {
      ...(drafts.getValue()[draftId] ?? newDraft),
      ...changes,
    });
  }

  return [storedDraft ?? newDraft, updateDraft];
}
