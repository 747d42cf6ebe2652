import { readFile } from 'node:fs/promises';

import { decodeOutlineText } from '@/core/outlineText/decodeOutlineText';
import { parseOutlineText } from '@/core/outlineText/parseOutlineText';
import type { FileStorage } from '@/services/types';

export async function runParseCommand(_storage: FileStorage, args: string[]): Promise<object> {
  const [filePath] = args;
  if (filePath === undefined) throw new Error('Usage: parse FILE');
  const { entries } = parseOutlineText(decodeOutlineText(await readFile(filePath)));
  return { outline: entries };
}
