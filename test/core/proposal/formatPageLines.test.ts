import { formatPageLines } from '@/core/proposal/formatPageLines';

/** Formats lines of `[text, left, baseline]`. By default each is below the previous one. */
function formatLines(lines) {
  return formatPageLines({
    width: 600,
    lines: lines.map(([text, left, baseline], index) => ({
      text,
      left,
      baseline: baseline ?? 20 * index,
    })),
  });
}

describe('formatPageLines', () => {
  it('shortens leaders', () => {
    expect(formatLines([['Tides . . . . . . . . 18', 72]])).toEqual(['Tides ... 18']);
  });

  it('joins a title and the page on its baseline', () => {
    expect(
      formatLines([
        ['Tides', 72, 100],
        ['18', 520, 100],
      ]),
    ).toEqual(['Tides 18']);
  });

  it('keeps the indentation within each column', () => {
    const lines = [
      ['Contents', 250],
      ['Seas 1', 72],
      ['Tides 2', 90],
      ['Lakes 9', 320],
      ['Ice 12', 338],
    ];

    expect(formatLines(lines)).toEqual([
      'Contents',
      'Seas 1',
      '    Tides 2',
      'Lakes 9',
      '    Ice 12',
    ]);
  });

  it('ignores the indentation of right-aligned numbers', () => {
    expect(
      formatLines([
        ['9 Seas 80', 78],
        ['10 Lakes 90', 72],
      ]),
    ).toEqual(['9 Seas 80', '10 Lakes 90']);
  });
});
