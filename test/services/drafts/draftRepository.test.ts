import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import {
  deleteDraft,
  listDrafts,
  readDraft,
  readItems,
  saveDraft,
  saveDraftWithItems,
} from '@/services/drafts/draftRepository';
import { listExports } from '@/services/exports/exportRepository';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildDraft, buildItem, seedExportPair } from '@/test/fixtures/storedRecords';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
  saveDraftWithItems(storage, buildDraft('a'), []);
});

describe('saveDraftWithItems', () => {
  it('preserves every member of an item', () => {
    const items = [
      buildItem({
        parentId: 'missing',
        collapsed: true,
        target: createPageTarget(1, 700.5),
        hasLevelJump: true,
      }),
    ];

    saveDraftWithItems(storage, buildDraft('a'), items);

    expect(readItems(storage, 'a')).toEqual(items);
  });

  it.each([null, 0, -3, 41, 1e21])('preserves the page number %p', (pageNumber) => {
    saveDraftWithItems(storage, buildDraft('a'), [
      buildItem({ target: createPageTarget(pageNumber) }),
    ]);

    expect(getPageNumber(readItems(storage, 'a')[0])).toBe(pageNumber);
  });

  it('keeps an item whose position.top is not finite', () => {
    saveDraftWithItems(storage, buildDraft('a'), [
      buildItem({ target: createPageTarget(1, Infinity) }),
    ]);

    expect(readItems(storage, 'a')[0].target).toEqual({
      kind: 'page',
      pageNumber: 1,
      position: { pageNumber: 1 },
    });
  });

  it('takes itemCount from the items', () => {
    saveDraftWithItems(storage, buildDraft('a', { itemCount: 9 }), [buildItem()]);

    expect(readDraft(storage, 'a').itemCount).toBe(1);
  });
});

describe('saveDraft', () => {
  it('does not commit the items of an interrupted save', () => {
    storage.writeText(
      'drafts/a/items.json.tmp',
      JSON.stringify({ formatVersion: 2, items: [buildItem()] }),
    );

    saveDraft(storage, buildDraft('a', { name: 'Renamed' }));

    expect(readItems(storage, 'a')).toEqual([]);
  });

  it('does not overwrite corrupt items', () => {
    storage.writeText('drafts/a/items.json', 'corrupt');

    saveDraft(storage, buildDraft('a', { name: 'Renamed' }));

    expect(storage.readText('drafts/a/items.json')).toBe('corrupt');
  });
});

describe('listDrafts', () => {
  it('returns the most recently edited draft first', () => {
    saveDraftWithItems(storage, buildDraft('b', { updatedAt: '2027-03-01T00:00:00.000Z' }), []);
    saveDraftWithItems(storage, buildDraft('c', { updatedAt: '2027-02-01T00:00:00.000Z' }), []);

    expect(listDrafts(storage).drafts.map((draft) => draft.id)).toEqual(['b', 'c', 'a']);
  });

  it('reads no items', () => {
    const readText = jest.spyOn(storage, 'readText');

    listDrafts(storage);

    expect(readText.mock.calls).toEqual([['drafts/a/draft.json']]);
  });

  it('reports a corrupt draft and still lists the others', () => {
    storage.writeText('drafts/b/draft.json', 'corrupt');

    expect(listDrafts(storage)).toEqual({ drafts: [buildDraft('a')], corruptDraftIds: ['b'] });
  });

  it('reports a draft that has lost its draft.json', () => {
    saveDraft(storage, buildDraft('a', { name: 'Renamed' }));
    storage.deletePath('drafts/a/draft.json');

    expect(listDrafts(storage)).toEqual({ drafts: [], corruptDraftIds: ['a'] });
  });

  it('ignores an import in progress', () => {
    storage.writeText('drafts/b/source.pdf', 'partial');

    expect(listDrafts(storage)).toEqual({ drafts: [buildDraft('a')], corruptDraftIds: [] });
  });

  it('lists a draft that has only a temporary file', () => {
    storage.moveFile('drafts/a/draft.json', 'drafts/a/draft.json.tmp');

    expect(listDrafts(storage).drafts).toEqual([buildDraft('a')]);
  });
});

describe('readItems', () => {
  it('reports a corrupt file in the user’s words', () => {
    storage.writeText('drafts/a/items.json', 'corrupt');

    expect(() => readItems(storage, 'a')).toThrow('Its saved data is damaged');
  });

  it('asks for an update if a newer release wrote the file', () => {
    storage.writeText('drafts/a/items.json', '{"formatVersion":3,"items":[]}');

    expect(() => readItems(storage, 'a')).toThrow('Update the app');
  });

  it('does not mistake a missing file for an empty outline', () => {
    storage.deletePath('drafts/a/items.json');

    expect(() => readItems(storage, 'a')).toThrow('This document can’t be opened');
  });

  it('restores a temporary file that is the only copy', () => {
    saveDraftWithItems(storage, buildDraft('b'), [buildItem()]);
    storage.moveFile('drafts/b/items.json', 'drafts/b/items.json.tmp');

    expect(readItems(storage, 'b')).toEqual([buildItem()]);
  });
});

describe('deleteDraft', () => {
  it('deletes the exports of that draft only', () => {
    seedExportPair(storage, 'own', { draftId: 'a' });
    seedExportPair(storage, 'other', { draftId: 'b' });

    deleteDraft(storage, 'a', { deleteExports: true });

    expect(storage.listDirectory('exports')).toEqual(['other']);
  });

  it('keeps the exports, without a draft ID, if asked to', () => {
    seedExportPair(storage, 'own', { draftId: 'a' });

    deleteDraft(storage, 'a', { deleteExports: false });

    expect(listExports(storage).records.map((record) => record.draftId)).toEqual([null, null]);
  });

  it.each([undefined, 'Earlier name'])('gives its name to a kept export of %p', (documentName) => {
    seedExportPair(storage, 'own', { draftId: 'a', documentName });

    deleteDraft(storage, 'a', { deleteExports: false });

    expect(listExports(storage).records[0].documentName).toBe('Book');
  });

  it.each([true, false])('deletes a corrupt draft (deleteExports: %p)', (deleteExports) => {
    storage.writeText('drafts/a/draft.json', 'corrupt');

    deleteDraft(storage, 'a', { deleteExports });

    expect(storage.listDirectory('drafts')).toEqual([]);
  });
});
