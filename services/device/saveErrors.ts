import { UserFacingError } from '@/core/errors';

const FAILURE_SUMMARY = 'The file wasn’t saved';

export function createNameCollisionError(): UserFacingError {
  return new UserFacingError(
    FAILURE_SUMMARY,
    'That folder already has a file with this name. Choose another folder.',
  );
}

export function createCopyFailedError(
  cause: unknown,
  { isCleanedUp }: { isCleanedUp: boolean },
): UserFacingError {
  const advice = isCleanedUp
    ? 'Check that there is enough storage, then try again.'
    : 'Check that there is enough storage, remove any incomplete copy, and try again.';
  return new UserFacingError(FAILURE_SUMMARY, advice, { cause });
}
