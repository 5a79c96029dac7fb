import { createQuestion } from '../../test/fixtures';
import { QuestionStore } from './QuestionStore';

function createQuestionOnDay(day: number, overrides = {}) {
  return createQuestion({
    id: `day-${day}`,
    createdAt: `2027-01-0${day}T10:00:00Z`,
    ...overrides,
  });
}

const [day1, day2, day3] = [1, 2, 3].map(day => createQuestionOnDay(day));

function createStore(questions = [day3, day2, day1]) {
  return new QuestionStore(questions, () => undefined);
}

test('keeps the newest first', () => {
  const store = createStore([day3, day1]);

  store.save(day2);

  expect(store.getValue()).toEqual([day3, day2, day1]);
});

test('an unchanged question notifies nobody', () => {
  const store = createStore();
  const listener = jest.fn();
  store.subscribe(listener);

  store.save({ ...day1 });

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['the whole history', {}, []],
  ['newer questions', { createdAfter: day2.createdAt }, [day2, day1]],
  ['older questions', { createdBefore: day2.createdAt }, [day3, day2]],
  ['another topic', { topic: 'cook' as const }, [day3, day2, day1]],
])('an empty page of %s removes only its range', (_name, range, expected) => {
  const store = createStore();

  store.savePage([], range, store.getRevision());

  expect(store.getValue()).toEqual(expected);
});

test('a slow page does not restore a deleted question', () => {
  const store = createStore([day1]);
  const revision = store.getRevision();
  store.remove(day1.id);

  store.savePage([day1], {}, revision);

  expect(store.getValue()).toEqual([]);
});

test('a slow page does not remove a question sent since', () => {
  const store = createStore([]);
  const revision = store.getRevision();
  store.save(day1);

  store.savePage([], {}, revision);

  expect(store.getValue()).toEqual([day1]);
});

test('a slow read does not undo a retry', () => {
  const failed = createQuestionOnDay(1, { status: 'failed', answer: null });
  const store = createStore([failed]);
  const revision = store.getRevision();
  store.save({ ...failed, status: 'pending' });

  store.save(failed, revision);

  expect(store.find(failed.id)?.status).toBe('pending');
});
