import type { Task } from '../Task';

/** A computation that pauses after each short step, so that one implementation can run either way. */
export type Steps<Result> = Generator<void, Result>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export async function runStepsInSlices<Result>(steps: Steps<Result>, task: Task): Promise<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (task.isYieldDue()) await task.yieldToEventLoop();
  }
}
