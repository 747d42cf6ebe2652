import { CancelledError, toUserFacingError, UserFacingError } from '@/core/errors';
import { hasFreeSpace, isDiskFull } from '@/services/storage/diskSpace';
import type { FileStorage } from '@/services/types';

interface FileOperation<T> {
  /** The first line of a failure's message, such as "Export failed". */
  failureSummary: string;
  /** The largest file that `run` writes, and its expected size. */
  outputPath: string;
  outputByteCount: number;
  run: () => Promise<T>;
  deletePartialFiles: () => void;
}

/**
 * Runs an import or an export, if there is space for it. On a failure, deletes its partial files
 * and throws `UserFacingError` or `CancelledError`.
 */
export async function runFileOperation<T>(
  storage: FileStorage,
  operation: FileOperation<T>,
): Promise<T> {
  try {
    if (!(await hasFreeSpace(storage, operation.outputByteCount))) {
      throw createDiskFullError(operation.failureSummary);
    }
    return await operation.run();
  } catch (error) {
    const isExpected = error instanceof CancelledError || error instanceof UserFacingError;
    const isOutOfSpace = !isExpected && (await hasFilledDisk(storage, operation, error));
    try {
      operation.deletePartialFiles();
    } catch {
      // `recoverStorage` deletes them at the next launch, and `error` is the failure to report.
    }
    if (isExpected) throw error;
    throw isOutOfSpace
      ? createDiskFullError(operation.failureSummary, error)
      : toUserFacingError(error, operation.failureSummary);
  }
}

async function hasFilledDisk(
  storage: FileStorage,
  { outputPath, outputByteCount }: FileOperation<unknown>,
  error: unknown,
): Promise<boolean> {
  try {
    const remainingByteCount = outputByteCount - (storage.getFileSize(outputPath) ?? 0);
    return await isDiskFull(storage, error, Math.max(0, remainingByteCount));
  } catch {
    return false;
  }
}

function createDiskFullError(failureSummary: string, cause?: unknown): UserFacingError {
  return new UserFacingError(
    `${failureSummary}: not enough storage`,
    'Free up some space on this device, then try again.',
    { cause },
  );
}
