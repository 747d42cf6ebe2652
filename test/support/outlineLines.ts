import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { buildItemsFromEntries } from '@/core/outline/buildItemsFromEntries';

const WEB_LINK = { kind: 'link', linkKind: 'web', address: 'https://example.org/' };

/** Parses lines such as "  Tides @12": two spaces per level, then a title and an optional page. */
export function buildEntries(lines) {
  return lines.map((line) => {
    const [, indent, title, page = '1'] = /^( *)(.*?)(?: ?@(-?\d+|none|link))?$/.exec(line);
    return {
      level: indent.length / 2 + 1,
      title,
      target: page === 'link' ? WEB_LINK : createPageTarget(page === 'none' ? null : Number(page)),
    };
  });
}

/** Builds an outline in which each item's ID is its title, with a suffix if the title repeats. */
export function buildItems(lines) {
  const entries = buildEntries(lines);
  const titles = entries.map(({ title }) => title);
  const ids = titles.map((title, index) =>
    titles.indexOf(title) === index ? title : `${title}#${index}`,
  );
  return buildItemsFromEntries(entries, 'draft', () => ids.shift());
}

export function formatTree(entries) {
  return entries.map(({ level, title }) => '  '.repeat(level - 1) + title);
}

export function formatTreeWithPages(entries) {
  return formatTree(entries).map(
    (line, index) => `${line} @${getPageNumber(entries[index]) ?? entries[index].target.kind}`,
  );
}
