import { groupBy, mapInSlices } from '../collections';
import type { SearchableBlock, SearchableDocument } from '../pageMapping/types';
import type { DocumentText, PageText, TextLine } from '../pdf/text/types';
import type { Task } from '../Task';
import { findContents } from './contents/findContents';
import type { ContentsEntry } from './contents/types';
import type { Heading } from './headings/types';
import { isRunningLine } from './pages/analyzeMargins';
import { type DocumentScan, scanDocument } from './pages/scanDocument';
import { hasDotLeader } from './titleText';

export interface ScannedBlock extends SearchableBlock {
  baseline: number;
  heading?: Heading;
}

interface SearchableScan {
  scan: DocumentScan;
  contentsEntries: ContentsEntry[];
  headings: Heading[];
  document: SearchableDocument<ScannedBlock>;
}

const MAX_LINE_SPACING_EMS = 1.3;

/** Scans `text`, and also keeps the blocks that `locateEntries` searches. */
export async function scanSearchableDocument(
  text: DocumentText,
  task: Task,
): Promise<SearchableScan> {
  const paragraphsByPage = new Map<number, ScannedBlock[]>();
  async function readPageText(pageNumber: number): Promise<PageText> {
    const page = await text.readPageText(pageNumber);
    paragraphsByPage.set(pageNumber, page.lines.filter(startsParagraph).map(toParagraphBlock));
    return page;
  }
  const scan = await scanDocument({ ...text, readPageText }, task);
  const { contentsEntries, headings } = await findContents(scan, task);
  const headingsByPage = groupBy(headings, (heading) => heading.pageNumber);
  const contentsPages = new Set(contentsEntries.map((entry) => entry.pageNumber));

  const pages = await mapInSlices(scan.margins, task, (margins, pageIndex) => {
    const pageNumber = pageIndex + 1;
    const headingBlocks = (headingsByPage.get(pageNumber) ?? []).map(toHeadingBlock);
    const paragraphs = (paragraphsByPage.get(pageNumber) ?? []).filter(
      (block) =>
        !contentsPages.has(pageNumber) &&
        !isRunningLine(block.baseline, margins) &&
        !hasDotLeader(block.text) &&
        !headingBlocks.some((heading) => heading.text === block.text),
    );
    const blocks = [...headingBlocks, ...paragraphs];
    return { printedOrdinal: margins.printedOrdinal, blocks };
  });
  const document = { pages, pageLabels: text.readPageLabels() };
  return { scan, contentsEntries, headings, document };
}

function startsParagraph(line: TextLine, index: number, lines: readonly TextLine[]): boolean {
  const previous = lines[index - 1];
  return (
    previous?.fontName !== line.fontName ||
    Math.abs(line.left - previous.left) > 1 ||
    Math.abs(line.baseline - previous.baseline) > MAX_LINE_SPACING_EMS * line.fontSize
  );
}

function toParagraphBlock({ text, baseline, destinationTop }: TextLine): ScannedBlock {
  return { text, baseline, destinationTop, isHeading: false };
}

function toHeadingBlock(heading: Heading): ScannedBlock {
  const { title, baseline, destinationTop } = heading;
  return { text: title, baseline, destinationTop, isHeading: true, heading };
}
