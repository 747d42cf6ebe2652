import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { formatTreeWithPages } from '../../support/outlineLines';

/** Parses `lines`, and returns entries such as "  Tides @xii": two spaces per level. */
export function parseLines(lines) {
  const { entries } = parseOutlineText(lines.join('\n'));
  return formatTreeWithPages(entries.map((entry) => ({ ...entry, pageNumber: entry.printedPage })));
}
