import type { Task } from '@/core/Task';

import { decodeTextString } from '../objects/textString';
import type { PdfReader } from '../PdfReader';
import { readNumberTree } from './numberTree';

/** Consecutive pages that are numbered in one style (ISO 32000-1, 12.4.2). */
interface LabelRange {
  firstPageIndex: number;
  style: string | undefined;
  prefix: string;
  firstNumber: number;
}

/** Roman and letter numerals grow with their value, so a larger number is written in digits. */
const MAX_NUMERAL_VALUE = 3999;
const MAX_PREFIX_LENGTH = 255;

const ROMAN_DIGITS = [
  ['', 'M', 'MM', 'MMM'],
  ['', 'C', 'CC', 'CCC', 'CD', 'D', 'DC', 'DCC', 'DCCC', 'CM'],
  ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX', 'LXXX', 'XC'],
  ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'],
];

/** Returns the ranges of the /PageLabels number tree, or [] if there is none. */
export async function readLabelRanges(reader: PdfReader, task: Task): Promise<LabelRange[]> {
  const root = reader.getValue(reader.getCatalog(), 'PageLabels');
  const ranges: LabelRange[] = [];
  for (const [firstPageIndex, value] of await readNumberTree(reader, root, task)) {
    if (task.isYieldDue()) await task.yieldToEventLoop();
    const label = reader.resolveDict(value);
    if (label === undefined || !Number.isInteger(firstPageIndex) || firstPageIndex < 0) continue;
    ranges.push({
      firstPageIndex,
      style: reader.getName(label, 'S'),
      prefix: decodeTextString(reader.getValue(label, 'P'))?.slice(0, MAX_PREFIX_LENGTH) ?? '',
      firstNumber: Math.trunc(reader.getNumber(label, 'St') ?? 1),
    });
  }
  return ranges;
}

/** Returns the label of each page. A page before the first range has its page number. */
export function formatPageLabels(ranges: LabelRange[], pageCount: number): string[] {
  const rangesByPageIndex = new Map(ranges.map((range) => [range.firstPageIndex, range]));
  let range: LabelRange = { firstPageIndex: 0, style: 'D', prefix: '', firstNumber: 1 };
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    range = rangesByPageIndex.get(pageIndex) ?? range;
    const value = range.firstNumber + pageIndex - range.firstPageIndex;
    return range.prefix + formatNumber(value, range.style);
  });
}

function formatNumber(value: number, style: string | undefined): string {
  if (style === undefined) return '';
  if (value < 1 || value > MAX_NUMERAL_VALUE) return String(value);
  switch (style) {
    case 'R':
      return formatRomanNumeral(value);
    case 'r':
      return formatRomanNumeral(value).toLowerCase();
    case 'A':
      return formatLetters(value);
    case 'a':
      return formatLetters(value).toLowerCase();
    default:
      return String(value);
  }
}

function formatRomanNumeral(value: number): string {
  const digits = String(value).padStart(ROMAN_DIGITS.length, '0');
  return ROMAN_DIGITS.map((numerals, index) => numerals[Number(digits[index])]).join('');
}

/** A to Z, then AA to ZZ, and so on. */
function formatLetters(value: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + ((value - 1) % 26));
  return letter.repeat(Math.ceil(value / 26));
}
