import { forEachInSlices } from '../../collections';
import type { Task } from '../../Task';
import { isOnlyLabel, isRenumbered } from '../../titles/titleMatching';
import { createPagePredictor } from './createPagePredictor';
import type { TitleFinder } from './TitleFinder';
import type { KeyedBlock, Matches, SearchEntry } from './types';

/** Adds the entries whose title, or a similar one, is on a page that `matches` predict for them. */
export async function addPredictedMatches(
  entries: readonly SearchEntry[],
  matches: Matches,
  finder: TitleFinder,
  task: Task,
): Promise<void> {
  for (const block of matches.values()) finder.claimBlock(block);
  const predictPages = createPagePredictor(entries, matches);

  function findBlock(entry: SearchEntry): KeyedBlock | undefined {
    const { title } = entry;
    const pages = predictPages(entry);
    const block = finder.findSameWords(title, pages) ?? finder.findSimilar(title, pages, 'heading');
    // A title without words resembles too many paragraphs. Example: "Scene 1" and "I do not know".
    return (
      block ?? (isOnlyLabel(title) ? undefined : finder.findSimilar(title, pages, 'paragraph'))
    );
  }

  function addMatch(entry: SearchEntry, block: KeyedBlock | undefined): void {
    if (block === undefined) return;
    matches.set(entry, block);
    finder.claimBlock(block);
  }

  const renumberedEntries: SearchEntry[] = [];
  await forEachInSlices(entries, task, (entry) => {
    const block = matches.has(entry) ? undefined : findBlock(entry);
    if (block && isRenumbered(entry.title, block)) renumberedEntries.push(entry);
    else addMatch(entry, block);
  });
  if (renumberedEntries.length === 0) return;

  // "2.4 Notes" matches "1.9 Notes" only if no heading in the document is "2.4 Notes".
  const findHeadings = await finder.indexPages(finder.allPages, 'heading', task);
  await forEachInSlices(renumberedEntries, task, (entry) => {
    if (findHeadings(entry.title)[0]?.key !== entry.title.key) addMatch(entry, findBlock(entry));
  });
}
