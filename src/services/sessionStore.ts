export interface Session {
  userId: string;
  token: string;
}

/** Secure storage for the current session. */
export interface SessionStore {
  /** Resolves null when no session is stored or the stored one is unreadable. */
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}
