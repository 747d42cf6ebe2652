import { CancelledError } from './errors';

/** `setTimeout(0)` waits a whole frame on Android, so a task yields by time and not per page. */
const TIME_SLICE_MS = 30;

export type TaskStage =
  | 'copying'
  | 'repairing'
  | 'readingPages'
  | 'readingOutline'
  | 'writingOutline'
  | 'verifying'
  | 'readingText'
  | 'findingHeadings';

export interface TaskProgress {
  stage: TaskStage;
  /** Absent when the stage cannot be measured, such as a native file copy. */
  counts?: { completed: number; total: number };
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

/**
 * Progress, cancellation and time slicing for one long operation. A long loop contains:
 *
 *     if (task.isYieldDue()) await task.yieldToEventLoop({ completed, total });
 */
export class Task {
  private readonly options: TaskOptions;
  private stage: TaskStage | null = null;
  /** From the monotonic clock: with `Date.now`, setting the time back would stop the yielding. */
  private sliceStartTime = performance.now();

  constructor(options: TaskOptions = {}) {
    this.options = options;
  }

  startStage(stage: TaskStage): void {
    this.throwIfCancelled();
    this.stage = stage;
    this.options.onProgress?.({ stage });
  }

  isYieldDue(): boolean {
    return performance.now() - this.sliceStartTime >= TIME_SLICE_MS;
  }

  async yieldToEventLoop(counts?: TaskProgress['counts']): Promise<void> {
    if (this.stage !== null && counts !== undefined) {
      this.options.onProgress?.({ stage: this.stage, counts });
    }
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.sliceStartTime = performance.now();
    this.throwIfCancelled();
  }

  throwIfCancelled(): void {
    if (this.options.signal?.aborted) throw new CancelledError();
  }
}
