import { importPdf } from '@/services/drafts/importPdf';
import type { FileStorage, Services } from '@/services/types';

import { buildSamplePdf } from './buildSamplePdf';
import { SAMPLE_TITLE } from './sampleBook';

const STAGING_PATH = 'sample.pdf';

/** Keeps the sample from coming back after it has been deleted. */
const MARKER_PATH = 'sampleDraftAdded';

/** Imports the sample book at the first launch, as "Start from existing outline" would. */
export async function addSampleDraftOnce({
  storage,
  createId,
}: Pick<Services, 'storage' | 'createId'>): Promise<void> {
  if (storage.getFileSize(MARKER_PATH) !== null) return;

  const bytes = await buildSamplePdf();
  const writer = storage.openWriter(STAGING_PATH);
  writer.writeBytes(0, bytes);
  writer.close();

  // The sample is not an external file, so its "URI" is its storage path.
  const importStorage: FileStorage = { ...storage, copyExternalFile: storage.copyFile };
  const file = {
    uri: STAGING_PATH,
    name: `${SAMPLE_TITLE}.pdf`,
    size: bytes.length,
    release: () => storage.deletePath(STAGING_PATH),
  };
  await importPdf({ storage: importStorage, createId }, file);
  storage.writeText(MARKER_PATH, '');
}
