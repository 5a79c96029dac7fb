import {
  API_URL,
  createErrorResponse,
  createResponse,
  mockServer,
} from '../../test/mockServer';
import { createHttpClient } from './http';

const onInvalidSession = jest.fn();
const client = createHttpClient({
  apiUrl: API_URL,
  token: 'token-1',
  onInvalidSession,
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  onInvalidSession.mockReset();
});

test('an upload sets the token and no content type', async () => {
  const fetchMock = mockServer({ 'POST /photos': () => createResponse({}) });

  await client.upload('/photos', new FormData());

  expect(fetchMock.mock.calls[0][1]?.headers).toEqual({
    Authorization: 'Bearer token-1',
  });
});

test('an error carries its code and Retry-After', async () => {
  mockServer({
    'GET /account': () =>
      createResponse({ code: 'rate_limited' }, 429, { 'Retry-After': '90' }),
  });

  await expect(client.request('GET', '/account')).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 90 },
  });
});

test.each([200, 401, 502])(
  "a proxy's page with status %i means unreachable",
  async status => {
    mockServer({ 'GET /account': () => new Response('<html>', { status }) });

    await expect(client.request('GET', '/account')).rejects.toMatchObject({
      code: 'unreachable',
    });
  },
);

test('a request without a response times out', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, init) =>
        new Promise((_resolve, reject) =>
          init?.signal?.addEventListener('abort', reject),
        ),
    );

  const result = client.request('GET', '/account');
  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['invalid_session', 1],
  ['invalid_credentials', 0],
])(
  '%s reports the session as invalid %i times',
  async (code, expectedCount) => {
    mockServer({ 'GET /account': () => createErrorResponse(401, code) });

    await client.request('GET', '/account').catch(() => undefined);

    expect(onInvalidSession).toHaveBeenCalledTimes(expectedCount);
  },
);
