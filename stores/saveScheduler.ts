const SAVE_DELAY_MS = 500;
const RETRY_DELAY_MS = 3000;

export type SaveResult = { isSaved: true } | { isSaved: false; error: unknown };

export interface SaveScheduler {
  /** Records an unsaved change. */
  scheduleSave: () => void;
  /** Saves now, synchronously, if a change is unsaved. A failure schedules a retry. */
  flushChanges: () => SaveResult;
  /** Stops the timer. The next flush still saves the unsaved changes. */
  cancelScheduledSave: () => void;
}

/**
 * Calls `writeChanges`, which throws on a failure, 500 ms after the first unsaved change. Later
 * changes do not restart the timer, so a crash during continuous typing also loses at most 500 ms.
 */
export function createSaveScheduler(
  writeChanges: () => void,
  onResult: (result: SaveResult) => void,
): SaveScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDirty = false;

  function scheduleSave(): void {
    isDirty = true;
    timer ??= setTimeout(flushChanges, SAVE_DELAY_MS);
  }

  function cancelScheduledSave(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushChanges(): SaveResult {
    cancelScheduledSave();
    let result: SaveResult = { isSaved: true };
    if (!isDirty) return result;
    try {
      writeChanges();
      isDirty = false;
    } catch (error) {
      timer = setTimeout(flushChanges, RETRY_DELAY_MS);
      result = { isSaved: false, error };
    }
    onResult(result);
    return result;
  }

  return { scheduleSave, flushChanges, cancelScheduledSave };
}
