// Each operation is run once for every storage step that it takes, with a fault that starts at that
// step. The whole storage must then be byte for byte what it was before the operation or what it
// is after a successful run. That excludes a partial file, a changed earlier export and a Library
// summary that disagrees with its items.

import { createPageTarget } from '@/core/outline/bookmark';
import { updateAppState } from '@/services/appState';
import {
  deleteDraft,
  readDraft,
  saveDraft,
  saveDraftWithItems,
} from '@/services/drafts/draftRepository';
import { importPdf } from '@/services/drafts/importPdf';
import { savePastedText } from '@/services/drafts/pastedText';
import { exportDraft } from '@/services/exports/exportDraft';
import { deleteExport, listExports } from '@/services/exports/exportRepository';
import { writeJsonFile } from '@/services/storage/jsonFile';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { buildItem, seedExportPair } from '@/test/fixtures/storedRecords';

import { createStateClassifier, describeContent, runWithFaultAtEveryStep } from './faultSupport';

const WRITES = {
  import: (storage) => importBook(storage, 'new'),
  autosave: (storage) => {
    const items = [
      buildItem({ title: '第一章'.repeat(40) }),
      buildItem({ id: 'untitled', title: '' }),
    ];
    saveDraftWithItems(storage, { ...readDraft(storage, 'a'), validationState: 'errors' }, items);
  },
  rename: (storage) => saveDraft(storage, { ...readDraft(storage, 'a'), name: 'Renamed' }),
  export: (storage) => {
    const ids = ['new', 'new-pdf', 'new-csv'];
    return exportDraft(
      { storage, createId: () => ids.shift() },
      { draftId: 'a', fileName: 'Book', destinationMode: 'fitPage' },
    );
  },
  'saving pasted text': (storage) => savePastedText(storage, 'a', 'New list'),
  'saving any other file of a draft': (storage) =>
    writeJsonFile(storage, 'drafts/a/other.json', { text: 'Other' }),
  'saving the app state': (storage) => updateAppState(storage, { lastDraftId: 'b' }),
};

const DELETIONS = {
  'deleting a draft with its exports': (storage) =>
    deleteDraft(storage, 'a', { deleteExports: true }),
  'deleting a draft only': (storage) => deleteDraft(storage, 'a', { deleteExports: false }),
  'deleting one file of a pair': (storage) => deleteExportById(storage, 'first-pdf'),
  'deleting the last file of a pair': (storage) => deleteExportById(storage, 'second-pdf'),
};

const initialStorage = createFakeStorage();
let pdfBytes;

beforeAll(async () => {
  // A constant clock makes every run write the same bytes.
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  jest.spyOn(console, 'warn').mockImplementation();
  pdfBytes = await buildPdf({
    pageCount: 3,
    outline: [{ level: 1, title: 'Old', target: createPageTarget(1) }],
  });
  for (const draftId of ['a', 'b']) {
    const { draft } = await importBook(initialStorage, draftId);
    saveDraftWithItems(initialStorage, { ...draft, validationState: 'ok' }, [
      buildItem({ draftId }),
    ]);
  }
  savePastedText(initialStorage, 'a', 'Old list');
  updateAppState(initialStorage, { lastDraftId: 'a' });
  seedExportPair(initialStorage, 'first', { draftId: 'a', documentName: 'Book' });
  seedExportPair(initialStorage, 'second', { draftId: 'a', documentName: 'Book' });
  seedExportPair(initialStorage, 'other', { draftId: 'b' });
  deleteExportById(initialStorage, 'second-csv');
});

function importBook(storage, draftId) {
  return importPdf(
    { storage, createId: () => draftId },
    storage.createExternalFile('Book.pdf', pdfBytes),
  );
}

function deleteExportById(storage, id) {
  deleteExport(
    storage,
    listExports(storage).records.find((record) => record.id === id),
  );
}

describe.each(Object.entries({ ...WRITES, ...DELETIONS }))('a kill during %s', (_, operation) => {
  it('is recovered to the old or the new state', async () => {
    const getState = await createStateClassifier(initialStorage, operation);
    const results = await runWithFaultAtEveryStep(initialStorage, operation, 'processKill');

    for (const { storage } of results) recoverStorage(storage);

    expect(new Set(results.map(({ storage }) => getState(storage)))).toEqual(
      new Set(['old', 'new']),
    );
  });

  it('is also recovered after a second kill during the recovery', async () => {
    const getState = await createStateClassifier(initialStorage, operation);
    const firstResults = await runWithFaultAtEveryStep(initialStorage, operation, 'processKill');
    const storagesByContent = new Map(
      firstResults.map(({ storage }) => [describeContent(storage), storage]),
    );
    const results = [];
    for (const storage of storagesByContent.values()) {
      results.push(...(await runWithFaultAtEveryStep(storage, recoverStorage, 'processKill')));
    }

    for (const { storage } of results) recoverStorage(storage);

    expect(new Set(results.map(({ storage }) => getState(storage)))).toEqual(
      new Set(['old', 'new']),
    );
  });
});

describe('a full disk', () => {
  async function collectOutcomes(operation) {
    const getState = await createStateClassifier(initialStorage, operation);
    const results = await runWithFaultAtEveryStep(initialStorage, operation, 'diskFull');
    return new Set(results.map(({ storage, outcome }) => `${outcome}: ${getState(storage)}`));
  }

  it.each(Object.entries(WRITES))('fails %s without changing any file', async (_, operation) => {
    expect(await collectOutcomes(operation)).toEqual(new Set(['failure: old', 'success: new']));
  });

  it.each(Object.entries(DELETIONS))('does not prevent %s', async (_, operation) => {
    expect(await collectOutcomes(operation)).toEqual(new Set(['success: new']));
  });

  it.each(['import', 'export'])('leaves no file open after %s', async (name) => {
    const results = await runWithFaultAtEveryStep(initialStorage, WRITES[name], 'diskFull');

    expect(new Set(results.map(({ storage }) => storage.getOpenHandleCount()))).toEqual(
      new Set([0]),
    );
  });
});
