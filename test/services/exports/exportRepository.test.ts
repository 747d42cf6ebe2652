import { saveDraftWithItems } from '@/services/drafts/draftRepository';
import { deleteExport, deleteExportPair, listExports } from '@/services/exports/exportRepository';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { buildDraft, seedExportPair } from '@/test/fixtures/storedRecords';

let storage;
let pdfRecord;
let csvRecord;

beforeEach(() => {
  storage = createFakeStorage();
  saveDraftWithItems(storage, buildDraft('a'), []);
  [pdfRecord, csvRecord] = seedExportPair(storage, 'first', { draftId: 'a' });
});

describe('listExports', () => {
  it('returns the newest pair first, each PDF before its CSV', () => {
    const newerRecords = seedExportPair(storage, 'second', {
      createdAt: '2027-02-01T00:00:00.000Z',
    });

    expect(listExports(storage).records).toEqual([...newerRecords, pdfRecord, csvRecord]);
  });

  it('reports a corrupt pair and still lists the others', () => {
    storage.writeText('exports/second/exportRecords.json', 'corrupt');

    expect(listExports(storage)).toEqual({
      records: [pdfRecord, csvRecord],
      corruptPairIds: ['second'],
    });
  });

  it('ignores an export in progress', () => {
    storage.writeText('exports/second/Book.pdf', 'partial');

    expect(listExports(storage)).toEqual({ records: [pdfRecord, csvRecord], corruptPairIds: [] });
  });
});

describe('deleteExport', () => {
  it('keeps the other file of the pair', () => {
    deleteExport(storage, pdfRecord);

    expect(storage.getFileSize(pdfRecord.path)).toBeNull();
    expect(listExports(storage).records).toEqual([csvRecord]);
  });

  it('deletes the directory with its last file', () => {
    deleteExport(storage, pdfRecord);
    deleteExport(storage, csvRecord);

    expect(storage.listDirectory('exports')).toEqual([]);
  });
});

describe('deleteExportPair', () => {
  it('deletes a corrupt pair', () => {
    storage.writeText('exports/first/exportRecords.json', 'corrupt');

    deleteExportPair(storage, 'first');

    expect(storage.listDirectory('exports')).toEqual([]);
  });
});
