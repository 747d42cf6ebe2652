import { selectEntries } from '@/core/proposal/selectEntries';

import { buildEntries, formatTree } from '../../support/outlineLines';

const ENTRIES = buildEntries(['A', '  A1', 'B', '  B1', '    B1a', '  B2', 'C', '  C1']);

function removeTitles(titles) {
  return formatTree(selectEntries(ENTRIES, (entry) => !titles.includes(entry.title)));
}

describe('selectEntries', () => {
  it('promotes the descendants of a removed parent', () => {
    expect(removeTitles(['B'])).toEqual(['A', '  A1', 'B1', '  B1a', 'B2', 'C', '  C1']);
  });

  it('promotes an entry once for each removed ancestor', () => {
    expect(removeTitles(['B', 'B1'])).toEqual(['A', '  A1', 'B1a', 'B2', 'C', '  C1']);
  });
});
