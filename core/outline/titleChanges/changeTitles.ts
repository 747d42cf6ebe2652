import { groupBy, isMajority } from '../../collections';
import { isUpperCase } from '../../text';
import type { BookmarkStyle } from '../bookmark';
import { patchStyle } from '../bookmarkStyle';
import { sanitizeTitleText, trimTitle } from '../normalizeTitle';
import type { Outline, OutlineNode } from '../types';
import { createCaseConverter, type LetterCase } from './convertCase';
import { createNestedNumbers, createSequentialNumbers } from './createNumbers';
import { splitNumberings, type TitleParts } from './splitNumberings';

export interface ReplaceChange {
  kind: 'replace';
  searchText: string;
  replacement: string;
  matchesCase: boolean;
}

export interface CaseChange {
  kind: 'case';
  letterCase: LetterCase;
}

export interface NumberChange {
  kind: 'number';
  format: 'sequential' | 'nested' | 'prefix' | 'none';
  /** The first item's prefix in the `prefix` format, such as "Tab 1 – ". */
  firstPrefix: string;
  replacesNumbering: boolean;
}

export interface StyleChange {
  kind: 'style';
  /** See `patchStyle`. */
  patch: BookmarkStyle;
}

export type TitleChange = ReplaceChange | CaseChange | NumberChange | StyleChange;

/** An item, and the title and style that a change gives it. */
export interface TitleEdit {
  node: OutlineNode;
  title: string;
  style: BookmarkStyle | undefined;
  /** The new title was cut at the length limit. */
  isTruncated: boolean;
}

const REGEXP_SYNTAX = /[\\^$.*+?()[\]{}|]/g;

/** Lists the items of `itemIds` that `change` alters, in outline order. */
export function listTitleEdits(
  outline: Outline,
  itemIds: ReadonlySet<string>,
  change: TitleChange,
): TitleEdit[] {
  const nodes = outline.filter(({ id }) => itemIds.has(id));
  const newTitles = getNewTitles({ outline, itemIds, nodes }, change);
  const edits: TitleEdit[] = [];
  nodes.forEach((node, index) => {
    const text = newTitles[index] ?? node.title;
    const title = text === node.title ? text : trimTitle(text);
    const style = change.kind === 'style' ? patchStyle(node.style, change.patch) : node.style;
    if (title === node.title && style === node.style) return;
    edits.push({ node, title, style, isTruncated: title.length < text.trim().length });
  });
  return edits;
}

export function applyTitleEdits(outline: Outline, edits: readonly TitleEdit[]): Outline {
  const editsByNode = new Map(edits.map((edit) => [edit.node, edit]));
  return outline.map((node) => {
    const edit = editsByNode.get(node);
    return edit ? { ...node, title: edit.title, style: edit.style } : node;
  });
}

export function hasNumberedTitles(outline: Outline, itemIds: ReadonlySet<string>): boolean {
  return listTitleParts(outline, itemIds).some(({ numbering, words }) => numbering && words);
}

function getNewTitles(
  { outline, itemIds, nodes }: { outline: Outline; itemIds: ReadonlySet<string>; nodes: Outline },
  change: TitleChange,
): string[] {
  switch (change.kind) {
    case 'replace':
      return replaceText(nodes, change);
    case 'case':
      return convertCases(nodes, listTitleParts(outline, itemIds), change);
    case 'number':
      return numberTitles(outline, itemIds, change);
    case 'style':
      return nodes.map(({ title }) => title);
  }
}

function replaceText(
  nodes: Outline,
  { searchText, replacement, matchesCase }: ReplaceChange,
): string[] {
  if (searchText === '') return nodes.map(({ title }) => title);
  // Keyboards type composed accents, and some PDFs have decomposed ones.
  const source = searchText.replace(REGEXP_SYNTAX, '\\$&');
  const forms = new Set([source, source.normalize('NFC'), source.normalize('NFD')]);
  const pattern = new RegExp([...forms].join('|'), matchesCase ? 'gu' : 'giu');
  const literalReplacement = sanitizeTitleText(replacement).split('$').join('$$');
  return nodes.map(({ title }) => title.replace(pattern, literalReplacement));
}

function convertCases(
  nodes: Outline,
  titleParts: readonly TitleParts[],
  { letterCase }: CaseChange,
): string[] {
  const convertCase = createCaseConverter(letterCase);
  const levelsInCapitals = new Set<number | undefined>();
  for (const [level, levelNodes] of groupBy(nodes, (node) => node.level)) {
    if (isMajority(levelNodes, ({ title }) => isUpperCase(title))) levelsInCapitals.add(level);
  }
  return titleParts.map((parts, index) =>
    convertCase(parts, levelsInCapitals.has(nodes[index]?.level)),
  );
}

/** A title that is only a numbering, such as "Chapter 3", keeps it. An empty title stays empty. */
function numberTitles(
  outline: Outline,
  itemIds: ReadonlySet<string>,
  { format, firstPrefix, replacesNumbering }: NumberChange,
): string[] {
  const titleParts = listTitleParts(outline, itemIds);
  if (format === 'none') return titleParts.map(({ numbering, words }) => words || numbering);
  const firstNumber = format === 'prefix' ? sanitizeTitleText(firstPrefix).trim() : '1';
  const prefixes =
    format === 'nested'
      ? createNestedNumbers(outline, itemIds)
      : createSequentialNumbers(firstNumber, titleParts.length);
  return titleParts.map(({ numbering, words }, index) => {
    const title = replacesNumbering ? words || numbering : numbering + words;
    return title === '' ? '' : `${prefixes[index] ?? ''} ${title}`;
  });
}

/** An outline is immutable, so its titles are split once and not at every keystroke of a preview. */
const titlePartsByOutline = new WeakMap<Outline, TitleParts[]>();

function listTitleParts(outline: Outline, itemIds: ReadonlySet<string>): TitleParts[] {
  const titleParts =
    titlePartsByOutline.get(outline) ?? splitNumberings(outline.map(({ title }) => title));
  titlePartsByOutline.set(outline, titleParts);
  return titleParts.filter((_, index) => itemIds.has(outline[index]?.id ?? ''));
}
