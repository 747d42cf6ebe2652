import { suggestPageTitles } from '@/services/drafts/draftDetection';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';
import { createSequentialId } from '@/test/fakes/createSequentialId';
import { buildTextPdf } from '@/test/fixtures/textPdf';
import { seedDraft } from '@/test/support/seedDraft';

const TITLES = ['Tides', 'Waves', 'Dunes'];

async function importBook() {
  const storage = createFakeStorage();
  const pdfBytes = await buildTextPdf([
    TITLES.map((title, index) => ({ text: `${title} .......... ${index + 1}` })),
    ...TITLES.map((title) => [
      { text: title, y: 112, size: 20, isBold: true },
      { text: `${title} shape the open coast over the course of many years.` },
    ]),
  ]);
  const draft = await seedDraft({ storage, createId: createSequentialId }, { pdfBytes });
  return { storage, draft };
}

describe('draftDetection', () => {
  it('suggests the heading of a page', async () => {
    const { storage, draft } = await importBook();

    expect(await suggestPageTitles(storage, draft, 3, {})).toEqual([
      { title: 'Waves', destinationTop: 700 },
    ]);
  });
});
