// Each function returns the services, and `resumeWork`, which lets the work finish.

import { openExport } from '@/test/features/export/exportSupport';
import { buildPdf } from '@/test/fixtures/pdfFixtures';
import { pauseCopy } from '@/test/support/pauseCopy';
import { pressControl, renderApp } from '@/test/support/renderApp';

export async function startImport() {
  const pdfBytes = await buildPdf({ pageCount: 3 });
  const services = await renderApp();
  services.filePicker.queueFile(services.storage.createExternalFile('Book.pdf', pdfBytes));
  const resumeWork = pauseCopy(services.storage, 'copyExternalFile');
  await pressControl('Import PDF');
  return { ...services, resumeWork };
}

export async function startExport() {
  const services = await openExport();
  const resumeWork = pauseCopy(services.storage, 'copyFile');
  await pressControl('Export PDF and CSV');
  return { ...services, resumeWork };
}
