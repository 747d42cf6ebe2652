import { decodeLatin1 } from './bytes';
import type { ByteSource } from './ByteSource';

/** The formats that can store a PDF unchanged, so that their start looks like junk before `%PDF`. */
const SIGNATURES = [
  { format: 'ZIP', offset: 0, text: 'PK\x03\x04' },
  { format: 'tar', offset: 257, text: 'ustar' },
  { format: 'RAR', offset: 0, text: 'Rar!\x1a\x07' },
  { format: '7z', offset: 0, text: '7z\xbc\xaf\x27\x1c' },
  { format: 'gzip', offset: 0, text: '\x1f\x8b\x08' },
  { format: 'Compound File', offset: 0, text: '\xd0\xcf\x11\xe0' },
];
const HEAD_BYTES = 512;

export function isArchive(source: ByteSource): boolean {
  const head = decodeLatin1(source.readBytes(0, HEAD_BYTES));
  if (head.startsWith('%PDF-')) return false;
  return SIGNATURES.some(({ offset, text }) => head.startsWith(text, offset));
}
