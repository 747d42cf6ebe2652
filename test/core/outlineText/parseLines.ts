import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

import { formatTree } from '../../support/outlineLines';

/** Parses `lines`, and returns entries such as "  Tides @xii": two spaces per level. */
export function parseLines(lines) {
  const { entries } = parseOutlineText(lines.join('\n'));
  return formatTree(entries).map(
    (line, index) => `${line} @${entries[index].printedPage ?? 'none'}`,
  );
}
