import { createTermMatcher } from '../numbering/vocabulary';
import type { TextLine } from '../pdf/text/types';

/** A gap of this many ems separates table cells; justified word spaces stay below it. */
const MIN_CELL_GAP_EMS = 1.2;

const LETTER = /\p{L}/u;
/** Unlike the variables of a formula. One letter of a script without case can be a word. */
const WORD = /[\p{L}\p{M}]{3}|\p{Lo}|\p{Lu}{2}/u;
const DOT_LEADER = /(?:[.·…] ?){5}/;
const UNSPACED_NUMBER = /^\d+\.[\d.]*(?=\p{Lu}\p{L}|[\p{Lo}「])/u;
const WORD_AND_NUMBER = /^(\p{L}{1,12})\.?\s?(?:[A-Z][-–.]?)?\p{Nd}|^(\p{L}{3,12}) [IVX]+\b/u;

const isCaptionWord = createTermMatcher(`
  figure, fig, table, tab, listing, example, equation, algorithm, plate, exhibit, chart, map,
  illustration, abbildung, abb, tabelle, beispiel, tableau, exemple, figura, tabla, cuadro, ejemplo,
  tabella, esempio, tabela, quadro, exemplo, figuur, tabel, figur, tabell, rysunek, rys, obrázek,
  tabulka, şekil, tablo, gambar, hình, bảng, рисунок, рис, таблица, таблиця, листинг, пример, σχήμα,
  πίνακας, איור, טבלה, شكل, الشكل, جدول, الجدول, 图, 圖, 図, 表, 例, 그림, 표,
  theorem, lemma, corollary, proposition, definition, claim, remark, box, satz, korollar, théorème,
  lemme, corollaire, teorema, lema, corolario, definición, definizione, теорема, лемма, определение,
  定理, 引理, 定义, 定義`);

export function hasWord(text: string): boolean {
  return WORD.test(text);
}

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasDotLeader(text: string): boolean {
  return DOT_LEADER.test(text);
}

/** Whether `text` starts like "Figure 3", "Таблица 2.1" or "Lemma 4". */
export function isCaption(text: string): boolean {
  const match = WORD_AND_NUMBER.exec(text);
  const word = match?.[1] ?? match?.[2];
  return word !== undefined && isCaptionWord(word);
}

/** PostScript-based producers print the hyphen of a page such as "A-1" as a minus sign. */
export function normalizeMinusSigns(text: string): string {
  return text.replaceAll('−', '-');
}

/** Restores the space after a section number that is set off only by a margin. */
export function separateNumbering(title: string): string {
  return title.replace(UNSPACED_NUMBER, '$& ');
}

export interface Cell {
  text: string;
  left: number;
  right: number;
}

/** Splits `line` at its wide gaps. The cells are in reading order. */
export function splitIntoCells(line: TextLine): Cell[] {
  const cells: Cell[] = [];
  let cellStart = 0;
  let spanEnd = 0;
  for (const span of line.spans) {
    const spanStart = Math.max(line.text.indexOf(span.text, spanEnd), spanEnd);
    spanEnd = spanStart + span.text.length;
    const cell = cells.at(-1);
    const gap = cell ? Math.max(span.left - cell.right, cell.left - span.right) : Infinity;
    if (cell && gap < MIN_CELL_GAP_EMS * line.fontSize) {
      cell.text = line.text.slice(cellStart, spanEnd);
      cell.left = Math.min(cell.left, span.left);
      cell.right = Math.max(cell.right, span.right);
    } else {
      cellStart = spanStart;
      cells.push({ text: span.text, left: span.left, right: span.right });
    }
  }
  return cells;
}
