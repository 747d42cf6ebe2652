import type { ExportRecord } from '@/services/exports/exportRepository';
import { formatFileSize } from '@/utils/formatFileSize';
import { formatCount } from '@/utils/formatText';

/** Returns "PDF · 48.2 MB · 86 items". */
export function describeExport({ kind, size, itemCount }: ExportRecord): string {
  return [kind.toUpperCase(), formatFileSize(size), formatCount(itemCount, 'item')].join(' · ');
}
