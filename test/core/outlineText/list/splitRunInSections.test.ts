import { parseLines } from '../parseLines';

const EXPECTED = ['1 Seas @1', '  Neap Tides @2', '  Waves @7', '  Ice @12', '2 Lakes @20'];

describe('run-in sections', () => {
  it.each([
    [['Neap Tides 2 • Waves 7 • Ice 12']],
    [['    Neap Tides 2 | Waves 7 | Ice 12']],
    [['Neap Tides, 2; Waves, 7; Ice, 12.']],
    [['Neap Tides, 2. Waves, 7. Ice, 12.']],
    [['Neap Tides 2, Waves 7, Ice 12']],
    [['Neap Tides (2) – Waves (7) – Ice (12)']],
    [['Neap Tides, 2—Waves, 7—Ice, 12']],
    [['Neap Tides 2 / Waves 7 / Ice 12']],
    [['Neap Tides  2  ·  Waves  7  ·  Ice  12']],
    [['Neap Tides 2 • Waves 7 •', 'Ice 12']],
    [['Neap Tides 2 • Waves 7', '• Ice 12']],
    [['Neap Tides 2 • Waves', '7 • Ice 12']],
  ])('become the children of their chapter in %j', (paragraph) => {
    expect(parseLines(['1 Seas 1', ...paragraph, '2 Lakes 20'])).toEqual(EXPECTED);
  });

  it('may have roman pages', () => {
    expect(parseLines(['Preface ix', 'Sources x • Method xiv'])).toEqual([
      'Preface @ix',
      '  Sources @x',
      '  Method @xiv',
    ]);
  });

  it('may have thousands separators', () => {
    expect(parseLines(['Seas 996', 'Tides 1,002 • Ice 1,010'])).toEqual([
      'Seas @996',
      '  Tides @1002',
      '  Ice @1010',
    ]);
  });

  it('may follow their chapter on its line', () => {
    expect(parseLines(['1 Seas 1 • Neap Tides 2 • Waves 7 • Ice 12', '2 Lakes 20'])).toEqual(
      EXPECTED,
    );
  });

  it('may be pairs with a dash below several chapters', () => {
    const lines = ['1 Seas 1', 'Tides 2 – Waves 7', '2 Lakes 20', 'Reeds 21 – Ice 25'];

    expect(parseLines(lines)).toHaveLength(6);
  });

  it('do not continue a long heading', () => {
    const lines = ['The Waters That Cover the Whole Earth', 'Seas 1 • Lakes 20'];

    expect(parseLines(lines)).toEqual([`${lines[0]} @none`, '  Seas @1', '  Lakes @20']);
  });

  it('never take in the next chapter', () => {
    expect(parseLines(['1 Seas 1', 'Tides 2 • Waves', '2 Lakes 20']).at(-1)).toBe('2 Lakes @20');
  });

  it('are at the top level without a chapter', () => {
    expect(parseLines(['Seas 1 • Lakes 20'])).toEqual(['Seas @1', 'Lakes @20']);
  });

  it.each([
    ['one dash', 'Apollo 11 – The Landing'],
    ['numbers out of order', 'Route 66 • The Coast'],
    ['a series of numbers', 'Psalms 2, 3, 4 and Others'],
  ])('are not assumed in a title with %s', (_, title) => {
    expect(parseLines(['Seas 1', `${title} 45`])).toEqual(['Seas @1', `${title} @45`]);
  });
});
