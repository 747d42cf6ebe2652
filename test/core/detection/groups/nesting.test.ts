import {
  createContentsPage,
  createHeading,
  createParagraph,
  createSection,
} from '@/test/fixtures/documentText';
import { createCenteredLine, detectLines, SLIDE_PAGE } from '@/test/support/detection';

const TEXT = createParagraph();

/** Gives each title its own page, in the size that `getSize` returns, and expects `lines` back. */
async function expectNesting(lines, getSize = () => 14) {
  const pages = lines.map((line) => [TEXT, createSection(line.trim(), getSize(line))]);

  expect(await detectLines(pages)).toEqual(lines.map((line, index) => `${line} @${index + 1}`));
}

describe('the nesting of groups', () => {
  it('puts smaller headings under larger ones', () =>
    expectNesting(['Tides', '  Ebb', 'Waves', '  Swell', 'Dunes', '  Marram'], (line) =>
      line.startsWith(' ') ? 14 : 18,
    ));

  it('nests decimal numbers that share a font', () =>
    expectNesting(['1 Tides', '  1.1 Ebb', '    1.1.1 Slack', '  1.2 Flood', '2 Waves']));

  it('puts a series under the one that restarts it, even if it is larger', () =>
    expectNesting(
      [
        'Act I',
        '  Scene 1',
        '  Scene 2',
        'Act II',
        '  Scene 1',
        '  Scene 2',
        'Act III',
        '  Scene 1',
      ],
      (line) => (line.includes('Scene') ? 18 : 14),
    ));

  it('does not put the chapters under a larger foreword', async () => {
    const pages = [
      createSection('Foreword', 24),
      ...['Tides', 'Waves', 'Dunes'].map((title) => createSection(title)),
    ];

    expect(await detectLines(pages)).toEqual(['Foreword @1', 'Tides @2', 'Waves @3', 'Dunes @4']);
  });

  it('puts the chapters under two larger titles that the user points out', async () => {
    const pages = ['Talks', 'Tides', 'Waves', 'Posters', 'Dunes', 'Cliffs'].map((title, index) => [
      TEXT,
      createSection(title, index % 3 === 0 ? 20 : 14),
    ]);
    const action = { kind: 'include', pageNumber: 1, title: 'Talks' };

    expect((await detectLines(pages, {}, [action])).slice(2, 5)).toEqual([
      '  Waves @3',
      'Posters @4',
      '  Dunes @5',
    ]);
  });

  it('puts larger decimal sections under their chapters, even if few chapters have any', () =>
    expectNesting(
      [
        ...['1. Tides', '2. Waves', '3. Dunes', '4. Cliffs', '5. Reefs', '6. Bays'],
        ...['  6.1 Coves', '  6.2 Lagoons', '7. Spits', '  7.1 Hooks', '  7.2 Bars'],
      ],
      (line) => (line.startsWith(' ') ? 16 : 14),
    ));

  it('puts captions below the headings, even if they are larger', async () => {
    const pages = ['Tides', 'Waves', 'Dunes'].map((title, index) => [
      TEXT,
      createSection(title, 14),
      createSection(`Figure ${index + 1}. Map`, 16),
    ]);
    const action = { kind: 'include', pageNumber: 1, title: 'Figure 1. Map' };

    expect((await detectLines(pages, {}, [action])).slice(0, 3)).toEqual([
      'Tides @1',
      '  Figure 1. Map @1',
      'Waves @2',
    ]);
  });

  it('keeps "I." between "H." and "J." on their level', () =>
    expectNesting(['G. Gales', 'H. Hail', 'I. Ice', 'J. Jets']));

  it('puts centred titles under centred capitals', async () => {
    const pages = ['TIDES', 'Spring Tides', 'WAVES', 'Long Swell', 'DUNES', 'Marram Grass'].flatMap(
      (title) => [[TEXT, createCenteredLine(title), TEXT], TEXT],
    );

    expect((await detectLines(pages, { isOcr: true })).slice(0, 3)).toEqual([
      'TIDES @1',
      '  Spring Tides @3',
      'WAVES @5',
    ]);
  });

  it('makes a divider slide the parent of the slides after it', async () => {
    const createDivider = (title) => [createHeading(title, 24, { y: 200 })];
    const pages = [
      createDivider('The coast'),
      createDivider('Water'),
      createSection('Tides'),
      createDivider('Land'),
      createSection('Dunes'),
    ];

    expect(await detectLines(pages, SLIDE_PAGE)).toEqual([
      'The coast @1',
      'Water @2',
      '  Tides @3',
      'Land @4',
      '  Dunes @5',
    ]);
  });

  it('puts the headings of a bundle under the entries of its index', async () => {
    const index = createContentsPage([
      'Claim ........ 2',
      'Defence ........ 4',
      'Reply ........ 5',
    ]);
    const pages = [
      index,
      ...['Parties', 'Facts', 'Denial', 'Costs'].map((title) => createSection(title, 14)),
    ];

    expect((await detectLines(pages)).slice(1, 5)).toEqual([
      'Claim @2',
      '  Parties @2',
      '  Facts @3',
      'Defence @4',
    ]);
  });
});
