// test/fixtures/storageFormat2 is a storage root that the app's services wrote in format 2. Every
// later release must open it, so a failure here calls for a migration, never for an edit of the
// fixture.

import { buildOutline } from '@/core/outline/buildOutline';
import { applyCorrections } from '@/core/proposal/applyCorrections';
import { getCheckedEntries } from '@/core/proposal/getCheckedEntries';
import { readAppState } from '@/services/appState';
import { getItemsPath } from '@/services/drafts/draftPaths';
import { listDrafts, readItems } from '@/services/drafts/draftRepository';
import { readPastedText, readPreviousText } from '@/services/drafts/pastedText';
import { readOrRestoreItems } from '@/services/drafts/restoreDraft';
import { exportDraft } from '@/services/exports/exportDraft';
import { listExports } from '@/services/exports/exportRepository';
import { readSavedReview } from '@/services/proposals/savedReview';
import { recoverStorage } from '@/services/storage/recoverStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { readOutlineWithPdfJs } from '@/test/support/readWithPdfJs';

import { loadStorageFixture } from './faultSupport';

describe('storage format 2', () => {
  let storage;
  let draft;

  beforeEach(() => {
    storage = loadStorageFixture('storageFormat2');
    recoverStorage(storage);
    [draft] = listDrafts(storage).drafts;
  });

  async function exportWithSavedSettings() {
    const { pdfRecord } = await exportDraft(
      { storage, createId: createSequentialId },
      { draftId: draft.id, ...draft.exportSettings },
    );
    return storage.readFile(pdfRecord.path);
  }

  it('lists the draft', () => {
    expect(listDrafts(storage).drafts).toMatchObject([
      { name: 'Handbook', pageCount: 4, itemCount: 4, lastViewedPage: 3, validationState: 'ok' },
    ]);
  });

  it('reads the export settings', () => {
    expect(draft.exportSettings).toEqual({
      fileName: 'Bundle',
      destinationMode: 'keepZoom',
      keepsOriginalDestinations: true,
      showsOutlineOnOpen: true,
      addsPageNumbers: true,
    });
  });

  it('reads an outline with a style, a position and a link', () => {
    expect(buildOutline(readItems(storage, draft.id))).toMatchObject([
      { level: 1, title: 'Introduction', target: { kind: 'page', pageNumber: 1 } },
      { title: '第一章 📖', style: { isBold: true, isItalic: true, color: [0.8, 0, 0.25] } },
      { level: 2, title: 'مقدمة', target: { position: { pageNumber: 3, top: 700.5 } } },
      { title: 'Errata', target: { linkKind: 'web', address: 'https://example.com/errata' } },
    ]);
  });

  it('reads the previous generation of the outline', () => {
    storage.deletePath(getItemsPath(draft.id));

    expect(readOrRestoreItems(storage, draft).items[0].title).toBe('Introdution');
  });

  it('reads the list text and the one before it', () => {
    expect([
      readPastedText(storage, draft.id).value,
      readPreviousText(storage, draft.id).value,
    ]).toEqual(['Tides ..... 2\nWaves ..... 3\nIndex ..... 4\n', 'Appendix ..... 2\n']);
  });

  it('reads the review with its corrections', () => {
    const { proposal, corrections } = readSavedReview(storage, draft.id).value;

    const { rows } = applyCorrections(proposal, corrections, draft.pageCount);

    expect(getCheckedEntries(rows)).toMatchObject([
      { title: 'Spring tides', target: { pageNumber: 2 } },
      { title: 'Index', target: { pageNumber: 4 } },
    ]);
  });

  it('reads the app state', () => {
    expect(readAppState(storage)).toMatchObject({
      lastDraftId: draft.id,
      destinationMode: 'keepZoom',
    });
  });

  it('lists the exports, with the name of a deleted draft', () => {
    expect(listExports(storage).records).toMatchObject([
      { draftId: draft.id, kind: 'pdf', itemCount: 4 },
      { draftId: draft.id, kind: 'csv', itemCount: 4 },
      { draftId: null, kind: 'csv', documentName: 'Deleted' },
    ]);
  });

  it('exports the draft', async () => {
    const outline = readOutlineWithPdfJs(await exportWithSavedSettings());

    expect(outline.map(({ pageNumber }) => pageNumber)).toEqual([1, 2, 3, null]);
  });
});
