import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { UserFacingError } from '@/core/errors';
import { buildDraft, seedExportPair } from '@/test/fixtures/storedRecords';
import { pressControl, renderApp } from '@/test/support/renderApp';

import { createServicesWithDrafts } from '../library/librarySupport';

const RECORDS_PATH = 'exports/pair/exportRecords.json';

function renderLibrary() {
  const drafts = [buildDraft('a'), buildDraft('b', { name: 'Atlas' })];
  return renderApp({ services: createServicesWithDrafts(drafts) });
}

async function openHistoryWithPair() {
  const services = await renderLibrary();
  seedExportPair(services.storage, 'pair', { size: 48_200_000, itemCount: 86 });
  await pressControl('Export History');
  return services;
}

async function chooseMenuAction(label) {
  await pressControl('Options for Book.pdf');
  await pressControl(label);
}

describe('the list', () => {
  async function renderLibraryWithExports() {
    const { storage } = await renderLibrary();
    const toIsoString = (localTime) => new Date(localTime).toISOString();
    seedExportPair(storage, 'old', { draftId: 'a', createdAt: toIsoString('2020-03-01T09:41') });
    seedExportPair(storage, 'new', { draftId: 'b', createdAt: toIsoString('2020-03-02T17:05') });
  }

  function getPairHeadings() {
    return screen.getAllByText(/Mar 2020/).map((heading) => heading.props.children);
  }

  it('has an empty state', async () => {
    await renderLibrary();

    await pressControl('Export History');

    expect(screen.getByText('No exports yet')).toBeOnTheScreen();
  });

  it('has the exports of all drafts, newest first', async () => {
    await renderLibraryWithExports();

    await pressControl('Export History');

    expect(getPairHeadings()).toEqual(['2 Mar 2020, 17:05 · Atlas', '1 Mar 2020, 09:41 · Book']);
  });

  it('keeps the name of a deleted document', async () => {
    const { storage } = await renderLibrary();
    seedExportPair(storage, 'kept', { draftId: 'deleted', documentName: 'Old bundle' });

    await pressControl('Export History');

    expect(screen.getByText(/ · Old bundle$/)).toBeOnTheScreen();
  });

  it('can be limited to one draft', async () => {
    await renderLibraryWithExports();

    await pressControl('Options for Book');
    await pressControl('Show exports');

    expect(getPairHeadings()).toEqual(['1 Mar 2020, 09:41']);
  });

  it('gives the kind, size and item count of a file', async () => {
    await openHistoryWithPair();

    expect(screen.getByText('PDF · 48.2 MB · 86 items')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it.each([
    ['Book.pdf', 'application/pdf'],
    ['Book.csv', 'text/csv'],
  ])('sends %s as %s', async (fileName, mimeType) => {
    const { fileSharer } = await openHistoryWithPair();

    await pressControl(`Share ${fileName}`);

    expect(fileSharer.shareFile).toHaveBeenCalledWith({
      path: `exports/pair/${fileName}`,
      mimeType,
    });
  });

  it('anchors the popover at the row', async () => {
    const { fileSharer } = await openHistoryWithPair();
    View.prototype.measureInWindow.mockImplementationOnce((callback) => callback(300, 120, 44, 44));

    await chooseMenuAction('Share');

    expect(fileSharer.shareFile.mock.lastCall[0].anchor).toEqual({
      x: 300,
      y: 120,
      width: 44,
      height: 44,
    });
  });

  it('says when it is unavailable, and keeps the file', async () => {
    const { fileSharer } = await openHistoryWithPair();
    fileSharer.shareFile.mockRejectedValue(new Error('No activity found'));

    await pressControl('Share Book.pdf');

    expect(screen.getByText('Sharing isn’t available')).toBeOnTheScreen();
    expect(screen.getByLabelText('Preview Book.pdf')).toBeOnTheScreen();
  });
});

describe('Save to device', () => {
  it('confirms a saved file', async () => {
    const { fileSharer } = await openHistoryWithPair();

    await chooseMenuAction('Save to device');

    expect(fileSharer.saveFileToDevice).toHaveBeenCalledWith('exports/pair/Book.pdf');
    expect(screen.getByText('Saved to your device')).toBeOnTheScreen();
  });

  it('names Downloads if the file went there', async () => {
    const { fileSharer } = await openHistoryWithPair();
    fileSharer.saveFileToDevice.mockResolvedValue('savedToDownloads');

    await chooseMenuAction('Save to device');

    expect(screen.getByText('Saved to Downloads')).toBeOnTheScreen();
  });

  it('confirms nothing if the user cancels', async () => {
    const { fileSharer } = await openHistoryWithPair();
    fileSharer.saveFileToDevice.mockResolvedValue('cancelled');

    await chooseMenuAction('Save to device');

    expect(screen.queryByText('Saved to your device')).toBeNull();
  });

  it('gives the reason for a failure', async () => {
    const { fileSharer } = await openHistoryWithPair();
    fileSharer.saveFileToDevice.mockRejectedValue(new UserFacingError('Not saved', 'It exists.'));

    await chooseMenuAction('Save to device');

    expect(screen.getByText('It exists.')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('removes one file of a pair after a confirmation', async () => {
    const { storage } = await openHistoryWithPair();
    await chooseMenuAction('Delete');

    await pressControl('Delete');

    expect(screen.queryByLabelText('Preview Book.pdf')).toBeNull();
    expect(storage.listFiles('exports')).toEqual(['exports/pair/Book.csv', RECORDS_PATH]);
  });

  it('keeps the file on Cancel', async () => {
    const { storage } = await openHistoryWithPair();
    await chooseMenuAction('Delete');

    await pressControl('Cancel');

    expect(storage.listFiles('exports')).toContain('exports/pair/Book.pdf');
  });
});

describe('a corrupt pair', () => {
  async function openHistoryWithCorruptPair() {
    const { storage } = await renderLibrary();
    seedExportPair(storage, 'pair');
    storage.writeText(RECORDS_PATH, '{');
    await pressControl('Export History');
    return storage;
  }

  it('is reported and kept', async () => {
    const storage = await openHistoryWithCorruptPair();

    expect(screen.getByText(/^An export is damaged/)).toBeOnTheScreen();
    expect(storage.listFiles('exports')).toHaveLength(3);
  });

  it('is deleted on request', async () => {
    const storage = await openHistoryWithCorruptPair();

    await pressControl('Remove');
    await pressControl('Delete');

    expect(storage.listFiles('exports')).toEqual([]);
  });
});
