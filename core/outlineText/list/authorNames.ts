import { parseNumbering } from '../../numbering/parseNumbering';
import { isBookMatterTitle } from '../../numbering/vocabulary';
import type { ListLine } from './listLine';

const MAX_AUTHOR_LINE_LENGTH = 300;

const BYLINE_START = /^(?:by|edited by|translated by|von|par|por) /i;
const NAME_SEPARATOR = /[,;·•]|(?:^| )(?:and|&|und|et al\.?|et|y|e|и)(?: |$)|\([^()]*\)/;
const NAME_PARTICLE = '(?:van|von|der|den|de|del|da|di|du|la|le|bin|al)';
/** Two to five capitalized words or initials: "A. Sample", "Ann van der Sample". */
const NAME = new RegExp(
  String.raw`^\p{Lu}[\p{L}\p{M}.'’-]*(?: (?:\p{Lu}[\p{L}\p{M}.'’-]*|${NAME_PARTICLE})){1,4}$`,
  'u',
);
/** The comma of "Sample, A." and of "Ann Sample, Jr.". */
const COMMA_INSIDE_NAME = /,(?= (?:\p{Lu}\. ?){1,3}(?:[,;&]|and |$)| [JS]r\.)/gu;
/** The ends of "Ann Sample, MD, PhD". */
const DEGREE = /, (?:[A-Z]{2,5}|Ph\.?D\.?|M\.D\.|[BM]Sc)(?=[,;]| and | & |$)/g;
const CJK_NAMES = /^(?:[\u4e00-\u9fff\uac00-\ud7a3]{2,4}(?:[ 、，·]+|$))+$/;
const INITIAL = /(?:^| )\p{Lu}\./u;

/** All parts must be names, or else the first must have an initial, as before an affiliation. */
export function isNameList({ title, headingLevel }: ListLine): boolean {
  if (title.length > MAX_AUTHOR_LINE_LENGTH || headingLevel > 0) return false;
  if (CJK_NAMES.test(title)) return !isBookMatterTitle(title) && !parseNumbering(title);
  const parts = title
    .replace(BYLINE_START, '')
    .replace(DEGREE, '')
    .replace(COMMA_INSIDE_NAME, '')
    .split(NAME_SEPARATOR)
    .map((part) => part.trim())
    .filter((part) => part !== '');
  const [firstPart = ''] = parts;
  if (!NAME.test(firstPart) || parseNumbering(title)?.isNamed || isBookMatterTitle(title)) {
    return false;
  }
  return INITIAL.test(firstPart) || parts.every((part) => NAME.test(part));
}

export function hasNameMark({ title }: ListLine): boolean {
  return INITIAL.test(title) || BYLINE_START.test(title);
}

/** Whether the line has two names with initials. Example: "A. Sample and B. Example". */
export function hasCoauthors({ title }: ListLine): boolean {
  if (title.length > MAX_AUTHOR_LINE_LENGTH || !INITIAL.test(title)) return false;
  return title.split(NAME_SEPARATOR).filter((name) => INITIAL.test(name)).length > 1;
}

export function endsWithNameSeparator({ text }: ListLine): boolean {
  return NAME_SEPARATOR.test(text.slice(-4));
}

export function hasNameSeparator({ title }: ListLine): boolean {
  return NAME_SEPARATOR.test(title);
}
