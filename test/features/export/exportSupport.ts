import { screen } from '@testing-library/react-native';

import { updateAppState } from '@/services/appState';
import { importPdf } from '@/services/drafts/importPdf';
import { listExports } from '@/services/exports/exportRepository';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressControl, renderApp, renderEditor } from '@/test/support/renderApp';

export async function openExport(draftOptions = {}) {
  const app = await renderEditor({ lines: ['A @1'], ...draftOptions });
  await pressControl('Export');
  return app;
}

/** Opens Export for a draft that has the PDF's own outline. */
export async function openExportOfImport(pdfBytes) {
  const services = createFakeServices();
  const file = services.storage.createExternalFile('Book.pdf', pdfBytes);
  const { draft } = await importPdf(services, file);
  updateAppState(services.storage, { lastDraftId: draft.id });
  await renderApp({ services });
  await pressControl('Export');
  return services;
}

export async function runExport(storage) {
  await pressControl('Export PDF and CSV');
  await screen.findByRole('heading', { name: 'Export History' });
  const [pdfRecord, csvRecord] = listExports(storage).records;
  return { pdfRecord, csvRecord };
}
