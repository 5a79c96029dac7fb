import { ApiError } from './errors';
import type { Schemas } from './types';

const TIMEOUT_MS = 15_000;
const PHOTO_TIMEOUT_MS = 60_000;

export interface HttpConfig {
  apiUrl: string;
  token?: string;
  onInvalidSession?: () => void;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

function createHeaders(
  token: string | undefined,
  body: unknown,
): Record<string, string> {
  return {
    ...(token ? { Authorization: `Bearer ${token}` } : {}),
    // For FormData, the platform sets the type with its boundary.
    ...(typeof body === 'string' ? { 'Content-Type': 'application/json' } : {}),
  };
}

async function readError(response: Response): Promise<ApiError> {
  const body: Partial<Schemas['ErrorResponse']> = await response.json();
  return new ApiError(body.code ?? 'unreachable', {
    questionId: body.questionId,
    retryAfterSeconds: Number(response.headers.get('Retry-After')),
  });
}

async function readJson<Result>(response: Response): Promise<Result> {
  // Some 202 and 204 responses have no body.
  return JSON.parse((await response.text()) || 'null');
}

async function readDataUri(response: Response): Promise<string> {
  const blob = await response.blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Every method rejects with an ApiError. */
export function createHttpClient({
  apiUrl,
  token,
  onInvalidSession,
}: HttpConfig) {
  async function send<Result>(
    path: string,
    init: { method: Method; body?: string | FormData },
    timeoutMs: number,
    readBody: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let error: ApiError;
    try {
      const response = await fetch(apiUrl + path, {
        ...init,
        headers: createHeaders(token, init.body),
        signal: controller.signal,
      });
      if (response.ok) {
        return await readBody(response);
      }
      error = await readError(response);
    } catch {
      // A network failure, the timeout, or a proxy's page instead of JSON.
      error = new ApiError('unreachable');
    } finally {
      clearTimeout(timer);
    }
    if (error.code === 'invalid_session') {
      onInvalidSession?.();
    }
    throw error;
  }

  return {
    request: <Result = void>(method: Method, path: string, body?: object) =>
      send(
        path,
        { method, body: body && JSON.stringify(body) },
        TIMEOUT_MS,
        readJson<Result>,
      ),
    upload: <Result>(path: string, body: FormData) =>
      send(path, { method: 'POST', body }, PHOTO_TIMEOUT_MS, readJson<Result>),
    downloadDataUri: (path: string) =>
      send(path, { method: 'GET' }, PHOTO_TIMEOUT_MS, readDataUri),
  };
}
