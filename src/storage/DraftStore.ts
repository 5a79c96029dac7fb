import { Store } from './Store';
import type { UserStorage } from './UserStorage';

export interface DraftPhoto {
  /** The temporary file on the device. */
  uri: string;
  /** The server's id, once the photo is uploaded. */
  id: string | null;
}

export interface Draft {
  text: string;
  photo: DraftPhoto | null;
  idempotencyKey: string;
  /** True while a send has no definite result, so its credits may already be reserved. */
  isUnconfirmed?: boolean;
}

/** Keyed by the topic, or by the id of the failed question that is being edited. */
export type Drafts = Partial<Record<string, Draft>>;

/** Hermes has no `crypto`. The server scopes keys to the user, so this suffices. */
export function createIdempotencyKey(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

export class DraftStore extends Store<Drafts> {
  private readonly storage: UserStorage;

  constructor(storage: UserStorage, drafts: Drafts) {
    super(drafts);
    this.storage = storage;
  }

  /** Resolves when the draft is on disk. */
  save(draftId: string, draft: Draft | undefined): Promise<void> {
    this.setValue({ ...this.getValue(), [draftId]: draft });
    return this.storage.write('drafts', this.getValue);
  }

  async remove(draftId: string): Promise<void> {
    if (this.getValue()[draftId]) {
      await this.save(draftId, undefined);
    }
  }
}
