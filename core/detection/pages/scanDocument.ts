import type { DocumentText, PageText } from '../../pdf/text/types';
import type { Task } from '../../Task';
import { mapInSlices } from '../../collections';
import { readContentsPage } from '../contents/readContentsPage';
import { repairLeaders } from '../contents/repairLeaders';
import type { ContentsPage } from '../contents/types';
import { findPageHeadings } from '../headings/findPageHeadings';
import { joinNumberLabels } from '../headings/joinNumberLabels';
import type { Heading, TextPosition } from '../headings/types';
import { analyzeMargins, isRunningLine, type PageMargins } from './analyzeMargins';
import { type BodyStyle, findBodyStyle } from './findBodyStyle';
import { type MarginLine, readMarginLines } from './readMarginLines';

/** All that is kept of a document's text. Running headers are already removed. */
export interface DocumentScan {
  hasText: boolean;
  body: BodyStyle;
  /** One element per page. */
  margins: PageMargins[];
  /** Every block that is shaped like a heading, in reading order. */
  headings: Heading[];
  contentsPages: ContentsPage[];
}

const BODY_SAMPLE_PAGE_COUNT = 32;
/** A page with more lines is a map or a chart. The limit also bounds the comparisons of lines. */
const MAX_PAGE_LINE_COUNT = 600;

/** Reads each page once, and keeps only what the later stages need. */
export async function scanDocument(text: DocumentText, task: Task): Promise<DocumentScan> {
  task.startStage('readingText');
  const samplePages = await readSamplePages(text, task);
  const body = findBodyStyle([...samplePages.values()]);

  let hasText = false;
  const marginLinesByPage: MarginLine[][] = [];
  const headingsByPage: Heading[][] = [];
  const contentsPages: ContentsPage[] = [];
  for (let pageNumber = 1; pageNumber <= text.pageCount; pageNumber += 1) {
    if (task.isYieldDue()) {
      const completed = pageNumber - 1 + samplePages.size;
      await task.yieldToEventLoop({ completed, total: text.pageCount });
    }
    const page = samplePages.get(pageNumber) ?? (await text.readPageText(pageNumber));
    samplePages.delete(pageNumber);
    hasText ||= page.lines.length > 0;
    marginLinesByPage.push(readMarginLines(page));
    if (page.lines.length > MAX_PAGE_LINE_COUNT) continue;

    headingsByPage.push(findPageHeadings(page, body));
    const followsContents = contentsPages.at(-1)?.pageNumber === pageNumber - 1;
    const lines = body.isRecognized ? page.lines.map(repairLeaders) : page.lines;
    const contentsPage = await readContentsPage({ ...page, lines }, text, followsContents);
    if (contentsPage) contentsPages.push(contentsPage);
  }

  task.startStage('findingHeadings');
  const margins = await analyzeMargins(marginLinesByPage, body, task);
  const isContent = ({ pageNumber, baseline }: TextPosition): boolean =>
    !isRunningLine(baseline, margins[pageNumber - 1]);
  const headings = await mapInSlices(headingsByPage, task, (pageHeadings) =>
    joinNumberLabels(pageHeadings.filter(isContent)),
  );
  return {
    hasText,
    body,
    margins,
    headings: headings.flat(),
    contentsPages: await mapInSlices(contentsPages, task, (page) => ({
      ...page,
      rows: page.rows.filter(isContent),
    })),
  };
}

async function readSamplePages(text: DocumentText, task: Task): Promise<Map<number, PageText>> {
  const sampleCount = Math.min(BODY_SAMPLE_PAGE_COUNT, text.pageCount);
  const pages = new Map<number, PageText>();
  for (let index = 0; index < sampleCount; index += 1) {
    if (task.isYieldDue()) await task.yieldToEventLoop({ completed: index, total: text.pageCount });
    const pageNumber = 1 + Math.floor((index * text.pageCount) / sampleCount);
    pages.set(pageNumber, await text.readPageText(pageNumber));
  }
  return pages;
}
