import { getPageOrdinal, parsePrintedPage } from '@/core/outlineText/printedPage';

describe('parsePrintedPage', () => {
  it.each(['207', '0207', '２０７', '٢٠٧', '۲۰۷', '२०७', '๒๐๗', '𝟚𝟘𝟟'])(
    'reads the digits %s',
    (text) => {
      expect(parsePrintedPage(text)).toBe(207);
    },
  );

  it.each(['18-22', '18 – 22', 'p. 18', 'pp. 18–22', '(18)', '（18）', 'S. 18 ff.', '第18页'])(
    'reads the first page of %s',
    (text) => {
      expect(parsePrintedPage(text)).toBe(18);
    },
  );

  it.each(['xii', 'XIV', 'B-3', 'S12'])('keeps the label %s', (text) => {
    expect(parsePrintedPage(text)).toBe(text);
  });

  it.each(['', 'civil', 'iiii', '1.2', '1234567', 'Tides'])('rejects "%s"', (text) => {
    expect(parsePrintedPage(text)).toBeNull();
  });
});

describe('getPageOrdinal', () => {
  it.each([
    [12, 'arabic', 12],
    ['12', 'arabic', 12],
    ['xix', 'roman', 19],
    ['XL', 'roman', 40],
    ['B-3', 'prefix:B', 3],
    ['B−3', 'prefix:B', 3],
    ['b.3', 'prefix:B', 3],
    ['2-14', 'prefix:2', 14],
  ])('puts %s in the sequence %s', (printedPage, sequence, value) => {
    expect(getPageOrdinal(printedPage)).toEqual({ sequence, value });
  });

  it('returns null for a label without a number', () => {
    expect(getPageOrdinal('Cover')).toBeNull();
  });
});
