import { createAccount } from '../../test/fixtures';
import { createErrorResponse, mockServer } from '../../test/mockServer';
import { createServices } from '../../test/services';
import { SessionManager } from './SessionManager';
import type { UserScope } from './userScope';

async function restoreSession() {
  const manager = new SessionManager(createServices());
  await manager.restore();
  return { manager, user: (manager.getValue() as { user: UserScope }).user };
}

const rejectSession = () => createErrorResponse(401, 'invalid_session');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test("a 401 for an earlier token does not end the next account's session", async () => {
  mockServer({
    'GET /account': rejectSession,
    'POST /auth/logout': rejectSession,
  });
  const { manager, user } = await restoreSession();
  await manager.signOut(user);
  await manager.signIn({
    sessionToken: 'token-2',
    account: createAccount({ id: 'user-2' }),
  });

  await user.api.getAccount().catch(() => undefined);

  expect(manager.getValue().status).toBe('signedIn');
});

test('a server outage does not end the session', async () => {
  mockServer({
    'GET /account': () => createErrorResponse(503, 'service_unavailable'),
  });
  const { manager, user } = await restoreSession();

  await user.api.getAccount().catch(() => undefined);

  expect(manager.getValue().status).toBe('signedIn');
});

test('an expiry after a failed deletion is not reported as a deletion', async () => {
  mockServer({
    'DELETE /account': () => createErrorResponse(503, 'service_unavailable'),
    'GET /questions': rejectSession,
  });
  const { manager, user } = await restoreSession();
  await manager.deleteAccount(user).catch(() => undefined);

  await user.api.listQuestions().catch(() => undefined);

  expect(manager.getValue()).toEqual({
    status: 'anonymous',
    endReason: 'expired',
  });
});

test('deletion with an expired session is not reported as done', async () => {
  mockServer({
    'GET /account': rejectSession,
    'DELETE /account': rejectSession,
  });
  const { manager, user } = await restoreSession();

  await manager.deleteAccount(user).catch(() => undefined);

  expect(manager.getValue()).toEqual({
    status: 'anonymous',
    endReason: 'expired',
  });
});
