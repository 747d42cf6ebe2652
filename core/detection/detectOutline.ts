import { MAX_OUTLINE_LEVEL } from '../limits';
import type { DocumentText } from '../pdf/text/types';
import type { Task } from '../Task';
import { getFraction, mapInSlices } from '../collections';
import { findContents } from './contents/findContents';
import { rateHeadings } from './headings/rateHeadings';
import type { RatedHeading } from './headings/types';
import { HeadingIndex } from './location/HeadingIndex';
import { locateEntries } from './location/locateEntries';
import { buildContentsSections } from './merge/buildContentsSections';
import { buildHeadingSections } from './merge/buildHeadingSections';
import { extendContentsSections } from './merge/extendContentsSections';
import type { Section } from './merge/types';
import { scanDocument } from './pages/scanDocument';
import type { DetectedOutline } from './types';

/** A list whose pages span less than this fraction of the headings belongs to one chapter. */
const MIN_CONTENTS_COVERAGE = 0.4;
/** From this ratio on, too few headings were found to judge the coverage by. */
const MIN_ENTRIES_PER_HEADING = 2;

/** Proposes an outline from the printed contents, if there are any, and from the headings. */
export async function detectOutline(text: DocumentText, task: Task): Promise<DetectedOutline> {
  const scan = await scanDocument(text, task);
  const { hasText, body, margins } = scan;
  const { contentsEntries, headings } = await findContents(scan, task);
  const ratedHeadings = await rateHeadings(headings, body, text.pageCount, task);

  const locations = await locateEntries(
    contentsEntries,
    { text, margins, headingIndex: new HeadingIndex(headings) },
    task,
  );
  const contentsSections = await buildContentsSections(contentsEntries, locations, body, task);
  const sections = coversDocument(contentsSections, ratedHeadings)
    ? await extendContentsSections(contentsSections, ratedHeadings, body, text.pageCount, task)
    : await buildHeadingSections(ratedHeadings, body, task);
  const entries = await mapInSlices(sections, task, ({ entry }) => ({
    ...entry,
    level: Math.min(entry.level, MAX_OUTLINE_LEVEL),
  }));
  return { hasText, entries };
}

function coversDocument(
  sections: readonly Section[],
  ratedHeadings: readonly RatedHeading[],
): boolean {
  const pageNumbers = sections.map(({ entry }) => entry.pageNumber).filter((page) => page !== null);
  const firstPageNumber = pageNumbers.reduce((first, page) => Math.min(first, page), Infinity);
  const lastPageNumber = pageNumbers.reduce((last, page) => Math.max(last, page), 0);
  const likelyHeadings = ratedHeadings.filter((rated) => rated.confidence === 'likely');
  const coverage = getFraction(
    likelyHeadings,
    ({ heading }) => heading.pageNumber >= firstPageNumber && heading.pageNumber <= lastPageNumber,
  );
  return (
    coverage >= MIN_CONTENTS_COVERAGE ||
    sections.length > MIN_ENTRIES_PER_HEADING * likelyHeadings.length
  );
}
