import { getPastedTextPath } from '@/services/drafts/draftPaths';
import {
  readPastedText,
  readPreviousText,
  savePastedText,
  savePreviousText,
} from '@/services/drafts/pastedText';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

import { runWithFaultAtEveryStep } from '../storage/faultSupport';

const PATH = getPastedTextPath('a');

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeStorage();
});

/** Saves once a second. The text is the number of seconds since the start. */
function typeContinuously(secondCount) {
  for (let second = 1; second <= secondCount; second += 1) {
    jest.advanceTimersByTime(1000);
    savePastedText(storage, 'a', String(second));
  }
}

function clearList(targetStorage) {
  savePreviousText(targetStorage, 'a', readPastedText(targetStorage, 'a').value);
  savePastedText(targetStorage, 'a', '');
}

describe('pasted text', () => {
  it('is kept per draft', () => {
    savePastedText(storage, 'a', 'Chapter 1\t5\n');

    expect([readPastedText(storage, 'a'), readPastedText(storage, 'b')]).toEqual([
      { value: 'Chapter 1\t5\n', recovery: null },
      { value: '', recovery: null },
    ]);
  });

  it('can be cleared on a full disk', () => {
    typeContinuously(3);
    storage.injectFault('diskFull');

    savePastedText(storage, 'a', '');

    expect(storage.listFiles()).toEqual([]);
  });

  it('is neither lost nor reported as damaged after a kill while it is cleared', async () => {
    typeContinuously(3);

    for (const result of await runWithFaultAtEveryStep(storage, clearList, 'processKill')) {
      const texts = [readPastedText(result.storage, 'a'), readPreviousText(result.storage, 'a')];
      expect(texts.map(({ value }) => value)).toContain('3');
      expect(texts.map(({ recovery }) => recovery)).toEqual([null, null]);
    }
  });

  it('does not fall back after a read error', () => {
    typeContinuously(3);
    storage.failNextRead(PATH);

    expect(() => readPastedText(storage, 'a')).toThrow('EIO');
  });

  it('does not fall back from a newer format', () => {
    typeContinuously(3);
    storage.writeText(PATH, '{"formatVersion":99}');

    expect(() => readPastedText(storage, 'a')).toThrow('newerVersion');
  });
});

describe('damaged pasted text', () => {
  it.each([
    ['empty', () => storage.writeText(PATH, '')],
    ['truncated', () => storage.writeText(PATH, '{"formatVersion":2,"te')],
    ['invalid', () => storage.writeText(PATH, '{"formatVersion":2}')],
    ['missing', () => storage.deletePath(PATH)],
  ])('falls back to the save before it if the file is %s', (_, damageFile) => {
    typeContinuously(3);

    damageFile();

    expect(readPastedText(storage, 'a')).toEqual({ value: '2', recovery: 'earlierSave' });
  });

  it('is reported as lost if no generation is intact', () => {
    typeContinuously(3);

    storage.simulatePowerLoss();

    expect(readPastedText(storage, 'a')).toEqual({ value: '', recovery: 'lost' });
  });
});

describe('a power loss', () => {
  it('during continuous typing loses at most two minutes', () => {
    typeContinuously(600);

    storage.simulatePowerLoss();

    expect(Number(readPastedText(storage, 'a').value)).toBeGreaterThanOrEqual(480);
  });

  it('just after a list is cleared leaves that list to restore', () => {
    savePreviousText(storage, 'a', 'An older list');
    typeContinuously(600);
    clearList(storage);

    storage.simulatePowerLoss();

    expect(Number(readPreviousText(storage, 'a').value)).toBeGreaterThanOrEqual(480);
  });
});
