import { UserFacingError } from '../errors';
import { MAX_DECODED_STREAM_BYTES, MAX_PAGE_COUNT } from '../limits';

const REJECTION_SUMMARY = 'This PDF is locked or unreadable';

/** The file violates the PDF format. `cause` holds the technical description. */
export class DamagedPdfError extends UserFacingError {
  override name = 'DamagedPdfError';

  constructor(description: string) {
    super(
      REJECTION_SUMMARY,
      'The file is damaged or is not a PDF. Download or save it again, then import the new copy.',
      { cause: new Error(description) },
    );
  }
}

export class IncompletePdfError extends UserFacingError {
  override name = 'IncompletePdfError';

  constructor(options?: ErrorOptions) {
    super(
      REJECTION_SUMMARY,
      'The download is incomplete: the end of the file is missing. Download it again, then import the new copy.',
      options,
    );
  }
}

export class ArchiveError extends UserFacingError {
  override name = 'ArchiveError';

  constructor() {
    super(
      REJECTION_SUMMARY,
      'The file is an archive or another kind of document, not a PDF. If it holds PDFs, extract them, then import one.',
    );
  }
}

export class EncryptedPdfError extends UserFacingError {
  override name = 'EncryptedPdfError';

  constructor() {
    super(
      REJECTION_SUMMARY,
      'The file is locked with a password or editing restrictions. Save an unlocked copy in another app, then import that copy.',
    );
  }
}

export class PageLimitError extends UserFacingError {
  override name = 'PageLimitError';

  constructor() {
    super(
      `This PDF has more than ${MAX_PAGE_COUNT.toLocaleString('en-US')} pages`,
      'Split it into smaller files, then import those.',
    );
  }
}

export class StreamLimitError extends UserFacingError {
  override name = 'StreamLimitError';

  constructor() {
    super(
      REJECTION_SUMMARY,
      `One part of the file is larger than the limit of ${MAX_DECODED_STREAM_BYTES / 1e6} MB. Save a copy in another app, then import that copy.`,
    );
  }
}

/** Returns undefined if `read` finds damage. Storage failures and exceeded limits propagate. */
export function ignoreDamage<T>(read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof DamagedPdfError) return undefined;
    throw error;
  }
}
