// Each file of each storage fixture is emptied or truncated in turn, as a power loss can leave it.
// The app is then launched, and every recovery that its screens offer is accepted.

import { Task } from '@/core/Task';
import { DamagedDraftError } from '@/services/drafts/draftErrors';
import { withDraftText } from '@/services/drafts/draftText';
import { readOrRebuildDraft, restartFromSourcePdf } from '@/services/drafts/rebuildDraft';
import { exportDraft } from '@/services/exports/exportDraft';
import { listExports } from '@/services/exports/exportRepository';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createStores } from '@/stores/createStores';
import { createSequentialId } from '@/test/fakes/createSequentialId';

import { loadStorageFixture } from './faultSupport';

/** Returns the editor's state for each draft, by ID. */
async function openEveryDraft(storage) {
  const services = { storage, createId: createSequentialId };
  recoverStorage(storage);
  const { library, editor, editorActions } = createStores(services);
  for (const draftId of library.getState().corruptDraftIds) {
    library.getState().upsertDraft(await readOrRebuildDraft(storage, draftId));
  }

  const statesById = {};
  for (const { id } of library.getState().drafts) {
    editorActions.openDraft(id);
    const hasRestarted = editor.getState().openError instanceof DamagedDraftError;
    if (hasRestarted) {
      await restartFromSourcePdf(services, id);
      editorActions.openDraft(id);
    }
    const { openError, draft, outline } = editor.getState();
    if (openError !== null) throw openError;
    statesById[id] = { draft, outline, hasRestarted };
  }
  return statesById;
}

async function readOutlines(storage) {
  const states = Object.values(await openEveryDraft(storage));
  return new Map(states.map(({ draft, outline }) => [draft.id, outline]));
}

describe.each(['storageFormat1', 'storageFormat2'])('%s', (fixtureName) => {
  const paths = loadStorageFixture(fixtureName).listFiles();
  const exportedDraftId = listExports(loadStorageFixture(fixtureName)).records[0].draftId;

  function listPaths(pattern, { isExcluded = false } = {}) {
    return paths.filter((path) => pattern.test(path) !== isExcluded);
  }

  async function exportAgain(storage) {
    await openEveryDraft(storage);
    const { pdfRecord } = await exportDraft(
      { storage, createId: createSequentialId },
      { draftId: exportedDraftId, fileName: 'Book' },
    );
    return pdfRecord.size;
  }

  async function readFirstPage(storage) {
    const { draft } = (await openEveryDraft(storage))[exportedDraftId];
    return withDraftText(storage, draft, new Task(), (text) => text.readPageText(1));
  }

  describe.each([
    ['empty', 0],
    ['truncated', 0.5],
  ])('with one %s file', (_, remainingFraction) => {
    function loadWithDamage(path) {
      const storage = loadStorageFixture(fixtureName);
      const bytes = storage.readFile(path);
      storage.writeFile(path, bytes.subarray(0, Math.floor(bytes.length * remainingFraction)));
      return storage;
    }

    async function expectUnchanged(read, path) {
      expect(await read(loadWithDamage(path))).toEqual(await read(loadStorageFixture(fixtureName)));
    }

    it.each(listPaths(/items\.json$/, { isExcluded: true }))('keeps every outline: %s', (path) =>
      expectUnchanged(readOutlines, path),
    );

    it.each(listPaths(/(items\.json|source\.pdf)$/, { isExcluded: true }))(
      'exports as before: %s',
      (path) => expectUnchanged(exportAgain, path),
    );

    it.each(listPaths(/pageText|sourceIndex/))('reads the same page text: %s', (path) =>
      expectUnchanged(readFirstPage, path),
    );

    it.each(listPaths(/(draft|items)\.json$/))('reports the recovery: %s', async (path) => {
      const statesById = await openEveryDraft(loadWithDamage(path));

      const { draft, hasRestarted } = statesById[path.split('/')[1]];
      expect(hasRestarted || draft.recoveryNotice !== undefined).toBe(true);
    });

    it('names a damaged stored PDF in the export’s error', async () => {
      const storage = loadWithDamage(`drafts/${exportedDraftId}/source.pdf`);

      await expect(exportAgain(storage)).rejects.toThrow('copy of this PDF is missing or damaged');
    });

    it.each(listPaths(/^exports/))('reports the export as corrupt: %s', (path) => {
      const storage = loadWithDamage(path);

      recoverStorage(storage);

      expect(listExports(storage).corruptPairIds).toEqual([path.split('/')[1]]);
    });
  });
});
