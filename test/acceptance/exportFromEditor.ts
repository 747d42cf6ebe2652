import { screen } from '@testing-library/react-native';

import { listExports } from '@/services/exports/exportRepository';
import { pressControl } from '@/test/support/renderApp';

/** Exports the open draft through the Export screen, and returns the new files' storage paths. */
export async function exportFromEditor(storage) {
  await pressControl('Export');
  await pressControl('Export PDF and CSV');
  await screen.findByRole('heading', { name: 'Export History' });
  const { records } = listExports(storage);
  return {
    pdfPath: records.find(({ kind }) => kind === 'pdf').path,
    csvPath: records.find(({ kind }) => kind === 'csv').path,
  };
}
