import { adjustImportedEntries } from '@/core/outline/adjustImportedEntries';
import { createPageTarget } from '@/core/outline/bookmark';
import { buildEntries, formatTreeWithPages } from '@/test/support/outlineLines';

const TEN_LEVELS = Array.from({ length: 10 }, (_, index) => ({
  level: index + 1,
  title: 'T',
  target: createPageTarget(1),
  collapsed: true,
}));

describe('adjustImportedEntries', () => {
  it('gives a heading the page of its first descendant that has one', () => {
    const { entries } = adjustImportedEntries(buildEntries(['A @none', '  B @none', '  C @7']));

    expect(formatTreeWithPages(entries)).toEqual(['A @7', '  B @none', '  C @7']);
  });

  it('does not take a page from a sibling', () => {
    const { entries } = adjustImportedEntries(buildEntries(['A @none', 'B @7']));

    expect(entries[0].target).toEqual({ kind: 'none' });
  });

  it('moves deeper entries to level 8', () => {
    const { entries } = adjustImportedEntries(TEN_LEVELS);

    expect(entries.map(({ level }) => level)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 8, 8]);
  });

  it('keeps only entries with children collapsed', () => {
    const { entries } = adjustImportedEntries(TEN_LEVELS);

    expect(entries.filter(({ collapsed }) => collapsed)).toHaveLength(7);
  });

  it.each([
    ['inheritedPage', ['A @none', '  B @7']],
    ['noPage', ['A @none']],
    ['titleNormalized', ['A\tB @1']],
    ['titleTruncated', [`${'A'.repeat(256)} @1`]],
  ])('reports the reason %s', (reason, lines) => {
    const { entries, adjustedEntries } = adjustImportedEntries(buildEntries(lines));

    expect(adjustedEntries).toEqual([{ index: 0, title: entries[0].title, reasons: [reason] }]);
  });

  it('reports each entry that was deeper than level 8', () => {
    expect(adjustImportedEntries(TEN_LEVELS).adjustedEntries).toEqual([
      { index: 8, title: 'T', reasons: ['levelLimited'] },
      { index: 9, title: 'T', reasons: ['levelLimited'] },
    ]);
  });

  it('reports an entry once, with all of its reasons', () => {
    expect(adjustImportedEntries(buildEntries(['A\tB @none'])).adjustedEntries).toEqual([
      { index: 0, title: 'A B', reasons: ['noPage', 'titleNormalized'] },
    ]);
  });

  it('does not report a title that was only trimmed', () => {
    expect(adjustImportedEntries(buildEntries(['Trailing  @2'])).adjustedEntries).toEqual([]);
  });
});
