import { sanitizeTitleText } from '../outline/normalizeTitle';
import { getLevelsFromIndentation, measureIndent } from './getLevelsFromIndentation';
import { collapseWhitespace } from './splitTitleAndPage';
import type { ParsedOutline, SourceLine } from './types';

/** The bookmark file of a desktop tool. Each pattern captures its field from one record. */
interface BookmarkFormat {
  isFormat: (text: string) => boolean;
  recordSeparator: string | RegExp;
  /** Captures a level number, or the indentation. */
  depth: RegExp;
  title: RegExp;
  page: RegExp;
  decodeTitle: (title: string) => string;
}

/** A slash and a page, before the style, a view or the end of the line. */
const J_PDF_BOOKMARKS_PAGE = /\/(-?\d+)(?:,[^,/]{1,30},(?:notBold|bold),|,[A-Za-z#][^/]*$|\s*$)/;

const BOOKMARK_FORMATS: Record<string, BookmarkFormat> = {
  // BookmarkBegin, BookmarkTitle: Tides, BookmarkLevel: 1, BookmarkPageNumber: 5, each on a line.
  // Old versions write no BookmarkBegin.
  pdftk: {
    isFormat: (text) => /^BookmarkTitle:/m.test(text),
    recordSeparator: /^BookmarkBegin *\n|\n(?=BookmarkTitle:.*\nBookmarkLevel:.*\nBookmarkPage)/m,
    depth: /^BookmarkLevel: *(\d+)/m,
    title: /^BookmarkTitle:(.*)/m,
    page: /^BookmarkPageNumber: *(\d+)/m,
    decodeTitle: decodeXmlEntities,
  },
  // 0 "Tides" 5 open "[5 /Fit]"
  cpdf: {
    isFormat: (text) => /^0 +".*" +\d/.test(text),
    recordSeparator: '\n',
    depth: /^\s*(\d+)/,
    title: /^\s*\d+ +"((?:[^"\\]|\\.)*)"/,
    page: /^\s*\d+ +"(?:[^"\\]|\\.)*" +(\d+)/,
    decodeTitle: decodeBackslashEscapes,
  },
  // +<tab>"Tides"<tab>#page=5&view=Fit, or #5,72,36 in old versions.
  mutool: {
    isFormat: (text) => /^[|+-][\t ]+".*"[\t ]+(?:#|\(null\))/m.test(text),
    recordSeparator: '\n',
    depth: /^[|+-](\s+)/,
    title: /^[|+-]\s+"((?:[^"\\]|\\.)*)"/,
    page: /"\s+#(?:page=)?(\d+)[^"]*$/,
    decodeTitle: decodeBackslashEscapes,
  },
  // Tides/5,Black,notBold,notItalic,open,FitPage. A colour may also be numbers: 0 128 64.
  jPdfBookmarks: {
    isFormat: (text) => /\/-?\d+,(?:[^,\n]{1,30},(?:notBold|bold),|Fit[A-Z]|TopLeft)/.test(text),
    recordSeparator: '\n',
    depth: /^(\s*)/,
    title: new RegExp(`^(.*?)(?:${J_PDF_BOOKMARKS_PAGE.source}|$)`),
    page: J_PDF_BOOKMARKS_PAGE,
    decodeTitle: (title) => title,
  },
  // "Tides" 5 234.6, on every line, because an ordinary list may quote some of its titles.
  pdfTocgen: {
    isFormat: (text) => !/^(?![\t ]*".*" \d+(?: -?[\d.]+)? *$)/m.test(text),
    recordSeparator: '\n',
    depth: /^(\s*)/,
    title: /^\s*"(.*)"/,
    page: /" (\d+)[^"]*$/,
    decodeTitle: (title) => title.replaceAll('""', '"'),
  },
};

const XML_ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const MAX_CODE_POINT = 0x10ffff;

/** Reads the bookmarks that a desktop tool has written. Returns null for any other text. */
export function parseBookmarkFile(lines: readonly SourceLine[]): ParsedOutline | null {
  const text = lines.map((line) => line.text).join('\n');
  const format = Object.values(BOOKMARK_FORMATS).find(({ isFormat }) => isFormat(text));
  if (format === undefined) return null;

  const allRecords = text.split(format.recordSeparator);
  const records = allRecords.filter((record) => format.title.test(record));
  const otherRecords = allRecords.filter((record) => !format.title.test(record));
  const levels = getLevelsFromIndentation(
    records.map((record) => {
      const depth = readField(record, format.depth);
      return depth.trim() === '' ? measureIndent(depth) : Number(depth);
    }),
  );
  return {
    entries: records.map((record, index) => {
      // The tools write 0 or -1 for a bookmark without a page.
      const page = Number(readField(record, format.page));
      const decodedTitle = format.decodeTitle(readField(record, format.title));
      const title = collapseWhitespace(sanitizeTitleText(decodedTitle)).trim();
      return { level: levels[index] ?? 1, title, printedPage: page > 0 ? page : null };
    }),
    hasPhysicalPages: true,
    skippedLines: otherRecords
      .flatMap((record) => record.split('\n'))
      .filter((line) => line !== ''),
  };
}

function readField(record: string, pattern: RegExp): string {
  return pattern.exec(record)?.[1] ?? '';
}

function decodeXmlEntities(text: string): string {
  return text.replace(
    /&(?:#(\d+|x[\da-fA-F]+)|(amp|lt|gt|quot|apos));/g,
    (entity, code?: string, name?: string) => {
      if (name !== undefined) return XML_ENTITIES[name] ?? entity;
      const codePoint = Number(`0${code ?? ''}`);
      return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
    },
  );
}

/** An escaped line break or tab becomes a space. */
function decodeBackslashEscapes(text: string): string {
  return text.replace(/\\(x[\da-fA-F]{2}|u[\da-fA-F]{4}|.)/g, (_, escape: string) => {
    if (escape.length > 1) return String.fromCharCode(parseInt(escape.slice(1), 16));
    return 'bfnrt'.includes(escape) ? ' ' : escape;
  });
}
