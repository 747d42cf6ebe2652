import { MAX_OUTLINE_LEVEL } from '../limits';
import type { DocumentText } from '../pdf/text/types';
import type { Task } from '../Task';
import { mapInSlices } from '../collections';
import { locateEntries } from '../pageMapping/locateEntries';
import { rateHeadings } from './headings/rateHeadings';
import { areContentsUsable } from './merge/areContentsUsable';
import { buildContentsSections } from './merge/buildContentsSections';
import { buildHeadingSections } from './merge/buildHeadingSections';
import { extendContentsSections } from './merge/extendContentsSections';
import { scanSearchableDocument } from './scanSearchableDocument';
import type { DetectedOutline } from './types';

/** Proposes an outline from the printed contents, if there are any, and from the headings. */
export async function detectOutline(text: DocumentText, task: Task): Promise<DetectedOutline> {
  const { scan, contentsEntries, headings, document } = await scanSearchableDocument(text, task);
  const { hasText, body } = scan;
  const ratedHeadings = await rateHeadings(headings, body, text.pageCount, task);

  const locations = (await locateEntries(contentsEntries, document, task)).map(
    ({ pageNumber, basis, block }) =>
      pageNumber === null || basis === 'none' || !document.pages[pageNumber - 1]
        ? null
        : { pageNumber, match: block },
  );
  const contentsSections = await buildContentsSections(contentsEntries, locations, body, task);
  const sections = areContentsUsable(contentsSections, ratedHeadings, body)
    ? await extendContentsSections(contentsSections, ratedHeadings, body, text.pageCount, task)
    : await buildHeadingSections(ratedHeadings, body, task);
  const entries = await mapInSlices(sections, task, ({ entry }) => ({
    ...entry,
    level: Math.min(entry.level, MAX_OUTLINE_LEVEL),
  }));
  return { hasText, entries };
}
