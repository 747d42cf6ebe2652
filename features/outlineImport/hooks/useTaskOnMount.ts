import { useEffect, useEffectEvent, useState } from 'react';

import type { TaskOptions } from '@/core/Task';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { type TaskController, useTask } from '@/hooks/useTask';

type TaskState<Value> =
  | { status: 'running'; task: TaskController }
  | { status: 'done'; value: Value }
  | { status: 'failed'; error: unknown };

/**
 * Runs `work` once, and passes its result to `onDone` unless the user has left the screen, which
 * also cancels the work.
 */
export function useTaskOnMount<Value>(
  work: (options: TaskOptions) => Promise<Value>,
  onDone?: (value: Value) => void,
): TaskState<Value> {
  const navigation = useAppNavigation();
  const task = useTask();
  const [settledState, setSettledState] = useState<TaskState<Value> | null>(null);

  const runWork = useEffectEvent(async (): Promise<TaskState<Value> | null> => {
    const outcome = await task.runTask(work);
    if (outcome.status === 'cancelled' || !navigation.isFocused()) return null;
    if (outcome.status === 'done') onDone?.(outcome.value);
    return outcome;
  });

  useEffect(() => {
    runWork().then(setSettledState, (error: unknown) =>
      setSettledState({ status: 'failed', error }),
    );
  }, []);

  return settledState ?? { status: 'running', task };
}
