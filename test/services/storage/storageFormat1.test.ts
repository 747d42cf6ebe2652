// test/fixtures/storageFormat1 is a storage root as release 1.0 writes it. Every later release must
// open it, so a failure here calls for a migration, never for an edit of the fixture.

import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createPageTarget } from '@/core/outline/bookmark';
import { buildOutline } from '@/core/outline/buildOutline';
import { createNodeFileStorage } from '@/dev/cli/nodeFileStorage';
import { readAppState } from '@/services/appState';
import { listDrafts, readItems } from '@/services/drafts/draftRepository';
import { readPastedText } from '@/services/drafts/pastedText';
import { exportDraft } from '@/services/exports/exportDraft';
import { listExports } from '@/services/exports/exportRepository';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures/storageFormat1');

describe('storage format 1', () => {
  let rootDirectory;
  let storage;

  beforeEach(() => {
    rootDirectory = mkdtempSync(join(tmpdir(), 'capitula-test-'));
    cpSync(FIXTURE_DIRECTORY, rootDirectory, { recursive: true });
    storage = createNodeFileStorage(rootDirectory);
    recoverStorage(storage);
  });

  afterEach(() => rmSync(rootDirectory, { recursive: true }));

  function getDraftId(name) {
    return listDrafts(storage).drafts.find((draft) => draft.name === name).id;
  }

  it('lists the drafts', () => {
    expect(listDrafts(storage).drafts).toMatchObject([
      { name: 'Handbook', pageCount: 5, itemCount: 4, lastViewedPage: 3, validationState: 'ok' },
      { name: 'Unfinished', pageCount: 2, itemCount: 2, validationState: 'errors' },
    ]);
  });

  it('reads a valid outline', () => {
    expect(buildOutline(readItems(storage, getDraftId('Handbook')))).toMatchObject([
      { level: 1, title: 'Introduction', target: createPageTarget(1), collapsed: false },
      { level: 1, title: '第一章 📖', target: createPageTarget(2), collapsed: true },
      { level: 2, title: 'مقدمة', target: createPageTarget(3, 700.5) },
      { level: 1, title: 'Index', target: createPageTarget(5) },
    ]);
  });

  it('reads an outline with errors', () => {
    expect(readItems(storage, getDraftId('Unfinished'))).toMatchObject([
      { title: '', target: createPageTarget(null) },
      { title: 'Past the end', target: createPageTarget(99), hasLevelJump: true },
    ]);
  });

  it('reads the pasted text', () => {
    expect(readPastedText(storage, getDraftId('Unfinished')).value).toBe('Appendix ..... 2\n');
  });

  it('reads the app state', () => {
    expect(readAppState(storage)).toEqual({
      lastDraftId: getDraftId('Handbook'),
      loadingDraftId: null,
      destinationMode: 'keepZoom',
    });
  });

  it('lists the exports, including the remaining file of a deleted draft', () => {
    expect(listExports(storage).records).toMatchObject([
      { draftId: getDraftId('Handbook'), kind: 'pdf', itemCount: 4 },
      { draftId: getDraftId('Handbook'), kind: 'csv', itemCount: 4 },
      { draftId: null, kind: 'csv', itemCount: 1 },
    ]);
  });

  it('exports a draft', async () => {
    const { pdfRecord } = await exportDraft(
      { storage, createId: createSequentialId },
      { draftId: getDraftId('Handbook'), fileName: 'Handbook', destinationMode: 'fitPage' },
    );

    expect(readOutlineWithPdfJs(readFileSync(join(rootDirectory, pdfRecord.path)))).toEqual([
      { level: 1, title: 'Introduction', pageNumber: 1 },
      { level: 1, title: '第一章 📖', pageNumber: 2 },
      { level: 2, title: 'مقدمة', pageNumber: 3 },
      { level: 1, title: 'Index', pageNumber: 5 },
    ]);
  });
});
