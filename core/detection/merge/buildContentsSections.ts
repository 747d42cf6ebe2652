import { createPageTarget, getPageNumber } from '../../outline/bookmark';
import { inheritDescendantPages } from '../../outline/inheritDescendantPages';
import { normalizeTitle } from '../../outline/normalizeTitle';
import type { Task } from '../../Task';
import { mapInSlices } from '../../collections';
import { isUpperCase } from '../../text';
import { alignIndents } from '../contents/alignIndents';
import { createEntryRelation } from '../contents/createEntryRelation';
import { hasTarget } from '../contents/rowTargets';
import type { ContentsEntry, MatchedEntry } from '../contents/types';
import { assignLevels } from '../nesting';
import type { BodyStyle } from '../pages/findBodyStyle';
import type { ScannedBlock } from '../scanSearchableDocument';
import type { Section } from './types';

interface Location {
  pageNumber: number;
  /** Null if the page is only predicted. */
  match: ScannedBlock | null;
}

interface LocatedEntry extends MatchedEntry {
  location: Location | null;
}

/** Turns the entries of the contents, and their `locations`, into a tree of sections. */
export async function buildContentsSections(
  entries: readonly ContentsEntry[],
  locations: readonly (Location | null)[],
  body: BodyStyle,
  task: Task,
): Promise<Section[]> {
  const locatedEntries = entries.map((entry, index) => {
    const location = locations[index] ?? null;
    return { entry, location, heading: location?.match?.heading };
  });
  const items = await alignIndents(removeTrailingPages(locatedEntries).filter(isSection), task);
  const levels = await assignLevels(items, createEntryRelation(items, body), task);
  const detectedEntries = await mapInSlices(items, task, (item, index) => ({
    level: levels[index] ?? 1,
    title: normalizeTitle(chooseTitle(item, body)),
    pageNumber: item.location?.pageNumber ?? null,
    destinationTop: item.location?.match?.destinationTop,
    printedPage: item.entry.printedPage,
    needsReview: !item.location?.match,
    // In a scan, a title that is not on its page was probably misread.
    isPreselected: !body.isRecognized || Boolean(item.location?.match),
  }));
  const bookmarks = detectedEntries.map((entry) => ({
    ...entry,
    target: createPageTarget(entry.pageNumber),
  }));
  return inheritDescendantPages(bookmarks).map(({ target, ...detectedEntry }, index) => {
    const entry = { ...detectedEntry, pageNumber: getPageNumber({ target }) };
    const match = items[index]?.location?.match;
    return { entry, baseline: match?.baseline, heading: match?.heading };
  });
}

/** A table after the contents can pass for more entries, but has no dots and names no heading. */
function removeTrailingPages(items: readonly LocatedEntry[]): LocatedEntry[] {
  const lastItem = items.findLast(
    ({ entry, heading }) => entry.hasDots || (hasTarget(entry) && heading !== undefined),
  );
  return items.filter(({ entry }) => entry.pageNumber <= (lastItem?.entry.pageNumber ?? Infinity));
}

/** Other text on a contents page, such as an author or a summary, has no page and is no heading. */
function isSection({ entry, location }: LocatedEntry): boolean {
  if (entry.printedPage !== null) return location !== null || entry.hasLeader;
  return location !== null || entry.numbering?.kind === 'part';
}

/** A heading has the author's letter case, its whole wording, and no misread leader dots. */
function chooseTitle({ entry, heading }: LocatedEntry, body: BodyStyle): string {
  if (!heading) return entry.title;
  if (heading.key === entry.key) return isUpperCase(entry.title) ? heading.title : entry.title;
  const isBetterReading = body.isRecognized && heading.numbering?.text !== heading.title;
  return isBetterReading || heading.key.startsWith(entry.key) ? heading.title : entry.title;
}
