import { readPastedText, savePastedText } from '@/services/drafts/pastedText';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

describe('pasted text', () => {
  it('is kept per draft', () => {
    const storage = createFakeStorage();

    savePastedText(storage, 'a', 'Chapter 1\t5\n');

    expect([readPastedText(storage, 'a'), readPastedText(storage, 'b')]).toEqual([
      'Chapter 1\t5\n',
      '',
    ]);
  });

  it('can be cleared on a full disk', () => {
    const storage = createFakeStorage();
    savePastedText(storage, 'a', 'Chapter 1');
    storage.injectFault('diskFull');

    savePastedText(storage, 'a', '');

    expect(storage.listFiles()).toEqual([]);
  });

  it('is empty if its file is corrupt, which is kept', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const storage = createFakeStorage();
    storage.writeText('drafts/a/pastedText.json', 'corrupt');

    expect(readPastedText(storage, 'a')).toBe('');
    expect(storage.readText('drafts/a/pastedText.json.corrupt-1')).toBe('corrupt');
  });
});
