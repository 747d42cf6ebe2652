import { UserFacingError } from '@/core/errors';
import { CorruptFileError } from '@/services/storage/readJson';

export const OPEN_FAILED_SUMMARY = 'This document can’t be opened';

/** A draft's draft.json or items.json is missing or has invalid content. */
export class DamagedDraftError extends UserFacingError {
  override name = 'DamagedDraftError';

  constructor(options?: ErrorOptions) {
    super(
      OPEN_FAILED_SUMMARY,
      'Its saved data is damaged or missing. Your original PDF and your exports are not affected.',
      options,
    );
  }
}

/** Words the failure to read one of a draft's files. Only invalid content counts as damage. */
export function toDraftReadError(cause: unknown): UserFacingError {
  const reason = cause instanceof CorruptFileError ? cause.reason : 'readError';
  if (reason === 'invalidContent') return new DamagedDraftError({ cause });
  const advice =
    reason === 'newerVersion'
      ? 'It was saved by a newer version of Capitula. Update the app to open it.'
      : 'Its saved data couldn’t be read just now. Nothing was changed. Please try again.';
  return new UserFacingError(OPEN_FAILED_SUMMARY, advice, { cause });
}
