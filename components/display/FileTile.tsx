import type { ReactElement } from 'react';

import { BRAND } from '@/constants/theme';

import { IconTile } from './IconTile';

export function FileTile({ kind }: { kind: 'pdf' | 'csv' }): ReactElement {
  return kind === 'pdf' ? (
    <IconTile icon="picture-as-pdf" {...BRAND.pdfTile} />
  ) : (
    <IconTile icon="table-chart" {...BRAND.csvTile} />
  );
}
