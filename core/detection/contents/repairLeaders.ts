import type { TextLine } from '../../pdf/text/types';
import { hasLetter } from '../titleText';

const MISREAD_DOTS = /^\P{L}*(?:[a-z]{1,2}|[cnost]?e{2,}[cenost]*)\P{L}*$/u;
const LEADER_EVIDENCE = /\.\s?\.|\be{2,}\b/;
const PAGE_NUMBER = /^\d{1,4}$/;
const TRAILING_DOTS = /\.+$/;

/** Text recognition reads leader dots as "2... ee eee". Returns `line` with plain dots instead. */
export function repairLeaders(line: TextLine): TextLine {
  const words = line.text.split(' ');
  const titleLength = words.findLastIndex(isTitleWord) + 1;
  if (
    titleLength === 0 ||
    titleLength === words.length ||
    !LEADER_EVIDENCE.test(words.slice(titleLength - 1).join(' '))
  ) {
    return line;
  }

  const title = words.slice(0, titleLength).join(' ').replace(TRAILING_DOTS, '');
  const lastWord = words.at(-1) ?? '';
  const text = `${title} ..... ${PAGE_NUMBER.test(lastWord) ? lastWord : ''}`.trim();
  return { ...line, text, spans: [{ ...line, text }] };
}

function isTitleWord(word: string): boolean {
  return hasLetter(word) && !MISREAD_DOTS.test(word);
}
