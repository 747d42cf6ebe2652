import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';

import { useImportControls } from '../hooks/useImportControls';

export function ImportButton(): ReactElement {
  const { isImporting, startImport } = useImportControls();
  return <Button label="Import PDF" icon="add" disabled={isImporting} onPress={startImport} />;
}
