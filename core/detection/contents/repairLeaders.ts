import type { TextLine } from '../../pdf/text/types';
import { hasLetter } from '../titleText';

const MISREAD_DOTS = /^\P{L}*(?:[a-z]{1,2}|[cnost]?e{2,}[cenost]*|[ceo]+)\P{L}*$/u;
/** Dots, or a run of the letters that dots are mistaken for that no word has. */
const LEADER_START = /\.\s?\.|\be{2,}\b|\b(?=[a-z]{12})[a-z]*(?:[ces]{7}|sss[ces])/;
const PAGE_NUMBER_END = /(?<!\d)\d{1,4}$/;

/** Text recognition reads leader dots as "2... ee eee". Returns `line` with plain dots instead. */
export function repairLeaders(line: TextLine): TextLine {
  const leaderIndex = line.text.search(LEADER_START);
  if (leaderIndex === -1) return line;
  const words = line.text.slice(0, leaderIndex).split(' ');
  const title = words
    .slice(0, words.findLastIndex(isTitleWord) + 1)
    .join(' ')
    .replace(/\.$/, '');
  if (title === '') return line;

  const text = `${title} ..... ${PAGE_NUMBER_END.exec(line.text)?.[0] ?? ''}`.trim();
  return { ...line, text, spans: [{ ...line, text }] };
}

function isTitleWord(word: string): boolean {
  return hasLetter(word) && !MISREAD_DOTS.test(word);
}
