import { CancelledError } from '@/core/errors';
import { Task } from '@/core/Task';

afterEach(() => jest.useRealTimers());

describe('Task', () => {
  it.each([
    [29, false],
    [30, true],
  ])('after %i ms of work, isYieldDue returns %s', (elapsedMs, expected) => {
    jest.useFakeTimers();
    const task = new Task();

    jest.advanceTimersByTime(elapsedMs);

    expect(task.isYieldDue()).toBe(expected);
  });

  it('is due to yield after the system time is set back', () => {
    jest.useFakeTimers();
    const task = new Task();

    jest.setSystemTime(Date.now() - 3_600_000);
    jest.advanceTimersByTime(30);

    expect(task.isYieldDue()).toBe(true);
  });

  it('reports counts with the current stage', async () => {
    const onProgress = jest.fn();
    const task = new Task({ onProgress });
    task.startStage('readingPages');

    await task.yieldToEventLoop({ completed: 1, total: 4 });

    expect(onProgress).toHaveBeenLastCalledWith({
      stage: 'readingPages',
      counts: { completed: 1, total: 4 },
    });
  });

  it('throws if the signal is aborted during a yield', async () => {
    const controller = new AbortController();
    const pendingYield = new Task({ signal: controller.signal }).yieldToEventLoop();

    controller.abort();

    await expect(pendingYield).rejects.toThrow(CancelledError);
  });
});
