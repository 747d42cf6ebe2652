import { mapInSlices } from '../collections';
import { getPageOrdinal } from '../outlineText/printedPage';
import type { ParsedEntry } from '../outlineText/types';
import type { DocumentText } from '../pdf/text/types';
import type { Task } from '../Task';
import { toKeyedTitle } from '../titles/titleMatching';
import { findContents } from './contents/findContents';
import { HeadingIndex } from './location/HeadingIndex';
import { locateEntries } from './location/locateEntries';
import { scanDocument } from './pages/scanDocument';
import type { EntryLocation } from './types';

/** Finds the physical pages of a pasted list. Null means that the text gives no evidence. */
export async function locateParsedEntries(
  text: DocumentText,
  entries: readonly ParsedEntry[],
  task: Task,
): Promise<(EntryLocation | null)[]> {
  const scan = await scanDocument(text, task);
  const { headings } = await findContents(scan, task);
  const references = await mapInSlices(entries, task, ({ title, printedPage }) => ({
    ...toKeyedTitle(title),
    ordinal: getPageOrdinal(printedPage),
    linkedPageNumber: null,
  }));
  const document = { text, margins: scan.margins, headingIndex: new HeadingIndex(headings) };
  const locations = await locateEntries(references, document, task);
  return locations.map(
    (location) =>
      location && {
        pageNumber: location.pageNumber,
        destinationTop: location.match?.destinationTop,
        isConfirmed: location.match !== null,
      },
  );
}
