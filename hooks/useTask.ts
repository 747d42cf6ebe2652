import { useEffect, useRef, useState } from 'react';

import { CancelledError } from '@/core/errors';
import type { TaskOptions, TaskProgress } from '@/core/Task';

import { useServices } from './useServices';

const PROGRESS_DELAY_MS = 300;

type TaskOutcome<Value> =
  { status: 'done'; value: Value } | { status: 'cancelled' } | { status: 'failed'; error: unknown };

export interface TaskController {
  isRunning: boolean;
  /** The task has run for 300 ms. Shorter work displays no progress. */
  isProgressVisible: boolean;
  /** Cancellation was requested, and the task is finishing a step that cannot be interrupted. */
  isCancelling: boolean;
  progress: TaskProgress | null;
  /** Never rejects. A call while another task is running is `cancelled` without starting. */
  runTask: <Value>(work: (options: TaskOptions) => Promise<Value>) => Promise<TaskOutcome<Value>>;
  cancelTask: () => void;
}

/** Runs one long operation at a time with the screen awake, and cancels it on unmount. */
export function useTask(): TaskController {
  const { keepScreenAwake } = useServices();
  const [status, setStatus] = useState<'idle' | 'running' | 'cancelling'>('idle');
  const [progress, setProgress] = useState<TaskProgress | null>(null);
  const [isProgressVisible, setIsProgressVisible] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Value>(
    work: (options: TaskOptions) => Promise<Value>,
  ): Promise<TaskOutcome<Value>> {
    if (controllerRef.current !== null) return { status: 'cancelled' };
    const controller = new AbortController();
    controllerRef.current = controller;
    setProgress(null);
    setStatus('running');
    const timer = setTimeout(() => setIsProgressVisible(true), PROGRESS_DELAY_MS);
    const outcome = await keepScreenAwake(() =>
      settleWork(work, { signal: controller.signal, onProgress: setProgress }),
    );
    clearTimeout(timer);
    controllerRef.current = null;
    setIsProgressVisible(false);
    setStatus('idle');
    return outcome;
  }

  function cancelTask(): void {
    if (controllerRef.current === null) return;
    controllerRef.current.abort();
    setStatus('cancelling');
  }

  return {
    isRunning: status !== 'idle',
    isProgressVisible,
    isCancelling: status === 'cancelling',
    progress,
    runTask,
    cancelTask,
  };
}

async function settleWork<Value>(
  work: (options: TaskOptions) => Promise<Value>,
  options: TaskOptions,
): Promise<TaskOutcome<Value>> {
  try {
    return { status: 'done', value: await work(options) };
  } catch (error) {
    return error instanceof CancelledError ? { status: 'cancelled' } : { status: 'failed', error };
  }
}
