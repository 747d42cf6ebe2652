import { Task } from '@/core/Task';
import { withDraftText } from '@/services/drafts/draftText';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { buildTextPdf } from '@/test/fixtures/textPdf';
import { seedDraft } from '@/test/support/seedDraft';

async function importBook() {
  const storage = createFakeStorage();
  const pdfBytes = await buildTextPdf([[], [{ text: 'Chapter 1', y: 90, size: 18, isBold: true }]]);
  const draft = await seedDraft({ storage, createId: createSequentialId }, { pdfBytes });
  return { storage, draft };
}

describe('withDraftText', () => {
  it("reads a page of the draft's PDF", async () => {
    const { storage, draft } = await importBook();

    const page = await withDraftText(storage, draft, new Task(), (text) => text.readPageText(2));

    expect(page.lines).toMatchObject([
      { text: 'Chapter 1', baseline: 90, fontSize: 18, isBold: true },
    ]);
  });

  it('closes the file when the callback fails', async () => {
    const { storage, draft } = await importBook();

    const result = withDraftText(storage, draft, new Task(), (text) => text.readPageText(3));

    await expect(result).rejects.toThrow(RangeError);
    expect(storage.getOpenHandleCount()).toBe(0);
  });
});
