import { typedArrayFor, type PDFDict, type PDFObject } from 'pdf-lib';

import type { Bookmark, BookmarkStyle, LinkTarget, Target } from '../../outline/bookmark';
import type { DestinationResolver } from '../DestinationResolver';
import { formatEntry } from '../objects/formatObject';
import { getUnresolved } from '../objects/ObjectResolver';
import { decodeByteString, decodeTextString } from '../objects/textString';
import type { PdfReader } from '../PdfReader';
import { BOLD_FLAG, ITALIC_FLAG } from './styleFlags';

/** /SD and the chained actions are entries of the action in /A. */
const TARGET_KEYS = ['Dest', 'A', 'SE'];

/** Reads an outline item's own content (ISO 32000-1, table 153). */
export async function readBookmark(
  reader: PdfReader,
  destinations: DestinationResolver,
  item: PDFDict,
): Promise<Bookmark> {
  const title = decodeTextString(reader.getValue(item, 'Title')) ?? '';
  const destination = await destinations.resolveDestination(item);
  const originalEntries = formatTargetEntries(item);
  let target: Target;
  if (destination === null) {
    const link = readLink(reader, item);
    target = link === undefined ? { kind: 'none' } : { kind: 'link', ...link, originalEntries };
  } else {
    const { pageNumber, top } = destination;
    target = { kind: 'page', pageNumber, position: { pageNumber, top, originalEntries } };
  }
  return { title, target, style: readStyle(reader, item) };
}

/** An indirect value stays a reference, because an export keeps every object's number. */
function formatTargetEntries(item: PDFDict): string {
  let text = '';
  for (const key of TARGET_KEYS) {
    const value = getUnresolved(item, key);
    if (value !== undefined) text += formatEntry(`/${key}`, value);
  }
  return text;
}

function readLink(
  reader: PdfReader,
  item: PDFDict,
): Pick<LinkTarget, 'linkKind' | 'address'> | undefined {
  const action = reader.getDict(item, 'A');
  const actionType = reader.getName(action, 'S');
  if (actionType === undefined || reader.getValue(item, 'Dest') !== undefined) return undefined;
  switch (actionType) {
    case 'GoTo':
      return undefined;
    case 'URI':
      return { linkKind: 'web', address: decodeUri(reader.getValue(action, 'URI')) };
    case 'GoToR':
    case 'GoToE':
    case 'Launch':
      return { linkKind: 'file', address: readFileName(reader, action) };
    default:
      return { linkKind: 'command', address: reader.getName(action, 'N') ?? actionType };
  }
}

/** A URI is UTF-8 (ISO 32000-2, table 210), but some producers write it as a UTF-16 text string. */
function decodeUri(value: PDFObject | undefined): string {
  const bytes = decodeByteString(value) ?? '';
  if (bytes.startsWith('\xfe\xff')) return decodeTextString(value) ?? '';
  return new TextDecoder().decode(typedArrayFor(bytes));
}

/** /F is a string or a file specification. /Win and /T name a program and an attachment. */
function readFileName(reader: PdfReader, action: PDFDict | undefined): string {
  const specification = reader.getDict(action, 'F') ?? reader.getDict(action, 'Win') ?? action;
  const fileName =
    reader.getValue(specification, 'UF') ??
    reader.getValue(specification, 'F') ??
    reader.getValue(reader.getDict(action, 'T'), 'N');
  return decodeTextString(fileName) ?? '';
}

function readStyle(reader: PdfReader, item: PDFDict): BookmarkStyle | undefined {
  const flags = reader.getNumber(item, 'F') ?? 0;
  const color = readColor(reader, item);
  if ((flags & (BOLD_FLAG | ITALIC_FLAG)) === 0 && color === undefined) return undefined;
  return {
    isBold: flags & BOLD_FLAG ? true : undefined,
    isItalic: flags & ITALIC_FLAG ? true : undefined,
    color,
  };
}

/** Returns undefined for black, which is the default. */
function readColor(reader: PdfReader, item: PDFDict): BookmarkStyle['color'] {
  const components = reader.getNumbers(item, 'C');
  if (components?.length !== 3 || components.every((component) => component === 0)) {
    return undefined;
  }
  const [red = 0, green = 0, blue = 0] = components;
  return [red, green, blue];
}
