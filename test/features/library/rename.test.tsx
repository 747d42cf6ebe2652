import { screen } from '@testing-library/react-native';

import { readDraft } from '@/services/drafts/draftRepository';
import { buildDraft } from '@/test/fixtures/storedRecords';
import { pressControl, renderApp, typeText } from '@/test/support/renderApp';

import { createServicesWithDrafts, getListedNames } from './librarySupport';

async function typeNewName(name) {
  const { storage } = await renderApp({ services: createServicesWithDrafts([buildDraft('a')]) });
  await pressControl('Options for Book');
  await pressControl('Rename');
  await typeText('Document name', name);
  return storage;
}

describe('renaming a draft', () => {
  it('lists the trimmed name', async () => {
    await typeNewName('  Atlas ');

    await pressControl('Save');

    expect(getListedNames()).toEqual(['Atlas']);
  });

  it('counts the length in code points', async () => {
    const storage = await typeNewName('🌊'.repeat(120));

    await pressControl('Save');

    expect(readDraft(storage, 'a').name).toBe('🌊'.repeat(120));
  });

  it.each([
    ['Enter a name.', '   '],
    ['Use 120 characters or fewer.', 'x'.repeat(121)],
  ])('blocks Save with "%s"', async (message, name) => {
    await typeNewName(name);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('reports a failed save and keeps the typed name', async () => {
    const storage = await typeNewName('Atlas');
    storage.injectFault('diskFull');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
    expect(screen.getByLabelText('Document name')).toHaveDisplayValue('Atlas');
  });

  it('returns to the typed name after "Keep editing"', async () => {
    await typeNewName('Atlas');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Document name')).toHaveDisplayValue('Atlas');
  });

  it('keeps the old name after "Discard"', async () => {
    await typeNewName('Atlas');

    await pressControl('Close');
    await pressControl('Discard');

    expect(screen.queryByTestId('modal')).toBeNull();
    expect(getListedNames()).toEqual(['Book']);
  });
});
