export type ThumbnailPriority = 'high' | 'low';

/** A page that only scrolls past starts no render. */
const START_DELAY_MS_BY_PRIORITY = { high: 80, low: 150 };
/** iOS reports nothing for a render whose view was resized several times. */
const RENDER_TIMEOUT_MS = 10_000;
/** The render of an unmounted view continues, and its end is not reported. */
const CANCELLED_RENDER_TIMEOUT_MS = 500;

type Timer = ReturnType<typeof setTimeout>;

interface Job {
  id: string;
  priority: ThumbnailPriority;
  startRender: () => void;
}

/**
 * Starts one thumbnail render at a time. A native view opens the PDF on the UI thread when it mounts,
 * and on Android it waits there for any other view's render.
 */
export class ThumbnailQueue {
  private readonly delayTimersById = new Map<string, Timer>();
  private waitingJobs: Job[] = [];
  private runningJob: Job | undefined;
  private timeoutTimer: Timer | undefined;

  addJob(job: Job): void {
    const timer = setTimeout(() => {
      this.waitingJobs.push(job);
      if (this.runningJob === undefined) this.startNextJob();
    }, START_DELAY_MS_BY_PRIORITY[job.priority]);
    this.delayTimersById.set(job.id, timer);
  }

  /** The job's render has completed or failed. */
  finishJob(jobId: string): void {
    this.removeWaitingJob(jobId);
    if (this.runningJob?.id === jobId) this.startNextJob();
  }

  cancelJob(jobId: string): void {
    this.removeWaitingJob(jobId);
    if (this.runningJob?.id === jobId) this.setRenderTimeout(CANCELLED_RENDER_TIMEOUT_MS);
  }

  /** Stops every timer, including the wait for a cancelled render. */
  clearJobs(): void {
    for (const jobId of this.delayTimersById.keys()) this.removeWaitingJob(jobId);
    clearTimeout(this.timeoutTimer);
    this.runningJob = undefined;
  }

  private removeWaitingJob(jobId: string): void {
    clearTimeout(this.delayTimersById.get(jobId));
    this.delayTimersById.delete(jobId);
    this.waitingJobs = this.waitingJobs.filter(({ id }) => id !== jobId);
  }

  private startNextJob(): void {
    clearTimeout(this.timeoutTimer);
    const job = this.waitingJobs.find(({ priority }) => priority === 'high') ?? this.waitingJobs[0];
    this.runningJob = job;
    if (job === undefined) return;
    this.removeWaitingJob(job.id);
    this.setRenderTimeout(RENDER_TIMEOUT_MS);
    job.startRender();
  }

  private setRenderTimeout(timeoutMs: number): void {
    clearTimeout(this.timeoutTimer);
    this.timeoutTimer = setTimeout(() => this.startNextJob(), timeoutMs);
  }
}
