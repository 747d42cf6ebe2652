import { lightFormat } from 'date-fns/lightFormat';

/** With the timestamp and the extension, a name stays within 200 of the file system's 255 bytes. */
const MAX_NAME_BYTES = 178;
const DEFAULT_NAME = 'Outlined';

/** Besides what file systems reject: `[ ] |` break Android's URI parser, and `%` the iOS viewer. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|[\]%]/gu;

/** Returns `<name> YYYY-MM-DD HHmmss` in local time, without an extension. */
export function formatExportBaseName(requestedName: string, date: Date): string {
  const safeName = requestedName
    .trim()
    .replace(/\.(?:pdf|csv)$/i, '')
    .replace(UNSAFE_CHARACTERS, '_')
    // A leading period would hide the file.
    .replace(/^[.\s]+/, '');
  const name = truncateUtf8(safeName, MAX_NAME_BYTES).trimEnd() || DEFAULT_NAME;
  return `${name} ${lightFormat(date, 'yyyy-MM-dd HHmmss')}`;
}

function truncateUtf8(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxByteCount) break;
    result += character;
  }
  return result;
}
