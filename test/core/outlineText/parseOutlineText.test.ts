import fc from 'fast-check';

import { UserFacingError } from '@/core/errors';
import { createPageTarget, getPageNumber } from '@/core/outline/bookmark';
import { formatCsvChunks } from '@/core/outline/formatCsv';
import { normalizeTitle } from '@/core/outline/normalizeTitle';
import { formatOutlineText } from '@/core/outlineText/formatOutlineText';
import { getLevelsFromIndentation } from '@/core/outlineText/getLevelsFromIndentation';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 400 };

const SYNTAX_FRAGMENTS = [
  ...' \t\n\r"\',;|#=+-@*._()',
  ...['  ', '.....', '```', '1', '2', '17', '1.1', 'xii', 'A-1', 'Part 1', 'Contents', '第一章'],
  ...['level', 'title', 'page', 'Tides', 'and'],
];

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS) }),
);

const outlineArbitrary = fc
  .array(
    fc.record({
      level: fc.integer({ min: 1, max: 8 }),
      title: textArbitrary.map(normalizeTitle),
      target: fc
        .option(fc.integer({ min: -9, max: 100_000 }))
        .map((page) => createPageTarget(page)),
    }),
    { minLength: 1 },
  )
  .map((entries) => {
    const levels = getLevelsFromIndentation(entries.map((entry) => entry.level));
    return entries.map((entry, index) => ({ ...entry, level: levels[index] }));
  });

function parseOrCatch(text) {
  try {
    return parseOutlineText(text);
  } catch (error) {
    return error;
  }
}

describe('parseOutlineText', () => {
  it.each([
    ['an exported CSV', (entries) => [...formatCsvChunks(entries)].join('')],
    ['copied text', formatOutlineText],
  ])('reads %s back as the same outline', (_, formatOutline) => {
    const property = fc.property(outlineArbitrary, (entries) => {
      expect(parseOutlineText(formatOutline(entries))).toEqual({
        entries: entries.map(({ level, title, target }) => ({
          level,
          title,
          printedPage: getPageNumber({ target }),
        })),
        hasPhysicalPages: true,
        skippedLines: [],
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives entries or a message for any text', () => {
    const property = fc.property(fc.array(textArbitrary), (lines) => {
      const result = parseOrCatch(lines.join('\n'));

      expect(result instanceof UserFacingError || result.entries?.length > 0).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['\n', '\r\n', '\r', '\n\n', '\f', '\u2028'])('splits lines at %j', (lineBreak) => {
    expect(parseOutlineText(`Seas 1${lineBreak}Lakes 9`).entries).toHaveLength(2);
  });

  it.each(['', ' \n\t', 'Contents', 'level,title,page,path'])('finds no items in %j', (text) => {
    expect(() => parseOutlineText(text)).toThrow('No bookmarks found');
  });

  it.each([
    ['{\n  "bookmarks": []\n}', 'JSON'],
    ['[{"title": "Tides", "page": 5}', 'JSON'],
    ['[[1, "Tides", 5]]', 'JSON'],
    ['<?xml version="1.0"?>', 'XML or HTML'],
    ['<ol>\n<li>Tides 5</li>', 'XML or HTML'],
  ])('refuses %j as %s', (text, formatName) => {
    expect(() => parseOutlineText(text)).toThrow(`This text is ${formatName}`);
  });

  it.each(['[1] Tides 5', '{Tides} 5', '<table> elements 5'])('reads %j as a list', (text) => {
    expect(parseOutlineText(text).entries).toHaveLength(1);
  });

  it('counts the size limit in UTF-8 bytes', () => {
    expect(() => parseOutlineText('潮'.repeat(1_700_000))).toThrow('at most 5 MB');
  });

  it('accepts 50,000 items', () => {
    expect(parseOutlineText(`level,title,page${'\n1,A,1'.repeat(50_000)}`).entries).toHaveLength(
      50_000,
    );
  });

  it('names the item limit', () => {
    expect(() => parseOutlineText('A,1\n'.repeat(50_001))).toThrow('at most 50,000 bookmarks');
  });
});
