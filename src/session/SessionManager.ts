import type { Account, SessionResponse } from '../api/types';
import type { Services } from '../services';
import type { Session } from '../services/sessionStore';
import { Store } from '../storage/Store';
import { ENTRY_NAMES } from '../storage/UserStorage';
import { openUserScope, type UserScope } from './userScope';

export type EndReason = 'signedOut' | 'expired' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'anonymous'; endReason?: EndReason }
  | { status: 'signedIn'; user: UserScope };

/** Starts and ends sessions, and the device data that belongs to them. */
export class SessionManager extends Store<SessionState> {
  private readonly services: Pick<Services, 'apiUrl' | 'sessionStore'>;
  private wasDeletionRequested = false;

  constructor(services: Pick<Services, 'apiUrl' | 'sessionStore'>) {
    super({ status: 'loading' });
    this.services = services;
  }

  /** Needs no network: only the server's `invalid_session` ends a stored session. */
  async restore(): Promise<void> {
    const session = await this.services.sessionStore.readSession();
    if (session) {
      await this.open(session);
    } else {
      this.setValue({ status: 'anonymous' });
    }
  }

  async signIn({ sessionToken, account }: SessionResponse): Promise<void> {
    const session = { userId: account.id, token: sessionToken };
    await this.services.sessionStore.writeSession(session);
    await this.open(session, account);
  }

  async signOut(user: UserScope): Promise<void> {
    // Signing out works offline; the server's session then lasts until it expires.
    user.api.logOut().catch(() => undefined);
    await this.close(user, 'signedOut');
  }

  async deleteAccount(user: UserScope): Promise<void> {
    // Confirms the session first, so that an expired one is not taken for a deletion.
    await user.api.getAccount();
    // A request in flight may get its 401 before the deletion's response arrives,
    // and that response may be lost. Either way, no draft may stay behind.
    this.wasDeletionRequested = true;
    try {
      await user.api.deleteAccount();
    } catch (error) {
      // Ends the session if the deletion did happen.
      await user.api.getAccount();
      this.wasDeletionRequested = false;
      throw error;
    }
    await this.close(user, 'deleted');
  }

  private async open(
    { userId, token }: Session,
    freshAccount?: Account,
  ): Promise<void> {
    this.wasDeletionRequested = false;
    const onInvalidSession = () =>
      this.close(user, this.wasDeletionRequested ? 'deleted' : 'expired');
    const user = await openUserScope(
      userId,
      { apiUrl: this.services.apiUrl, token, onInvalidSession },
      freshAccount,
    );
    this.setValue({ status: 'signedIn', user });
  }

  private async close(user: UserScope, endReason: EndReason): Promise<void> {
    const state = this.getValue();
    if (state.status !== 'signedIn' || state.user !== user) {
      return;
    }
    this.setValue({ status: 'anonymous', endReason });
    const removedEntries = ENTRY_NAMES.filter(
      name => endReason !== 'expired' || name !== 'drafts',
    );
    await Promise.all([
      user.storage.close(removedEntries),
      this.services.sessionStore.clearSession(),
    ]);
  }
}
