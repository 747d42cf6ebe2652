import { rateGroups } from '@/core/detection/groups/rateGroups';
import { RULES } from '@/core/detection/groups/rules';
import { Task } from '@/core/Task';
import {
  createContentsPage,
  createHeading,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';
import { createCenteredLine, scanPages, SLIDE_PAGE } from '@/test/support/detection';

const TITLES = ['Tides', 'Waves', 'Dunes', 'Cliffs'];
const TEXT = createParagraph();

/** Builds one page for each title. `buildPage` gets the title and its 1-based number. */
function buildPages(buildPage) {
  return TITLES.map((title, index) => buildPage(title, index + 1));
}

/** Builds pages that each have one line, with space above it, between two paragraphs. */
function buildLinePages(buildLine) {
  return buildPages((title, number) => [TEXT, { gap: 12, ...buildLine(title, number) }, TEXT]);
}

/** Six papers of two pages, each with the sections 1, 1.1 and 2. */
const PROCEEDINGS = [...TITLES, 'Reefs', 'Bays'].flatMap((title) => [
  [createSection(title), TEXT, createSection('1 Aims', 12), createSection('1.1 Scope', 10)],
  [TEXT, createSection('2 Results', 12)],
]);

/** For each rule, a document and the start of one line that the rule decides on. */
const CASES = {
  slideTitles: [
    'C++',
    ['Talk', 'Go', 'C++', 'F#'].map((title) => createSection(title)),
    SLIDE_PAGE,
  ],
  slideText: [
    'More Tides',
    buildPages((title) => [createSection(title, 20), createSection(`More ${title}`, 14)]),
    SLIDE_PAGE,
  ],
  unreadable: ['x = 1', buildPages((_, number) => createSection(`x = ${number}`))],
  runningHeaders: [
    'Tides',
    TITLES.flatMap((title) =>
      Array(5).fill([{ text: title, y: 40, size: 8 }, { text: '', y: 84 }, TEXT]),
    ),
  ],
  captions: [
    'Figure 1',
    buildLinePages((title, number) => ({ text: `Figure ${number}. ${title}`, isBold: true })),
  ],
  bookMatter: [
    'Preface',
    [createSection('Preface', 24), ...buildPages((title) => createSection(title))],
  ],
  letters: ['A', ['A', 'B', 'C', 'D'].map((letter) => createSection(letter))],
  listedLevel: [
    'Cliffs',
    [
      createContentsPage(['Tides\t2', '  Ebb\t2', 'Waves\t3', 'Dunes\t4', 'Reefs\t5', 'Bays\t6']),
      [createSection('Tides'), createSection('Ebb', 14)],
      ...['Waves', 'Dunes', 'Reefs', 'Bays', 'Cliffs'].map((title) => createSection(title)),
    ],
  ],
  listsAndTables: [
    '1.1',
    buildLinePages((title, number) => ({ text: `1.${number} ${title}`, size: 7, isBold: true })),
  ],
  sentences: [
    '--tides',
    buildLinePages((title) => ({ text: `--${title.toLowerCase()}`, isBold: true })),
  ],
  local: [
    'Tides',
    [...Array(30).fill(TEXT), [TEXT, ...TITLES.map((title) => createSection(title))]],
  ],
  clauses: ['(1)', buildLinePages((title, number) => ({ text: `(${number}) ${title}` }))],
  plainText: [
    'About Tides',
    buildPages((title) => [createSection(title), { text: `About ${title}`, gap: 12 }, TEXT]),
  ],
  shortArticles: [
    'Article 1',
    buildPages((title, number) => [
      createSection(`Chapter ${number} ${title}`),
      createSection(`Article ${number}`, 10),
    ]),
  ],
  paperSections: ['1 Aims', PROCEEDINGS],
  belowDepthLimit: ['1.1 Scope', PROCEEDINGS],
  plainTitles: [
    'TIDES',
    [...TITLES, 'Reefs', 'Bays'].map((title) => [
      TEXT,
      { text: title.toUpperCase(), gap: 12 },
      TEXT,
    ]),
  ],
  belowContents: [
    'Deep Tides',
    [
      createContentsPage(
        TITLES.flatMap((title, index) => [
          `${title}\t${index + 2}`,
          `  Low ${title}\t${index + 2}`,
        ]),
      ),
      ...buildPages((title) => [
        createSection(title),
        createSection(`Low ${title}`, 14),
        createSection(`Deep ${title}`, 12),
      ]),
    ],
  ],
  subdividedSeries: [
    '1. Tides',
    buildPages((title, number) => [
      TEXT,
      { text: `${number}. ${title}`, gap: 12 },
      TEXT,
      { text: `${number}.1 Low ${title}`, gap: 12 },
      TEXT,
    ]),
  ],
  runIn: [
    'Tides',
    buildPages((title) => [
      TEXT,
      {
        text: `*${title}.* These shape the open coast over the course of many long years`,
        gap: 12,
      },
      { text: '' },
      TEXT,
    ]),
  ],
  sectionSeries: [
    'Article 1',
    buildPages((title, number) => [
      createSection(title),
      { text: `Article ${number} Scope`, gap: 12 },
      { text: 'See below', x: 200 },
    ]),
  ],
  counterSeries: [
    'Hymn 1',
    buildLinePages((_, number) => ({ text: `Hymn ${number}` })).flatMap((page) => [page, TEXT]),
  ],
  peerOfSelected: [
    'Interlude',
    [
      ...buildLinePages((title, number) => ({ text: `1.${number} ${title}`, font: 'Sans' })),
      [TEXT, { text: 'Interlude', font: 'Sans', gap: 12 }, TEXT],
    ],
  ],
  repetitive: [
    'CAPTAIN',
    buildLinePages(() => createHeading('CAPTAIN', 10)).flatMap((page) => [page, TEXT]),
  ],
  largeOrTagged: [
    'Tides',
    buildLinePages((title) => ({ text: title, color: 0x0000ff, headingLevel: 1 })),
  ],
  centered: ['TIDES', buildLinePages((title) => createCenteredLine(title.toUpperCase()))],
  bold: ['Tides', buildLinePages((title) => ({ text: title, isBold: true }))],
};

async function rateCaseGroup(ruleName) {
  const [start, pages, pageMembers] = CASES[ruleName];
  const groups = await rateGroups(await scanPages(pages, pageMembers), new Task());
  const lineGroups = groups.filter(({ members }) =>
    members.some(({ text }) => text.startsWith(start)),
  );
  // A line is in two groups if it also belongs to one by position.
  return lineGroups.find(({ rule }) => rule.name === ruleName) ?? lineGroups[0];
}

describe.each(RULES.map((rule) => [rule.name, rule]))('rule %s', (ruleName, rule) => {
  it('decides its case', async () => {
    expect((await rateCaseGroup(ruleName)).rule.name).toBe(ruleName);
  });

  it('gives another result than the remaining rules', async () => {
    const { features } = await rateCaseGroup(ruleName);

    const nextRule = RULES.find((other) => other !== rule && other.matches(features));

    expect(nextRule?.result ?? 'offered').not.toBe(rule.result);
  });
});
