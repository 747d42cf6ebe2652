import { DamagedDraftError } from '@/services/drafts/draftErrors';
import { saveDraftWithItems } from '@/services/drafts/draftRepository';
import { readOrRestoreDraft, readOrRestoreItems } from '@/services/drafts/restoreDraft';
import { listGenerations } from '@/services/storage/generations';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildDraft, buildItem } from '@/test/fixtures/storedRecords';

import { runWithFaultAtEveryStep } from '../storage/faultSupport';

const DRAFT_PATH = 'drafts/a/draft.json';
const ITEMS_PATH = 'drafts/a/items.json';

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeStorage();
  saveTitles(['First']);
  saveTitles(['First', 'Second']);
});

function saveTitles(titles) {
  const items = titles.map((title, position) => buildItem({ id: title, title, position }));
  saveDraftWithItems(storage, buildDraft('a'), items);
}

/** Saves twice a second. The title is the number of seconds since the first save. */
function editContinuously(secondCount) {
  for (let second = 0; second <= secondCount; second += 0.5) {
    jest.advanceTimersByTime(500);
    saveTitles([String(second)]);
  }
}

function relaunchAndOpen(launchStorage = storage) {
  recoverStorage(launchStorage);
  const { draft, items } = readOrRestoreItems(
    launchStorage,
    readOrRestoreDraft(launchStorage, 'a'),
  );
  return { ...draft, titles: items.map((item) => item.title) };
}

describe('a damaged items.json', () => {
  beforeEach(() => storage.writeText(ITEMS_PATH, '{"format'));

  it('falls back to the previous save, with its summary and a notice', () => {
    expect(relaunchAndOpen()).toMatchObject({
      titles: ['First'],
      itemCount: 1,
      recoveryNotice: 'earlierOutline',
    });
  });

  it('is kept in quarantine', () => {
    relaunchAndOpen();

    expect(storage.readText(`${ITEMS_PATH}.corrupt-1`)).toBe('{"format');
  });

  it('is reported if no generation is intact', () => {
    for (const { path } of listGenerations(storage, ITEMS_PATH)) storage.writeText(path, '');

    expect(relaunchAndOpen).toThrow(DamagedDraftError);
  });

  it('does not skip a generation because of a read error', () => {
    storage.failNextRead(listGenerations(storage, ITEMS_PATH)[0].path);

    expect(relaunchAndOpen).toThrow('EIO');
    expect(relaunchAndOpen().titles).toEqual(['First']);
  });
});

describe('a damaged draft.json', () => {
  it('falls back to the previous save, with the summary of the current items', () => {
    storage.writeText(DRAFT_PATH, '');

    expect(relaunchAndOpen()).toMatchObject({
      titles: ['First', 'Second'],
      itemCount: 2,
      recoveryNotice: 'earlierSummary',
    });
  });

  it('is restored if only its empty temporary file remains', () => {
    storage.deletePath(DRAFT_PATH);
    storage.writeText(`${DRAFT_PATH}.tmp`, '');

    expect(relaunchAndOpen().titles).toEqual(['First', 'Second']);
  });
});

describe.each([DRAFT_PATH, ITEMS_PATH])('%s', (path) => {
  it('is left as it is after a read error', () => {
    const filePaths = storage.listFiles();
    storage.failNextRead(path);

    expect(relaunchAndOpen).toThrow('couldn’t be read');
    expect(storage.listFiles()).toEqual(filePaths);
  });

  it('is left as it is if a newer release wrote it', () => {
    storage.writeText(path, '{"formatVersion":99}');

    expect(relaunchAndOpen).toThrow('Update the app');
    expect(storage.readText(path)).toBe('{"formatVersion":99}');
  });
});

describe('a power loss', () => {
  it.each([125, 150, 185, 1800])('loses at most 2 minutes of %d s of editing', (secondCount) => {
    editContinuously(secondCount);

    storage.simulatePowerLoss();

    expect(secondCount - Number(relaunchAndOpen().titles[0])).toBeLessThanOrEqual(120);
  });

  it('loses nothing of the work before a pause', () => {
    jest.advanceTimersByTime(3_600_000);
    editContinuously(10);

    storage.simulatePowerLoss();

    expect(relaunchAndOpen().titles).toEqual(['First', 'Second']);
  });

  it('is survived again just after the restoration', () => {
    jest.advanceTimersByTime(3_600_000);
    editContinuously(10);
    storage.simulatePowerLoss();
    jest.advanceTimersByTime(3_600_000);
    relaunchAndOpen();
    editContinuously(10);

    storage.simulatePowerLoss();

    expect(relaunchAndOpen().titles).toEqual(['First', 'Second']);
  });

  it('is reported if it empties the items of a committed save', () => {
    storage.writeText(`${ITEMS_PATH}.tmp`, '');
    storage.writeFile(`${DRAFT_PATH}.tmp`, storage.readFile(DRAFT_PATH));

    expect(relaunchAndOpen()).toMatchObject({
      titles: ['First', 'Second'],
      recoveryNotice: 'earlierOutline',
    });
  });
});

describe('the generations', () => {
  it('number at most three', () => {
    editContinuously(600);

    expect(listGenerations(storage, ITEMS_PATH).length).toBeLessThanOrEqual(3);
  });

  it('stay in order if the clock is set back', () => {
    jest.setSystemTime(Date.now() - 86_400_000);
    saveTitles(['Third']);
    storage.writeText(ITEMS_PATH, '');

    expect(relaunchAndOpen().titles).toEqual(['First', 'Second']);
  });
});

it.each(['processKill', 'diskFull'])(
  'finishes and reports a restoration after %s',
  async (fault) => {
    jest.spyOn(console, 'warn').mockImplementation();
    for (const path of [DRAFT_PATH, ITEMS_PATH]) storage.writeText(path, '');

    for (const result of await runWithFaultAtEveryStep(storage, relaunchAndOpen, fault)) {
      expect(relaunchAndOpen(result.storage)).toMatchObject({
        titles: ['First'],
        itemCount: 1,
        recoveryNotice: 'earlierOutline',
      });
    }
  },
);
