import type { ErrorCode, Task } from './generated';

interface Refusal {
  code: ErrorCode;
  message: string;
  task?: Task;
  distanceM?: number;
}

/** A schema-valid error response, which only our server can have sent. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  readonly code: ErrorCode;
  /** The server's current task, in a 409 response. */
  readonly task: Task | undefined;
  /** The distance that the server measured, in a 403 response. */
  readonly distanceM: number | undefined;

  constructor(status: number, refusal: Refusal) {
    super(`status=${status} code=${refusal.code}: ${refusal.message}`);
    this.status = status;
    this.code = refusal.code;
    this.task = refusal.task;
    this.distanceM = refusal.distanceM;
  }
}

/** A network failure, a timeout, or a response that our server did not send. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
}

export function hasErrorCode(
  error: unknown,
  code: ErrorCode,
): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isRequestError(
  error: unknown,
): error is ApiError | UnreachableError {
  return error instanceof ApiError || error instanceof UnreachableError;
}

/** Whether the server rejected the request itself, so that a retry cannot succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    [403, 404, 409, 413, 422].includes(error.status) &&
    error.code !== 'route_not_found'
  );
}
