// A format 1 draft takes format 2 at its first save. That save is run once for every storage step
// that it takes, with a fault that starts at that step.

import {
  listDrafts,
  readItems,
  saveDraft,
  saveDraftWithItems,
} from '@/services/drafts/draftRepository';
import { recoverStorage } from '@/services/storage/recoverStorage';

import { createStateClassifier, loadStorageFixture, runWithFaultAtEveryStep } from './faultSupport';

const initialStorage = loadStorageFixture('storageFormat1');
const [draft] = listDrafts(initialStorage).drafts;
const expectedItems = readItems(initialStorage, draft.id);

function saveUnchangedDraft(storage) {
  saveDraftWithItems(storage, draft, readItems(storage, draft.id));
}

beforeAll(() => {
  // A constant clock makes every run write the same files.
  jest.useFakeTimers();
});

describe.each(['processKill', 'diskFull'])('%s during the migration of a draft', (fault) => {
  async function listRecoveredStorages() {
    const results = await runWithFaultAtEveryStep(initialStorage, saveUnchangedDraft, fault);
    for (const { storage } of results) recoverStorage(storage);
    return results.map(({ storage }) => storage);
  }

  it('is recovered to the old or the new format', async () => {
    const getState = await createStateClassifier(initialStorage, saveUnchangedDraft);

    const storages = await listRecoveredStorages();

    expect(new Set(storages.map(getState))).toEqual(new Set(['old', 'new']));
  });

  it('changes no item', async () => {
    for (const storage of await listRecoveredStorages()) {
      expect(readItems(storage, draft.id)).toEqual(expectedItems);
    }
  });
});

it('reads format 1 items beside a format 2 draft.json', () => {
  const storage = loadStorageFixture('storageFormat1');

  saveDraft(storage, { ...draft, name: 'Renamed' });

  expect(readItems(storage, draft.id)).toEqual(expectedItems);
});
