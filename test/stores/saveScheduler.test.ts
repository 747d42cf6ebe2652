import { createSaveScheduler } from '@/stores/saveScheduler';

function createScheduler() {
  jest.useFakeTimers();
  const writeChanges = jest.fn();
  const onResult = jest.fn();
  return { writeChanges, onResult, ...createSaveScheduler(writeChanges, onResult) };
}

describe('createSaveScheduler', () => {
  it('writes nothing on a flush without a change', () => {
    const { writeChanges, flushChanges } = createScheduler();

    flushChanges();

    expect(writeChanges).not.toHaveBeenCalled();
  });

  it('does not write again after a flush', () => {
    const { writeChanges, scheduleSave, flushChanges } = createScheduler();
    scheduleSave();

    flushChanges();
    jest.runAllTimers();

    expect(writeChanges).toHaveBeenCalledTimes(1);
  });

  it('reports a failure, and then the success of its retry', () => {
    const { writeChanges, onResult, scheduleSave } = createScheduler();
    const error = new Error('ENOSPC');
    writeChanges.mockImplementationOnce(() => {
      throw error;
    });

    scheduleSave();
    jest.runAllTimers();

    expect(onResult.mock.calls).toEqual([[{ isSaved: false, error }], [{ isSaved: true }]]);
  });
});
