import type { Question, Topic } from '../api/types';
import { Store } from './Store';

/** The part of the history that a page lists completely. Bounds are exclusive. */
export interface PageRange {
  topic?: Topic;
  createdBefore?: string;
  createdAfter?: string;
}

function isInRange(
  question: Question,
  { topic, createdBefore, createdAfter }: PageRange,
): boolean {
  return (
    (!topic || question.topic === topic) &&
    (!createdBefore || question.createdAt < createdBefore) &&
    (!createdAfter || question.createdAt > createdAfter)
  );
}

function compareNewestFirst(first: Question, second: Question): number {
  return first.createdAt + first.id < second.createdAt + second.id ? 1 : -1;
}

/**
 * The one copy of every known question, newest first. Responses write here and
 * screens read from here, online or not.
 *
 * A read passes the revision from before its request, so that a slow response
 * cannot undo a later send, retry, answer or deletion.
 */
export class QuestionStore extends Store<Question[]> {
  private revision = 0;
  private readonly changeRevisions = new Map<string, number>();
  private readonly onRemove: (id: string) => void;

  constructor(questions: Question[], onRemove: (id: string) => void) {
    super(questions);
    this.onRemove = onRemove;
  }

  getRevision(): number {
    return this.revision;
  }

  find(id: string): Question | undefined {
    return this.getValue().find(question => question.id === id);
  }

  save(question: Question, requestRevision = this.revision): void {
    this.apply([question], [], requestRevision);
  }

  remove(id: string): void {
    this.apply([], [id], this.revision);
  }

  /** Also removes the questions that the page shows were deleted elsewhere. */
  savePage(
    questions: Question[],
    range: PageRange,
    requestRevision: number,
  ): void {
    const listedIds = new Set(questions.map(question => question.id));
    const deletedIds = this.getValue()
      .filter(
        question => isInRange(question, range) && !listedIds.has(question.id),
      )
      .map(question => question.id);
    this.apply(questions, deletedIds, requestRevision);
  }

  private apply(
    questions: Question[],
    deletedIds: string[],
    requestRevision: number,
  ): void {
    const isCurrent = (id: string) =>
      (this.changeRevisions.get(id) ?? 0) <= requestRevision;
    const byId = new Map(
      this.getValue().map(question => [question.id, question]),
    );
    const changed = questions.filter(
      question =>
        isCurrent(question.id) &&
        JSON.stringify(question) !== JSON.stringify(byId.get(question.id)),
    );
    const removedIds = deletedIds.filter(isCurrent);
    if (changed.length + removedIds.length === 0) {
      return;
    }

    this.revision += 1;
    for (const question of changed) {
      byId.set(question.id, question);
      this.changeRevisions.set(question.id, this.revision);
    }
    for (const id of removedIds) {
      byId.delete(id);
      this.changeRevisions.set(id, this.revision);
      this.onRemove(id);
    }
    this.setValue([...byId.values()].sort(compareNewestFirst));
  }
}
