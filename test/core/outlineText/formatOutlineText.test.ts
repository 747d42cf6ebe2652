import { formatOutlineText } from '@/core/outlineText/formatOutlineText';

import { buildEntries } from '../../support/outlineLines';

describe('formatOutlineText', () => {
  it('writes a header and one tab-separated row per entry', () => {
    const text = formatOutlineText(buildEntries(['Seas @none', '  Tides @4']));

    expect(text).toBe('level\ttitle\tpage\n1\tSeas\t\n2\tTides\t4');
  });

  it('keeps a title from becoming a spreadsheet formula', () => {
    expect(formatOutlineText(buildEntries(['=1+1 @4']))).toContain("\t'=1+1\t");
  });
});
