import { screen } from '@testing-library/react-native';

import { listExports } from '@/services/exports/exportRepository';
import { buildDraft, seedExportPair } from '@/test/fixtures/storedRecords';
import { pressControl, renderApp } from '@/test/support/renderApp';

import { createServicesWithDrafts, getListedNames } from './librarySupport';

function createServices() {
  const services = createServicesWithDrafts([buildDraft('a'), buildDraft('b', { name: 'Atlas' })]);
  seedExportPair(services.storage, 'pair', { draftId: 'a' });
  return services;
}

describe('deleting a draft', () => {
  async function openDeleteDialog() {
    const { storage } = await renderApp({ services: createServices() });
    await pressControl('Options for Book');
    await pressControl('Delete');
    return storage;
  }

  it('keeps its exports if the checkbox is unticked', async () => {
    const storage = await openDeleteDialog();

    await pressControl('Also delete its exports');
    await pressControl('Delete');

    expect(getListedNames()).toEqual(['Atlas']);
    expect(listExports(storage).records).toMatchObject([{ draftId: null }, { draftId: null }]);
  });

  it('deletes nothing on Cancel', async () => {
    const storage = await openDeleteDialog();
    const filePaths = storage.listFiles();

    await pressControl('Cancel');

    expect(storage.listFiles()).toEqual(filePaths);
  });

  it('reports a failure', async () => {
    const storage = await openDeleteDialog();
    jest.spyOn(storage, 'moveFile').mockImplementation(() => {
      throw new Error('EIO');
    });

    await pressControl('Delete');

    expect(screen.getByText('The document couldn’t be deleted')).toBeOnTheScreen();
  });
});
