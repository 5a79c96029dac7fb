import { createQuestion } from '../../test/fixtures';
import { MAX_SNAPSHOT_BYTES, selectSnapshot } from './snapshot';

const QUESTIONS = Array.from({ length: 2000 }, (_, index) =>
  createQuestion({ id: String(index), text: '🌿'.repeat(500) }),
);

test('fills the byte limit without exceeding it', () => {
  const byteCount = Buffer.byteLength(
    JSON.stringify(selectSnapshot(QUESTIONS)),
  );

  expect(byteCount).toBeLessThanOrEqual(MAX_SNAPSHOT_BYTES);
  expect(byteCount).toBeGreaterThan(MAX_SNAPSHOT_BYTES * 0.99);
});

test('keeps the newest questions', () => {
  const snapshot = selectSnapshot(QUESTIONS);

  expect(snapshot).toEqual(QUESTIONS.slice(0, snapshot.length));
});

test('keeps an old question that is pending again', () => {
  const pending = createQuestion({
    id: 'old',
    status: 'pending',
    answer: null,
  });

  expect(selectSnapshot([...QUESTIONS, pending])).toContain(pending);
});
