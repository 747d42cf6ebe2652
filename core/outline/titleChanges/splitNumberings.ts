import { appendToGroup } from '../../collections';
import { resolveNumberings } from '../../numbering/resolveNumberings';

/** `numbering + words` is the title. */
export interface TitleParts {
  /** With its separator, as in "1.2 " or "Tab 3 – ". Empty for an unnumbered title. */
  numbering: string;
  words: string;
}

interface Counter {
  titleIndex: number;
  text: string;
  value: number;
  isPunctuated: boolean;
}

/** An optional one-word label, digits and optional punctuation: "7", "Tab 7 –", "Exhibit A-7:". */
const LABELLED_COUNTER = /^([^\s\d]{1,20} ?(?:[A-Z]-?)?)?(\d{1,5})( ?[-–—:.)\]])?(?= |$)/;
/** "2020 Report" and "12 March 2020". */
const LEADING_DATE = /^(?:\d{1,2}\.? \S+ )?(?:1[5-9]|20)\d\d\b/;
const SEPARATOR = /^\s*(?:(?:[-–—:.,)]+(?=\s|$)|[–—：、])\s*)?/;
const MIN_SERIES_LENGTH = 2;

/** Splits the numbering off each title. The whole list decides, as in `resolveNumberings`. */
export function splitNumberings(titles: readonly string[]): TitleParts[] {
  const numberings = resolveNumberings(titles);
  const seriesTexts = findSeriesTexts(titles);
  return titles.map((title, index) => {
    const text =
      seriesTexts.get(index) ?? (LEADING_DATE.test(title) ? '' : numberings[index]?.text);
    if (!text) return { numbering: '', words: title };
    const words = title.slice(text.length).replace(SEPARATOR, '');
    return { numbering: title.slice(0, title.length - words.length), words };
  });
}

/**
 * Maps title indexes to counters with any label and in any order. A counter qualifies if its label
 * has every number from 1 up to it, or if it has a label, punctuation and a neighbouring number.
 * Example: "Tab 40 –" beside "Tab 41 –", but not "Windows 10" beside "Windows 11".
 */
function findSeriesTexts(titles: readonly string[]): Map<number, string> {
  const countersByLabel = new Map<string, Counter[]>();
  titles.forEach((title, titleIndex) => {
    const match = LABELLED_COUNTER.exec(title);
    if (match === null) return;
    const isPunctuated = match[3] !== undefined;
    const counter = { titleIndex, text: match[0], value: Number(match[2]), isPunctuated };
    appendToGroup(countersByLabel, match[1] ?? '', counter);
  });

  const texts = new Map<number, string>();
  for (const [label, counters] of countersByLabel) {
    const values = new Set(counters.map(({ value }) => value));
    let seriesLength = 0;
    while (values.has(seriesLength + 1)) seriesLength += 1;
    for (const { titleIndex, text, value, isPunctuated } of counters) {
      const isInSeries = seriesLength >= MIN_SERIES_LENGTH && value <= seriesLength;
      const hasNeighbour = value === 1 || values.has(value - 1) || values.has(value + 1);
      if (isInSeries || (label !== '' && isPunctuated && hasNeighbour)) texts.set(titleIndex, text);
    }
  }
  return texts;
}
