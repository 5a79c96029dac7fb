import AsyncStorage from '@react-native-async-storage/async-storage';

export const ENTRY_NAMES = ['account', 'questions', 'drafts'] as const;
export type EntryName = (typeof ENTRY_NAMES)[number];

/** One user's JSON entries in AsyncStorage. Writes run in order, and stop at `close`. */
export class UserStorage {
  private readonly userId: string;
  private readonly unwritten = new Map<EntryName, () => unknown>();
  private queue: Promise<void> = Promise.resolve();
  private isClosed = false;

  constructor(userId: string) {
    this.userId = userId;
  }

  /** Resolves undefined when the entry is missing or unreadable. */
  async read<Value>(name: EntryName): Promise<Value | undefined> {
    try {
      const json = await AsyncStorage.getItem(this.getKey(name));
      return json === null ? undefined : JSON.parse(json);
    } catch {
      return undefined;
    }
  }

  /** Calls `getValue` when the write's turn comes, so a burst of changes is written once. */
  write(name: EntryName, getValue: () => unknown): Promise<void> {
    if (this.isClosed) {
      return this.queue;
    }
    this.unwritten.set(name, getValue);
    return this.enqueue(async () => {
      const getLatestValue = this.unwritten.get(name);
      if (getLatestValue) {
        this.unwritten.delete(name);
        await AsyncStorage.setItem(
          this.getKey(name),
          JSON.stringify(getLatestValue()),
        );
      }
    });
  }

  /** Removes `names` and ignores later writes, such as a late response's. */
  close(names: readonly EntryName[]): Promise<void> {
    this.isClosed = true;
    return this.enqueue(() =>
      AsyncStorage.removeMany(names.map(name => this.getKey(name))),
    );
  }

  private enqueue(operation: () => Promise<void>): Promise<void> {
    // The app works from memory when the disk is full.
    this.queue = this.queue
      .then(operation)
      .catch(error => console.warn('Device storage failed', error));
    return this.queue;
  }

  private getKey(name: EntryName): string {
    return `user/${this.userId}/${name}`;
  }
}
