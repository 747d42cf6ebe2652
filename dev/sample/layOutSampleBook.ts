import { breakTextIntoLines } from 'pdf-lib';

import {
  SAMPLE_HEADINGS,
  SAMPLE_SENTENCES,
  SAMPLE_SUBTITLE,
  SAMPLE_TITLE,
  type SampleHeading,
} from './sampleBook';

// Lengths are in points, and a baseline is measured from the top of the page.
export const PAGE_WIDTH = 420;
export const PAGE_HEIGHT = 595;
const MARGIN = 48;
const TEXT_TOP = 64;
const TEXT_BOTTOM = PAGE_HEIGHT - 60;
const BODY_FONT_SIZE = 11;
const LINE_HEIGHT = 15;
const HEADING_FONT_SIZES = { 1: 22, 2: 16, 3: 13 };
const CONTENTS_INDENT = 14;
const SENTENCES_PER_PARAGRAPH = 4;

/** The title page and the contents page are unnumbered, so printed and physical pages differ. */
const FRONT_PAGE_COUNT = 2;

interface TextRun {
  text: string;
  left: number;
  baseline: number;
  fontSize: number;
  isBold: boolean;
}

export interface PlacedHeading extends SampleHeading {
  pageIndex: number;
  top: number;
}

type MeasureText = (text: string, fontSize: number) => number;

interface BookLayout {
  pages: TextRun[][];
  headings: PlacedHeading[];
}

export function layOutSampleBook(measureText: MeasureText): BookLayout {
  const { pages, headings } = layOutBody(measureText);
  const titlePage = [
    createRun(SAMPLE_TITLE, 220, { fontSize: 36, isBold: true }),
    createRun(SAMPLE_SUBTITLE, 250),
  ];
  return { pages: [titlePage, layOutContents(headings, measureText), ...pages], headings };
}

function layOutBody(measureText: MeasureText): BookLayout {
  const layout: BookLayout = { pages: [], headings: [] };
  let page: TextRun[] = [];
  let baseline = TEXT_TOP;
  let paragraphIndex = 0;

  function startPage(): void {
    const printedPage = String(layout.pages.length + 1);
    page = [createRun(printedPage, PAGE_HEIGHT - 30, { left: PAGE_WIDTH / 2 - 4, fontSize: 9 })];
    layout.pages.push(page);
    baseline = TEXT_TOP;
  }

  function addHeading(heading: SampleHeading): void {
    baseline += LINE_HEIGHT;
    if (heading.level <= 2 || baseline > TEXT_BOTTOM - 5 * LINE_HEIGHT) startPage();
    const pageIndex = FRONT_PAGE_COUNT + layout.pages.length - 1;
    layout.headings.push({ ...heading, pageIndex, top: baseline });
    const fontSize = HEADING_FONT_SIZES[heading.level];
    page.push(createRun(heading.title, baseline + fontSize, { fontSize, isBold: true }));
    baseline += 1.5 * fontSize;
  }

  function addParagraph(): void {
    for (const line of wrapParagraph(paragraphIndex, measureText)) {
      if (baseline + LINE_HEIGHT > TEXT_BOTTOM) startPage();
      baseline += LINE_HEIGHT;
      page.push(createRun(line.trim(), baseline));
    }
    baseline += LINE_HEIGHT / 2;
    paragraphIndex += 1;
  }

  for (const heading of SAMPLE_HEADINGS) {
    addHeading(heading);
    for (let count = 0; count < heading.paragraphCount; count += 1) addParagraph();
  }
  return layout;
}

function layOutContents(headings: readonly PlacedHeading[], measureText: MeasureText): TextRun[] {
  const rows = headings.flatMap(({ title, level, pageIndex }, rowIndex) => {
    const baseline = TEXT_TOP + 56 + rowIndex * (LINE_HEIGHT + 3);
    const printedPage = String(pageIndex + 1 - FRONT_PAGE_COUNT);
    const titleLeft = MARGIN + (level - 1) * CONTENTS_INDENT;
    const pageLeft = PAGE_WIDTH - MARGIN - measureText(printedPage, BODY_FONT_SIZE);
    return [
      createRun(title, baseline, { left: titleLeft, isBold: level === 1 }),
      createRun(printedPage, baseline, { left: pageLeft }),
    ];
  });
  const headingStyle = { fontSize: HEADING_FONT_SIZES[1], isBold: true };
  return [createRun('Contents', TEXT_TOP + headingStyle.fontSize, headingStyle), ...rows];
}

function wrapParagraph(paragraphIndex: number, measureText: MeasureText): string[] {
  const startIndex = (paragraphIndex * SENTENCES_PER_PARAGRAPH) % SAMPLE_SENTENCES.length;
  const text = [...SAMPLE_SENTENCES, ...SAMPLE_SENTENCES]
    .slice(startIndex, startIndex + SENTENCES_PER_PARAGRAPH)
    .join(' ');
  return breakTextIntoLines(text, [' '], PAGE_WIDTH - 2 * MARGIN, (word) =>
    measureText(word, BODY_FONT_SIZE),
  );
}

function createRun(text: string, baseline: number, style: Partial<TextRun> = {}): TextRun {
  return { text, baseline, left: MARGIN, fontSize: BODY_FONT_SIZE, isBold: false, ...style };
}
