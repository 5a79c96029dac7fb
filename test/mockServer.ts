import { createAccount } from './fixtures';

export const API_URL = 'https://api.example.com';

type Handler = (body: any) => Response | Promise<Response>;

export function createResponse(body: unknown, status = 200, headers = {}) {
  return new Response(JSON.stringify(body), { status, headers });
}

export function createErrorResponse(
  status: number,
  code: string,
  details = {},
) {
  return createResponse({ code, message: code, ...details }, status);
}

/** Replaces `fetch`. Handlers are keyed by "METHOD /path", without the query. */
export function mockServer(handlers: Record<string, Handler> = {}) {
  const allHandlers = {
    'GET /account': () => createResponse(createAccount()),
    'GET /questions': () => createResponse({ items: [], nextCursor: null }),
    ...handlers,
  };
  return jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, init) => {
      const route = `${init?.method} ${new URL(String(url)).pathname}`;
      return allHandlers[route](
        typeof init?.body === 'string' ? JSON.parse(init.body) : init?.body,
      );
    });
}
