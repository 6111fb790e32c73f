import type { ErrorCode, ErrorResponse } from './generated/types.gen';

/** The server answered with its error document. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterSeconds: number;

  constructor(body: ErrorResponse, response: Response) {
    super(body.message);
    this.code = body.code;
    this.status = response.status;
    this.retryAfterSeconds = Number(response.headers.get('Retry-After'));
  }
}

export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
