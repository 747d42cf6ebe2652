import { joinWrappedText } from '../../titles/joinWrappedText';
import type { ListLine } from './listLine';

const LAST_WORD_LENGTH = 8;

const LOWER_CASE_START = /^\p{Ll}(?!\p{Lu})/u;
/** Punctuation, articles, conjunctions and prepositions that rarely end a title. */
const OPEN_END = new RegExp(
  '(?:[,，、&]|\\p{L}-| (?:and|or|of|the|an?|its|their|in|into|on|at|by|to|for|from|with|und|' +
    'oder|der|des|im|mit|von|für|zur|zum|et|de|du|la|le|les|y|del|el|los|las|di|della|da|het|van|и|в|для))$',
  'u',
);

/** Merges each line for which `isContinuation` holds into the entry above it. */
export function joinLines(
  lines: readonly ListLine[],
  isContinuation: (previous: ListLine, line: ListLine, index: number) => boolean,
): ListLine[] {
  const entries: ListLine[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const entry = entries.at(-1);
    if (entry && previous && isContinuation(previous, line, index)) {
      entries[entries.length - 1] = {
        ...entry,
        title: joinWrappedText(entry.title, line.title),
        printedPage: entry.printedPage ?? line.printedPage,
      };
    } else {
      entries.push(line);
    }
  });
  return entries;
}

/** Whether the wording shows that the break between the two lines is inside a title. */
export function isSentenceBreak(previous: ListLine, line: ListLine): boolean {
  return hasOpenEnd(previous) || startsInLowerCase(line);
}

export function hasOpenEnd(line: ListLine): boolean {
  return OPEN_END.test(line.title.slice(-LAST_WORD_LENGTH));
}

export function startsInLowerCase(line: ListLine): boolean {
  return LOWER_CASE_START.test(line.title);
}
