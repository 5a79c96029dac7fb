import type { Question } from '../api/types';

// Hermes has TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/** Android's AsyncStorage cannot read an entry of about 2 MB. */
export const MAX_SNAPSHOT_BYTES = 1_000_000;

/** Selects what is kept on disk: the pending questions, and the newest that fit. */
export function selectSnapshot(questions: Question[]): Question[] {
  const encoder = new TextEncoder();
  const pending = questions.filter(question => question.status === 'pending');
  const settled = questions.filter(question => question.status !== 'pending');
  const selected = new Set<Question>();
  // The array's brackets, less the comma that is counted for its last item.
  let byteCount = 1;
  for (const question of [...pending, ...settled]) {
    byteCount += encoder.encode(JSON.stringify(question)).length + 1;
    if (byteCount > MAX_SNAPSHOT_BYTES) {
      break;
    }
    selected.add(question);
  }
  return questions.filter(question => selected.has(question));
}
