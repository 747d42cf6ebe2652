import { getRelationByNumbering } from '@/core/detection/sectionNumbers';
import { parseNumbering } from '@/core/numbering/parseNumbering';

describe('getRelationByNumbering', () => {
  it.each([
    ['2 Tides', '2.1 Ebb', 'child'],
    ['2.1 Ebb', '2.2 Flood', 'sibling'],
    ['2.1.4 Slack', '2.2 Flood', 'outside'],
    ['2.0 Tides', '2.1 Ebb', 'child'],
    ['Part I Water', 'Chapter 1 Tides', 'child'],
    ['Chapter 3 Waves', 'Part II Land', 'outside'],
    ['Appendix B Data', 'B.1 Gauges', 'child'],
    ['1. Tides', '1. Ebb', null],
    ['Preface', '1.1 Ebb', null],
  ])('after "%s", relates "%s" as %s', (earlier, title, expected) => {
    expect(getRelationByNumbering(parseNumbering(earlier), parseNumbering(title))).toBe(expected);
  });
});
