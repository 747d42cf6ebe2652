import { buildOutline } from '@/core/outline/buildOutline';
import { addSampleDraftOnce } from '@/dev/sample/addSampleDraftOnce';
import { SAMPLE_HEADINGS } from '@/dev/sample/sampleBook';
import { deleteDraft, listDrafts, readItems } from '@/services/drafts/draftRepository';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';

describe('addSampleDraftOnce', () => {
  let storage;
  let draft;

  beforeEach(async () => {
    storage = createFakeStorage();
    await addSampleDraftOnce({ storage, createId: createSequentialId });
    [draft] = listDrafts(storage).drafts;
  });

  it('adds a draft with every heading of the sample book', () => {
    const expectedItems = SAMPLE_HEADINGS.map(({ level, title }) => ({ level, title }));

    expect(buildOutline(readItems(storage, draft.id))).toMatchObject(expectedItems);
  });

  it('adds a draft without validation issues', () => {
    expect(draft.validationState).toBe('ok');
  });

  it('does not restore a deleted sample', async () => {
    deleteDraft(storage, draft.id, { deleteExports: true });

    await addSampleDraftOnce({ storage, createId: createSequentialId });

    expect(listDrafts(storage).drafts).toEqual([]);
  });
});
