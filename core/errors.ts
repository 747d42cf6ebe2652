/** An expected failure, worded for the user: `summary` names it and `advice` says what to do. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
  readonly summary: string;
  readonly advice: string;

  constructor(summary: string, advice: string, options?: ErrorOptions) {
    super(`${summary}\n${advice}`, options);
    this.summary = summary;
    this.advice = advice;
  }
}

/** Thrown by a task whose `AbortSignal` was aborted. */
export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The task was cancelled through its AbortSignal');
  }
}

/** Returns `error` if it is already worded for the user; otherwise wraps it under `summary`. */
export function toUserFacingError(
  error: unknown,
  summary: string,
  advice = 'Something went wrong. Please try again.',
): UserFacingError {
  return error instanceof UserFacingError
    ? error
    : new UserFacingError(summary, advice, { cause: error });
}
