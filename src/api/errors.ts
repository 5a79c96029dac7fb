import type { Schemas } from './types';

/** `unreachable`: no response from Atino, so the request may or may not have run. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'unreachable';

interface ApiErrorDetails {
  questionId?: string | null;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: ApiErrorDetails;

  constructor(code: ApiErrorCode, details: ApiErrorDetails = {}) {
    super(`API request failed: ${code}`);
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
