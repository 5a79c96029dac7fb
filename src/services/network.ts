export interface Network {
  /**
   * Calls `listener` with the current connectivity and with every change.
   * Returns the unsubscribe function.
   */
  addListener(listener: (isOnline: boolean) => void): () => void;
}
