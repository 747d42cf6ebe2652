import { readAppState, updateAppState } from '@/services/appState';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

const DEFAULTS = { lastDraftId: null, loadingDraftId: null, destinationMode: 'fitPage' };

describe('the app state', () => {
  it('starts with no draft and fit-page destinations', () => {
    expect(readAppState(createFakeStorage())).toEqual(DEFAULTS);
  });

  it('keeps the members that an update omits', () => {
    const storage = createFakeStorage();

    updateAppState(storage, { destinationMode: 'keepZoom' });
    updateAppState(storage, { lastDraftId: 'a' });

    expect(readAppState(storage)).toMatchObject({ destinationMode: 'keepZoom', lastDraftId: 'a' });
  });

  it('has its defaults during a read error, and its content afterwards', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = createFakeStorage();
    updateAppState(storage, { lastDraftId: 'a' });
    storage.failNextRead('appState.json');

    expect(readAppState(storage)).toEqual(DEFAULTS);
    expect(readAppState(storage).lastDraftId).toBe('a');
  });

  it.each(['corrupt', '{"formatVersion":2}'])('stays usable without overwriting %j', (text) => {
    const storage = createFakeStorage();
    storage.writeText('appState.json', text);

    updateAppState(storage, { lastDraftId: 'a' });

    expect(readAppState(storage)).toEqual({ ...DEFAULTS, lastDraftId: 'a' });
    expect(storage.readText('appState.json.corrupt-1')).toBe(text);
  });
});
